import { act, screen } from '@testing-library/react-native';
import { BranchNumberEditorScreen } from '@/app/delivery/operator/BranchNumberEditorScreen';
import { BranchNumbersScreen } from '@/app/delivery/operator/BranchNumbersScreen';
import { FaxesScreen } from '@/app/delivery/operator/FaxesScreen';
import { queryClient } from '@/services/queryClient';
import { buildAccount } from '../support/fixtures';
import { buildList } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';
import { buildBranchRoute, buildDelivery } from './fixtures';

const erasedFax = buildDelivery({
  status: 'failed',
  failureReason: 'attemptsExhausted',
  isRetryable: false,
  attemptHistory: [],
});
const seoulRoute = buildBranchRoute({
  regionCode: '11110',
  districtName: '서울특별시 종로구',
  branchName: '종로지사',
});

function renderAsOperator(component, handlers) {
  return renderScreen(component, {
    account: buildAccount({ role: 'operator' }),
    params: { regionCode: '52111' },
    handlers: {
      'GET /faxes': buildList([erasedFax]),
      'GET /branch-routes': buildList([buildBranchRoute(), seoulRoute]),
      'PUT /branch-routes/52111': buildBranchRoute({ isConfirmed: true }),
      ...handlers,
    },
  });
}

test('explains why an erased fax has no retry', async () => {
  const { user } = await renderAsOperator(FaxesScreen);

  await user.press(await screen.findByText('전주남부지사'));

  expect(screen.getByText(/can't be sent again/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send again' })).toBeNull();
});

test("updates the open sheet when the fax's status changes", async () => {
  const { api, user } = await renderAsOperator(FaxesScreen);
  await user.press(await screen.findByText('전주남부지사'));
  const attempt = { status: 'delivered', startedAt: erasedFax.updatedAt, faxNumber: '0632791720' };
  api.handlers['GET /faxes'] = buildList([buildDelivery({ attemptHistory: [attempt] })]);

  await act(() => queryClient.invalidateQueries({ queryKey: ['faxes'] }));

  expect(await screen.findByText('#1 · Jan 9, 2:14 PM')).toBeOnTheScreen();
});

test('shows the corrected number that a retry dials', async () => {
  const failedFax = { ...erasedFax, isRetryable: true, faxNumber: '0630000000' };
  const { user } = await renderAsOperator(FaxesScreen, { 'GET /faxes': buildList([failedFax]) });

  await user.press(await screen.findByText('전주남부지사'));

  expect(await screen.findByText('063-279-1720')).toBeOnTheScreen();
});

test('finds a district by several words in decomposed Hangul', async () => {
  const { user } = await renderAsOperator(BranchNumbersScreen);
  await screen.findByText('서울특별시 종로구');

  await user.paste(
    screen.getByLabelText('District, branch or number'),
    '전주 완산'.normalize('NFD'),
  );

  expect(screen.getByText('전북특별자치도 전주시 완산구')).toBeOnTheScreen();
  expect(screen.queryByText('서울특별시 종로구')).toBeNull();
});

test('shows an inline error for a fax number without an area code', async () => {
  const { user } = await renderAsOperator(BranchNumberEditorScreen);

  await user.paste(await screen.findByLabelText('Fax number'), '279-1720');
  await user.press(screen.getByRole('button', { name: 'Confirm this number' }));

  expect(await screen.findByText(/Enter the fax number with its area code/)).toBeOnTheScreen();
});

test('confirms a number only after reading it back', async () => {
  const { api, user } = await renderAsOperator(BranchNumberEditorScreen);

  await user.press(await screen.findByRole('button', { name: 'Confirm this number' }));
  await screen.findByText('Is 063-279-1720 correct?');
  expect(api.listRequests('PUT')).toEqual([]);
  await user.press(screen.getByRole('button', { name: 'Confirm' }));

  expect(await screen.findByText('Number confirmed')).toBeOnTheScreen();
});
