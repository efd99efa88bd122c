import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { HouseholdScreen } from '@/app/tabs/household';
import { RabbitsScreen } from '@/app/tabs/rabbits';
import { ResourcesScreen } from '@/app/tabs/resources';
import { TodayScreen } from '@/app/tabs/today';
import { TabBar } from '@/components/navigation/TabBar';
import { TABS } from '@/constants/tabs';
import type { TabParamList } from '@/hooks/navigation/routes';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_SCREENS = {
  Today: TodayScreen,
  Rabbits: RabbitsScreen,
  Resources: ResourcesScreen,
  Household: HouseholdScreen,
};

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name }) => (
        <Tab.Screen key={name} name={name} component={TAB_SCREENS[name]} />
      ))}
    </Tab.Navigator>
  );
}
