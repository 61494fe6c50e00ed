import { createVoiceDraft } from '@naranhi/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { voiceFeature } from '@/app/voice';
import { buildVoiceResult } from '@/server/dev/fixtures/voiceScores';
import { createMockAdapters } from '../support/adapters';
import { buildCard } from '../support/fixtures';
import { buildList, respondWithError } from '../support/mockApi';
import { findButton } from '../support/queries';
import { renderScreen } from '../support/renderScreen';

const { screens, SessionEffects } = voiceFeature;
const DRAFT_DIRECTORY = 'accounts/account-1/voice/draft-1/';
const UPLOAD_ROUTE = 'PUT /voice-results/draft-1';
const FIRST_PARTS = { ambientAudio: 3, readingAudio: 20 };
const ALL_PARTS = { ...FIRST_PARTS, descriptionAudio: 40 };

jest.useFakeTimers();

function listStoredParts({ storage }) {
  const paths = [...storage.files.keys()].filter((path) => path.startsWith(DRAFT_DIRECTORY));
  return paths.map((path) => path.slice(DRAFT_DIRECTORY.length, -'.m4a'.length));
}

/** Renders with a draft that an earlier run of the app left on the device. */
function renderDraft(overrides, handlers, component = screens.VoiceRecording) {
  const adapters = createMockAdapters();
  const draft = {
    ...createVoiceDraft({ id: 'draft-1', cardId: null, language: 'en', speechFactors: [] }),
    secondsByPart: ALL_PARTS,
    ...overrides,
  };
  const storedState = JSON.stringify({ version: 1, state: { drafts: [draft] } });
  adapters.storage.writeText('accounts/account-1/voiceDrafts.json', storedState);
  for (const part of Object.keys(draft.secondsByPart)) {
    adapters.storage.writeText(`${DRAFT_DIRECTORY}${part}.m4a`, 'audio');
  }
  return renderScreen(component, { adapters, handlers, params: { draftId: draft.id } });
}

function renderUpload(handler) {
  return renderDraft({ isSingleSpeakerConfirmed: true }, { [UPLOAD_ROUTE]: handler });
}

async function startDescription() {
  const { adapters, user } = await renderDraft({ secondsByPart: FIRST_PARTS });
  await user.press(await findButton('Start recording'));
  await screen.findByRole('timer');
  return { adapters, user, recorder: adapters.recorder };
}

function renderPreparation(cards) {
  return renderScreen(screens.VoiceCheck, {
    params: { cardId: 'card-1' },
    handlers: { 'GET /cards': buildList(cards) },
  });
}

test('lists a user who has a card of their own only once', async () => {
  await renderPreparation([buildCard({ relation: 'self' }), buildCard({ id: 'card-2' })]);

  expect(await screen.findAllByRole('radio', { name: /김순자/ })).toHaveLength(2);
  expect(screen.queryByRole('radio', { name: 'Myself' })).toBeNull();
});

test('does not ask who takes the check when there is only one person', async () => {
  await renderScreen(screens.VoiceCheck, { handlers: { 'GET /cards': buildList([]) } });

  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());

  expect(screen.queryByText('Who is taking the check?')).toBeNull();
});

test('names the speaker in the consent', async () => {
  const { user } = await renderPreparation([buildCard()]);

  await user.press(await findButton('Next'));

  expect(await screen.findByRole('checkbox', { name: /^김순자 agrees/ })).toBeOnTheScreen();
});

test('reads aloud how to skip the passage', async () => {
  const { adapters, user } = await renderDraft({ secondsByPart: { ambientAudio: 3 } });

  await user.press(await findButton('Read aloud'));

  expect(adapters.speech.speak.mock.lastCall[0]).toMatch(/tap Skip/);
});

test('does not request the microphone without consent', async () => {
  const { adapters, user } = await renderScreen(screens.VoiceCheck, {
    handlers: { 'GET /cards': buildList([]) },
  });

  await user.press(await findButton('Next'));
  await user.press(await findButton('Agree and continue'));

  expect(await screen.findByText('Your consent is needed to continue.')).toBeOnTheScreen();
  expect(adapters.recorder.requestPermission).not.toHaveBeenCalled();
});

test('does not record when the permission was revoked after the check began', async () => {
  const { adapters, user } = await renderDraft({ secondsByPart: FIRST_PARTS });
  adapters.recorder.requestPermission.mockResolvedValue(false);

  await user.press(await findButton('Start recording'));

  expect(await findButton('Open phone settings')).toBeOnTheScreen();
  expect(adapters.recorder.microphone.startRecording).not.toHaveBeenCalled();
});

