import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { render, userEvent } from '@testing-library/react-native';
import { AppProviders } from '@/app/AppProviders';
import { initializeApp } from '@/app/initializeApp';
import { useAccount } from '@/hooks/useAccount';
import { storeCredentials } from '@/stores/authStore';
import { createMockAdapters } from './adapters';
import { buildAccount } from './fixtures';
import { mockApi } from './mockApi';

const Stack = createStackNavigator();

function PreviousScreen() {
  return null;
}

function TestNavigator({ component, params, screens, requiresAccount, onNavigate }) {
  const account = useAccount();
  if (requiresAccount && !account) return null;

  return (
    <NavigationContainer
      initialState={{ routes: [{ name: 'Previous' }, { name: 'Subject', params }] }}
      onUnhandledAction={({ payload }) => onNavigate(payload?.name, payload?.params)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
        {Object.entries({ Previous: PreviousScreen, Subject: component, ...screens }).map(
          ([name, screen]) => (
            <Stack.Screen key={name} name={name} component={screen} />
          ),
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/**
 * Renders `component` as a route, in English, signed in as `account` (null for signed out).
 * The returned `navigate` mock receives `(name, params)` for each route that is not in `screens`.
 */
export async function renderScreen(component, options = {}) {
  const {
    params,
    screens,
    handlers,
    account = buildAccount(),
    adapters = createMockAdapters(),
  } = options;
  const api = mockApi(handlers);
  const navigate = jest.fn();
  await initializeApp(adapters);
  if (account) await storeCredentials(adapters.secureStore, { token: 'token-1', account });

  await render(
    <AppProviders adapters={adapters}>
      <TestNavigator
        component={component}
        params={params}
        screens={screens}
        requiresAccount={account !== null}
        onNavigate={navigate}
      />
    </AppProviders>,
  );
  return { adapters, api, navigate, user: userEvent.setup() };
}
