import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';

import {accountTab} from '../screens/account/routes';
import {appointmentsTab} from '../screens/appointments/routes';
import {branchesTab} from '../screens/branches/routes';
import {resultsTab} from '../screens/results/routes';
import {studiesTab} from '../screens/studies/routes';
import {Tab} from './navigators';
import {TabBar} from './TabBar';

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function HomeTabs() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      {studiesTab}
      {appointmentsTab}
      {resultsTab}
      {branchesTab}
      {accountTab}
    </Tab.Navigator>
  );
}
