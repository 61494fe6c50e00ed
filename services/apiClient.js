import { create as createAxios, isAxiosError } from 'axios';
import { convertAxiosError } from './apiError';

/**
 * The 200 response body of an operation in server/openapi.json.
 * @template {keyof import('./api').operations} OperationId
 * @typedef {Promise<import('./api').operations[OperationId]['responses'][200]['content']['application/json']>} ApiResponse
 */

const TIMEOUT_MS = 15_000;

export const httpClient = createAxios({ timeout: TIMEOUT_MS, paramsSerializer: { indexes: null } });

let authentication;

export function configureApiClient({ baseUrl, getToken, onUnauthorized }) {
  httpClient.defaults.baseURL = baseUrl;
  authentication = { getToken, onUnauthorized };
}

/** Sends the axios `request`. Resolves to the response body, or rejects with an ApiError. */
export async function sendRequest(request) {
  const token = authentication.getToken();
  const headers = { ...request.headers, ...(token && { Authorization: `Bearer ${token}` }) };
  try {
    return (await httpClient.request({ ...request, headers })).data;
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    const isCurrentToken = token && token === authentication.getToken();
    if (error.response?.status === 401 && isCurrentToken) authentication.onUnauthorized();
    throw convertAxiosError(error);
  }
}

/** Sends `formData` with PUT. It times out after 15 s without progress, however long it takes. */
export async function sendUpload({ url, formData, onProgress }) {
  const controller = new AbortController();
  let timeoutId;

  function restartTimeout() {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => controller.abort(), TIMEOUT_MS);
  }

  restartTimeout();
  try {
    return await sendRequest({
      method: 'PUT',
      url,
      data: formData,
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: 0,
      signal: controller.signal,
      onUploadProgress({ progress = 0 }) {
        restartTimeout();
        onProgress?.(progress);
      },
    });
  } finally {
    clearTimeout(timeoutId);
  }
}
