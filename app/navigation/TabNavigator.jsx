import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useAccount } from '@/hooks/useAccount';
import { tabScreens } from './features';
import { TabBar } from './TabBar';
import { TABS_BY_ROLE } from './tabs';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  const tabs = TABS_BY_ROLE[useAccount().role];
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar tabs={tabs} {...props} />}
    >
      {tabs.map(({ name }) => (
        <Tab.Screen key={name} name={name} getComponent={() => tabScreens[name]} />
      ))}
    </Tab.Navigator>
  );
}
