import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { HomeScreen } from '@/screens/home/HomeScreen';
import { LibraryScreen } from '@/screens/library/LibraryScreen';
import { SearchScreen } from '@/screens/search/SearchScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { sizes } from '@/theme/dimensions';
import { useWindowLayout } from '@/theme/useWindowLayout';

import { NavigationBar } from './NavigationBar';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const paddingLeft = useWindowLayout().isShortAndWide ? sizes.navigationRail : 0;
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, sceneStyle: { paddingLeft } }}
      tabBar={(props) => <NavigationBar {...props} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
