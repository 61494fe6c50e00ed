import { BUNDLED_FEE_TABLES, UNKNOWN_FEES } from '@naranhi/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { CostCalculatorScreen } from '@/app/costs/CostCalculatorScreen';
import { FeeEditorScreen } from '@/app/costs/feeTables/FeeEditorScreen';
import { FeeTablesScreen } from '@/app/costs/feeTables/FeeTablesScreen';
import { buildCard } from '../support/fixtures';
import { buildList } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';

jest.mock('@/hooks/useToday', () => ({ useToday: () => '2027-01-09' }));

const FEE_HANDLERS = { 'GET /fee-tables': buildList([...BUNDLED_FEE_TABLES].reverse()) };

const getButton = (name) => screen.getByRole('button', { name });
const findHeadline = (name) => screen.findByRole('heading', { name });

describe('cost calculator', () => {
  test('updates as the user edits, with no card and no server', async () => {
    const { user } = await renderScreen(CostCalculatorScreen);

    await user.press(getButton('Increase Days per month'));

    expect(await findHeadline('₩186,440')).toBeOnTheScreen();
  });

  test("starts from the card's grade, with a service that the grade covers", async () => {
    await renderScreen(CostCalculatorScreen, {
      params: { cardId: 'card-1' },
      handlers: { 'GET /cards': buildList([buildCard({ grade: 'cognitive' })]) },
    });

    expect(await findHeadline('₩105,030')).toBeOnTheScreen();
  });

  test('adds the amount over the shared cap to the headline', async () => {
    const { user } = await renderScreen(CostCalculatorScreen, { params: { grade: '4' } });

    await user.press(getButton('Add another service'));

    expect(await findHeadline('₩309,660')).toBeOnTheScreen();
    expect(screen.getByText(/You pay all of the ₩90,360 over the cap/)).toBeOnTheScreen();
  });

  test('explains an impossible combination instead of pricing it', async () => {
    const { user } = await renderScreen(CostCalculatorScreen);

    await user.press(getButton('Increase Hours per visit'));

    expect(screen.getByText(/visits over 3 hours on only 4 days a month/)).toBeOnTheScreen();
    expect(screen.queryByText(/₩/)).not.toBeOnTheScreen();
  });

  test("says when it uses the previous year's fees", async () => {
    await renderScreen(CostCalculatorScreen, { params: { serviceType: 'shortStay' } });

    expect(await screen.findByText(/everything is calculated with 2026 fees/)).toBeOnTheScreen();
  });
});

describe('fee tables', () => {
  async function saveShortStayFee(text, handlers) {
    const result = await renderScreen(FeeEditorScreen, {
      params: { year: 2027, section: 'shortStay' },
      handlers: { ...FEE_HANDLERS, ...handlers },
    });
    await result.user.paste(await screen.findByLabelText('Grade 1'), text);
    await result.user.press(getButton('Save'));
    return result;
  }

  test('sends a typed amount as an integer, and blanks as null', async () => {
    const { api } = await saveShortStayFee('76,700원', { 'PATCH /fee-tables/2027': {} });

    await screen.findByText('Fees saved.');

    expect(api.listRequests('PATCH')[0].body).toEqual({
      fees: { shortStay: { ...UNKNOWN_FEES.shortStay, 1: 76_700 } },
    });
  });

  test('an invalid amount shows an error and is not sent', async () => {
    const { api } = await saveShortStayFee('76.7');

    expect(await screen.findByText(/Enter a whole amount/)).toBeOnTheScreen();
    expect(api.listRequests('PATCH')).toEqual([]);
  });

  test('a failed save keeps the typed amount', async () => {
    await saveShortStayFee('76700');

    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Grade 1')).toHaveDisplayValue('76700');
  });

  test('adding the next year opens its table', async () => {
    const { navigate, user } = await renderScreen(FeeTablesScreen, {
      handlers: { ...FEE_HANDLERS, 'PUT /fee-tables/2028': { year: 2028 } },
    });

    await user.press(await screen.findByRole('button', { name: 'Add 2028' }));
    await user.press(getButton('Add the year'));

    await waitFor(() => expect(navigate).toHaveBeenCalledWith('FeeYear', { year: 2028 }));
  });
});
