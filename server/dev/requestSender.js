/** Returns `sendRequest(method, path, body)`, which resolves to the body or throws on an error. */
export function createRequestSender(baseUrl, token) {
  return async function sendRequest(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
    }
    const isJsonResponse = response.headers.get('content-type')?.includes('json');
    return isJsonResponse ? response.json() : response.arrayBuffer();
  };
}