test('stops asking for a tap on Start once recording', async () => {
  await startDescription();

  expect(screen.queryByText(/Tap Start recording/)).toBeNull();
});

test('offers no reading aloud during recording', async () => {
  await startDescription();

  expect(screen.queryByRole('button', { name: 'Read aloud' })).toBeNull();
});

test('does not let a description finish before 30 s', async () => {
  const { recorder } = await startDescription();

  recorder.setStatus({ durationSeconds: 29 });

  expect(await screen.findByText('Keep talking for 1 s')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: "I've finished talking" })).toBeNull();
});

test('stops and stores a description at 50 s', async () => {
  const { adapters, recorder } = await startDescription();

  recorder.setStatus({ durationSeconds: 50 });

  await screen.findByText('Did anyone else speak?');
  expect(listStoredParts(adapters)).toEqual(Object.keys(ALL_PARTS));
});

test.each([
  ['a call', (recorder) => recorder.setStatus({ isInterrupted: true })],
  ['backgrounding', () => AppState.addEventListener.mock.lastCall[1]('background')],
])('discards only the current part after %s', async (_name, interruptRecording) => {
  const { adapters, recorder } = await startDescription();

  await act(() => interruptRecording(recorder));

  await screen.findByText(/interrupted the recording/);
  expect(recorder.microphone.removeFile).toHaveBeenCalled();
  expect(listStoredParts(adapters)).toEqual(Object.keys(FIRST_PARTS));
});

test('asks for a new recording when the file is empty', async () => {
  const { recorder } = await startDescription();
  recorder.microphone.stopRecording.mockResolvedValue(null);

  recorder.setStatus({ durationSeconds: 50 });

  expect(await screen.findByText(/Nothing was recorded/)).toBeOnTheScreen();
});

test('stops playback before a part is recorded again', async () => {
  const { adapters, user } = await renderDraft();

  await user.press(await findButton('Listen, Reading'));
  await user.press(await findButton('Redo, Reading'));

  expect(adapters.recorder.stopPlayback).toHaveBeenCalled();
});

test('keeps a part when the user cancels recording it again', async () => {
  const { user } = await renderDraft();

  await user.press(await findButton('Redo, Picture'));
  await user.press(await findButton('Back'));

  expect(await findButton('Listen, Picture')).toBeOnTheScreen();
});

test('records again instead of uploading when someone else spoke', async () => {
  const { api, user } = await renderDraft();

  await user.press(screen.getByRole('radio', { name: 'Yes, during the picture' }));
  await user.press(await findButton('Record this part again'));

  expect(await screen.findByText('Tell us about this picture')).toBeOnTheScreen();
  expect(api.listRequests('PUT')).toEqual([]);
});

test('deletes the recordings and opens the result after an upload', async () => {
  const { adapters, navigate } = await renderUpload(buildVoiceResult({ id: 'draft-1' }));

  await waitFor(() =>
    expect(navigate).toHaveBeenCalledWith('VoiceResult', { resultId: 'draft-1' }),
  );
  expect(listStoredParts(adapters)).toEqual([]);
});

test('keeps the recordings after a failed upload, and retries with the same id', async () => {
  const { adapters, api, user } = await renderUpload(respondWithError(503, 'voice_scorer_busy'));

  await user.press(await findButton('Retry'));

  await waitFor(() => expect(api.listRequests(UPLOAD_ROUTE)).toHaveLength(2));
  expect(listStoredParts(adapters)).toEqual(Object.keys(ALL_PARTS));
});

test('deletes the recordings when the user discards a failed upload', async () => {
  const { adapters, user } = await renderUpload();

  await user.press(await findButton('Discard'));
  await user.press(await findButton('Delete'));

  expect(listStoredParts(adapters)).toEqual([]);
});

test('repeats only the part that failed a quality check', async () => {
  const { adapters, user } = await renderUpload(
    respondWithError(422, 'low_snr', { readingAudio: 'low_snr' }),
  );

  await screen.findByText('The room is too noisy');
  await user.press(await findButton('Record this part again'));
  await user.press(await findButton('Start recording'));
  await screen.findByText('Read now');
  adapters.recorder.setStatus({ durationSeconds: 40 });

  expect(await screen.findByText('Did anyone else speak?')).toBeOnTheScreen();
});

test('deletes the recordings of a card that no longer exists', async () => {
  const { adapters } = await renderDraft(
    { cardId: 'card-1' },
    { 'GET /cards': buildList([]) },
    SessionEffects,
  );

  await waitFor(() => expect(listStoredParts(adapters)).toEqual([]));
});
