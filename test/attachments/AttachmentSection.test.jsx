import { onlineManager } from '@tanstack/react-query';
import { act, cleanup, screen, waitFor } from '@testing-library/react-native';
import { AttachmentEffects } from '@/app/applications/attachments/AttachmentEffects';
import { AttachmentSection } from '@/app/applications/attachments/AttachmentSection';
import { queryClient } from '@/services/queryClient';
import { buildList, failWithNetworkError, respondWithError } from '../support/mockApi';
import { findButton } from '../support/queries';
import { renderScreen } from '../support/renderScreen';

const UPLOAD_ROUTE = 'PUT /attachments/:id';
const DRAFT = { id: 'draft-1', status: 'draft' };

function AttachmentScreen() {
  return (
    <>
      <AttachmentSection applicationId={DRAFT.id} kind="doctorNote" title="Note" isRequired />
      <AttachmentEffects />
    </>
  );
}

/** Returns the handlers of a server that stores what is uploaded. */
function buildHandlers() {
  const attachments = [];
  return {
    'GET /applications': buildList([DRAFT]),
    'GET /applications/draft-1/attachments': () => buildList([...attachments]),
    'DELETE /attachments/:id': () => attachments.pop(),
    [UPLOAD_ROUTE]: ({ route }) => {
      const id = route.split('/').at(-1);
      attachments.push({
        id,
        applicationId: DRAFT.id,
        kind: 'doctorNote',
        mimeType: 'image/jpeg',
        pageCount: 1,
      });
      return attachments.at(-1);
    },
  };
}

function renderSection(handlers, adapters) {
  return renderScreen(AttachmentScreen, {
    handlers: { ...buildHandlers(), ...handlers },
    adapters,
  });
}

const findUploadedPhoto = () => findButton('Fax preview of Photo 1');

async function takePhoto(user) {
  await user.press(await findButton('Add a photo or file: Note'));
  await user.press(await findButton('Take a photo'));
}

async function renderFailedUpload(handlers) {
  const result = await renderSection({ [UPLOAD_ROUTE]: failWithNetworkError, ...handlers });
  await takePhoto(result.user);
  await screen.findByText('Not uploaded yet');
  return result;
}

function listStoredFiles({ storage }) {
  return [...storage.files.keys()].filter((path) => path.includes('/attachments/'));
}

test('uploads a file with a Korean name as multipart, with an ASCII name and a MIME type', async () => {
  const appendPart = jest.spyOn(FormData.prototype, 'append');
  const { user, api } = await renderSection();

  await takePhoto(user);
  await findUploadedPhoto();

  const [{ config }] = api.listRequests('PUT /attachments');
  expect(config.headers['Content-Type']).toBe('multipart/form-data');
  expect(appendPart).toHaveBeenCalledWith(
    'file',
    expect.objectContaining({
      name: expect.stringMatching(/^[\da-f-]+\.jpg$/),
      type: 'image/jpeg',
    }),
  );
});

test("deletes the phone's copy once the server has the file", async () => {
  const { user, adapters } = await renderSection();

  await takePhoto(user);
  await findUploadedPhoto();

  expect(listStoredFiles(adapters)).toEqual([]);
});

test('shows the progress of an upload', async () => {
  let abortUpload;
  const reportProgress = ({ config }) =>
    new Promise((_resolve, reject) => {
      abortUpload = reject;
      config.onUploadProgress({ progress: 0.4 });
    });
  const { user } = await renderSection({ [UPLOAD_ROUTE]: reportProgress });

  await takePhoto(user);

  expect(await screen.findByText('Uploading 40%')).toBeOnTheScreen();
  await act(() => abortUpload(new Error('The test has ended')));
});

test('uploads a photo taken offline once the connection returns', async () => {
  const { user } = await renderSection();
  await act(() => onlineManager.setOnline(false));
  await takePhoto(user);
  await screen.findByText("Kept on this phone until you're online");

  await act(() => onlineManager.setOnline(true));

  expect(await findUploadedPhoto()).toBeOnTheScreen();
});

test('retries a failed upload with the same id', async () => {
  const { user, api } = await renderFailedUpload();

  await user.press(await findButton('Retry'));

  await waitFor(() => expect(api.listRequests('PUT /attachments')).toHaveLength(2));
  const [firstRequest, secondRequest] = api.listRequests('PUT /attachments');
  expect(secondRequest.route).toBe(firstRequest.route);
});

test('keeps a failed upload across a restart', async () => {
  const { adapters } = await renderFailedUpload();
  await cleanup();

  const { user } = await renderSection({}, adapters);
  await user.press(await findButton('Retry'));

  expect(await findUploadedPhoto()).toBeOnTheScreen();
});

test('attaches the photo after the app was terminated while the camera was open', async () => {
  const { user, adapters } = await renderSection();
  adapters.pickers.takePhoto.mockReturnValue(new Promise(() => {}));
  await takePhoto(user);
  await cleanup();

  await renderSection({}, adapters);

  expect(await findUploadedPhoto()).toBeOnTheScreen();
});

test('names the cause when the server refuses a file, and offers no retry', async () => {
  const { user } = await renderSection({ [UPLOAD_ROUTE]: respondWithError(422, 'file_damaged') });

  await takePhoto(user);

  expect(await screen.findByText(/This file is damaged/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('refuses a file over 10 MB without sending it', async () => {
  const { user, api, adapters } = await renderSection();
  const file = { uri: 'file:///cache/scan.png', mimeType: 'image/png', byteCount: 11_000_000 };
  adapters.pickers.takePhoto.mockResolvedValue([file]);

  await takePhoto(user);

  expect(await screen.findByText(/This file is over 10 MB/)).toBeOnTheScreen();
  expect(api.listRequests('PUT /attachments')).toEqual([]);
});

test('links to the settings when the camera permission is denied', async () => {
  const { user, adapters } = await renderSection();
  adapters.pickers.takePhoto.mockRejectedValue({ code: 'camera_permission_denied' });

  await takePhoto(user);
  await user.press(await findButton('Open phone settings'));

  expect(adapters.linking.openSettings).toHaveBeenCalled();
});

test('removes an attachment after a confirmation', async () => {
  const { user } = await renderSection();
  await takePhoto(user);
  await findUploadedPhoto();

  await user.press(await findButton('Remove Photo 1'));
  await user.press(await findButton('Remove'));

  expect(await screen.findByText('Required')).toBeOnTheScreen();
});

test.each([
  ['sent', { ...DRAFT, status: 'queued' }],
  ['discarded', respondWithError(404, 'not_found')],
])('deletes the files of an application that was %s', async (_outcome, handler) => {
  const { api, adapters } = await renderFailedUpload();
  api.handlers['GET /applications'] = buildList([]);
  api.handlers['GET /applications/draft-1'] = handler;

  await act(() => queryClient.invalidateQueries({ queryKey: ['applications'] }));

  await waitFor(() => expect(listStoredFiles(adapters)).toEqual([]));
});

test("keeps the files of a doctor's note, which the list of applications omits", async () => {
  const { adapters } = await renderFailedUpload({
    'GET /applications': buildList([]),
    'GET /applications/draft-1': DRAFT,
  });

  await waitFor(() =>
    expect(queryClient.getQueryData(['applications', DRAFT.id, 'status'])).toBe('draft'),
  );
  expect(listStoredFiles(adapters)).toHaveLength(1);
});
