import { render, screen, userEvent } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { PickerField } from '@/components';

test('opening a picker dismisses the keyboard', async () => {
  const dismissSpy = jest.spyOn(Keyboard, 'dismiss');
  await render(<PickerField label="Relation" placeholder="Choose" onPress={jest.fn()} />);

  await userEvent.press(screen.getByRole('button', { name: 'Relation: Choose' }));

  expect(dismissSpy).toHaveBeenCalled();
});
