import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';
import { colors } from '@/constants/theme';
import { NotificationTypesProvider } from '@/contexts/NotificationTypesContext';
import { useAccount } from '@/hooks/useAccount';
import { signInScreens, signUpScreens } from '../auth';
import { notificationTypes, screens, sessionEffects } from './features';
import { navigationRef } from './navigationRef';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator();
const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.purple[100] },
};

function getScreens(account) {
  if (!account) return signInScreens;
  return account.role ? { Tabs: TabNavigator, ...screens } : signUpScreens;
}

export function RootNavigator() {
  const account = useAccount();
  const isMotionReduced = useReducedMotion();
  const screenOptions = {
    headerShown: false,
    cardStyle: { flex: 1 },
    ...(isMotionReduced && { animation: 'none' }),
  };

  // The key resets the navigation history when the role changes.
  return (
    <NotificationTypesProvider value={notificationTypes}>
      <NavigationContainer key={account?.role} ref={navigationRef} theme={theme}>
        <Stack.Navigator screenOptions={screenOptions}>
          {Object.entries(getScreens(account)).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
        {account?.role &&
          sessionEffects.map((SessionEffects, index) => <SessionEffects key={index} />)}
      </NavigationContainer>
    </NotificationTypesProvider>
  );
}
