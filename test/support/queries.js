import { screen } from '@testing-library/react-native';

export const findButton = (name) => screen.findByRole('button', { name });

export async function pressButton(user, name) {
  await user.press(await findButton(name));
}
