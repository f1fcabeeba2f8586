import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import AccountScreen from '../screens/account/AccountScreen';
import ExploreScreen from '../screens/explore/ExploreScreen';
import MyReportsScreen from '../screens/myReports/MyReportsScreen';
import TabBar from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export default function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      <Tab.Screen name="Explore" component={ExploreScreen} />
      <Tab.Screen name="MyReports" component={MyReportsScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
