import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/queries';
import {
  NEW_RESIDENT_NUMBER,
  renderForm,
  renderWithTypedNumber,
  waitForSavedBody,
} from './formRendering';

test('accepts a number without a check digit after it is retyped', async () => {
  const { user } = await renderWithTypedNumber('400315-2999917');

  await pressButton(user, 'Next');
  await pressButton(user, /Oct 5, 2020/);
  await user.paste(screen.getByLabelText('Resident number again'), '4003152999917');
  await pressButton(user, 'Next');

  expect(await screen.findByText('Where do they live?')).toBeOnTheScreen();
});

test('choosing to retype a recent number removes the checksum error', async () => {
  const { user } = await renderWithTypedNumber('400315-2999917');
  await pressButton(user, 'Next');
  await screen.findByText(/number isn't valid/);

  await pressButton(user, /Oct 5, 2020/);

  expect(screen.queryByText(/number isn't valid/)).toBeNull();
});

test('points out a birth date and sex that differ from the card', async () => {
  await renderWithTypedNumber(NEW_RESIDENT_NUMBER);

  expect(screen.getByText(/Date of birth: Mar 15, 1940 · Sex: Female/)).toBeOnTheScreen();
});

test('Back opens the previous step', async () => {
  const { user } = await renderForm({ step: 'address' });

  await pressButton(user, 'Back');

  expect(screen.getByText('Who needs care?')).toBeOnTheScreen();
});

test('an erased draft resumes at the resident number and says why', async () => {
  await renderForm({
    erasedAt: '2027-01-09T03:00:00.000Z',
    formData: { applicant: { residentNumber: '' } },
  });

  expect(screen.getByText(/we erased the resident numbers/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Resident number')).toHaveDisplayValue('');
});

test("closing the form shows the draft's erasure date", async () => {
  const { user } = await renderForm({ step: 'filer' });

  await pressButton(user, 'Close the form');

  expect(screen.getByText(/erased on Apr 9, 2027/)).toBeOnTheScreen();
});

test.each([
  ['an untouched pad', { strokes: [], dataUrl: null }, 'A signature is needed.'],
  ['one dot', { strokes: [[{ x: 9, y: 9 }]], dataUrl: 'data:,' }, /too small for a signature/],
])('rejects %s as unsigned', async (_title, drawing, expectedMessage) => {
  const { adapters, user } = await renderForm({ step: 'signatures' });
  await pressButton(user, "Agent's signature: Sign again");
  adapters.signaturePad.setDrawing(drawing);

  await pressButton(user, 'Done');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test("saves a signature on its signer's line only", async () => {
  const signatures = { applicant: null, agent: null };
  const { adapters, api, user } = await renderForm({ step: 'signatures', signatures });
  await pressButton(user, "Agent's signature: Tap to sign");
  const dataUrl = 'data:image/png;base64,CCCC';
  adapters.signaturePad.setDrawing({ strokes: [[0, 90].map((x) => ({ x, y: x }))], dataUrl });

  await pressButton(user, 'Done');

  expect((await waitForSavedBody(api)).signatures).toEqual({ applicant: null, agent: dataUrl });
});
