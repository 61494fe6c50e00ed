import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { Button, Screen } from '@/components';
import { renderScreen } from '../support/renderScreen';

const backListeners = new Set();
const onBack = jest.fn();

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
});

afterEach(() => jest.restoreAllMocks());

/** Calls the listeners as Android does: the newest first, until one returns true. */
function pressBack() {
  return act(async () => [...backListeners].reverse().some((listener) => listener()));
}

function StartScreen({ navigation }) {
  return <Button label="Open step" onPress={() => navigation.navigate('Step')} />;
}

function StepScreen({ navigation }) {
  return (
    <Screen title="Step" onBack={onBack}>
      <Button label="Open details" onPress={() => navigation.navigate('Details')} />
    </Screen>
  );
}

function DetailsScreen() {
  return <Screen title="Details" />;
}

async function openStep() {
  const screens = { Step: StepScreen, Details: DetailsScreen };
  const { user } = await renderScreen(StartScreen, { screens });
  await user.press(screen.getByRole('button', { name: 'Open step' }));
  return user;
}

test("Android's Back button calls onBack instead of leaving the screen", async () => {
  await openStep();

  await pressBack();

  expect(onBack).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('heading', { name: 'Step' })).toBeOnTheScreen();
});

test("Android's Back button ignores the onBack of a screen that is not focused", async () => {
  const user = await openStep();
  await user.press(screen.getByRole('button', { name: 'Open details' }));

  await pressBack();

  expect(onBack).not.toHaveBeenCalled();
});
