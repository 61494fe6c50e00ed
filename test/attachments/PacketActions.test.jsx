import { screen } from '@testing-library/react-native';
import { PacketActions } from '@/app/applications/packet/PacketActions';
import { renderScreen } from '../support/renderScreen';

const PDF = new ArrayBuffer(8);
const PAGE = { dataUrl: 'data:image/png;base64,AAAA', pageCount: 2 };
const HANDLERS = {
  'GET /applications/draft-1/packet': PDF,
  'GET /applications/draft-1/packet/pages/1': PAGE,
  'GET /applications/draft-1/packet/pages/2': PAGE,
};

function PacketScreen() {
  return <PacketActions applicationId="draft-1" />;
}

test.each([
  ['Print', 'printPdf'],
  ['Save or share', 'sharePdf'],
])('"%s" passes the PDF from the server to %s', async (name, methodName) => {
  const { user, adapters } = await renderScreen(PacketScreen, { handlers: HANDLERS });

  await user.press(screen.getByRole('button', { name }));

  expect(adapters.documents[methodName]).toHaveBeenCalledWith(
    PDF,
    'long-term-care-application.pdf',
  );
});

test('shows the offline message when the PDF cannot be downloaded', async () => {
  const { user } = await renderScreen(PacketScreen);

  await user.press(screen.getByRole('button', { name: 'Print' }));

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
});

test('pages through the fax up to its last page', async () => {
  const { user } = await renderScreen(PacketScreen, { handlers: HANDLERS });

  await user.press(screen.getByRole('button', { name: /View the fax/ }));
  await user.press(await screen.findByRole('button', { name: 'Next page' }));

  expect(await screen.findByLabelText('Page 2 of 2')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next page' })).toBeDisabled();
});

test('retries a page that failed to load', async () => {
  const { user, api } = await renderScreen(PacketScreen);
  await user.press(screen.getByRole('button', { name: /View the fax/ }));
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  Object.assign(api.handlers, HANDLERS);

  await user.press(retryButton);

  expect(await screen.findByLabelText('Page 1 of 2')).toBeOnTheScreen();
});
