import { screen } from '@testing-library/react-native';
import { AddressField } from '@/components';
import { buildList, respondWithError } from '../support/mockApi';
import { findButton } from '../support/queries';
import { renderScreen } from '../support/renderScreen';

describe('address sheet', () => {
  async function searchAddress(handler) {
    const { user } = await renderScreen(
      () => <AddressField label="Address" value={null} onChange={jest.fn()} />,
      {
        handlers: { 'GET /addresses': handler },
      },
    );
    await user.press(await findButton(/Address/));
    await user.paste(screen.getByLabelText('Address or neighborhood'), '초전북로62번길');
    return user;
  }

  test('asks for the building number after a road name that has digits', async () => {
    const user = await searchAddress(
      buildList([
        { address: '진주시 초전북로62번길', neighborhood: '초전동', streetLine: '초전북로62번길' },
      ]),
    );

    await user.press(await findButton(/진주시/));

    expect(screen.getByLabelText('Street and unit')).toHaveDisplayValue('초전북로62번길');
  });

  test('says that an address is too long when the server refuses it', async () => {
    await searchAddress(respondWithError(400, 'validation_failed', { query: 'too_long' }));

    expect(await screen.findByText(/too long/)).toBeOnTheScreen();
  });
});
