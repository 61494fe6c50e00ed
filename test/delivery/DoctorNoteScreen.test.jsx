import { screen } from '@testing-library/react-native';
import { DoctorNoteScreen } from '@/app/delivery/followUp/DoctorNoteScreen';
import { buildList, respondWithError } from '../support/mockApi';
import { pressButton } from '../support/queries';
import { renderScreen } from '../support/renderScreen';

const PATH = '/applications/note-1';

function renderNote(handlers) {
  return renderScreen(DoctorNoteScreen, {
    params: { applicationId: 'note-1' },
    handlers: {
      [`GET ${PATH}/attachments`]: buildList([{ id: 'file-1', kind: 'doctorNote', pageCount: 1 }]),
      [`POST ${PATH}/packet`]: { id: 'packet-1', pageCount: 2, regionCode: '52111' },
      ...handlers,
    },
  });
}

test('does not continue without a page that the server refused', async () => {
  const { user } = await renderNote({
    'PUT /attachments/:id': respondWithError(422, 'file_blank'),
  });
  await pressButton(user, "Add a photo or file: Doctor's note");
  await pressButton(user, 'Take a photo');
  await screen.findByText('Photo 2');

  await pressButton(user, 'Next');

  expect(await screen.findByText(/A file couldn't be attached/)).toBeOnTheScreen();
});

test('returns to the first step when the reviewed packet is outdated', async () => {
  const { user } = await renderNote({
    [`POST ${PATH}/send`]: respondWithError(409, 'packet_outdated'),
  });
  await pressButton(user, 'Next');

  await pressButton(user, 'Send by fax');

  expect(await screen.findByText("Add the doctor's note")).toBeOnTheScreen();
});
