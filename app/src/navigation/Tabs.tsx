import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentProps, type ComponentType, useEffect } from 'react';

import { NoticeBar } from '../components/NoticeBar';
import { reminderScheduler } from '../device/reminders';
import { AlertsScreen } from '../features/alerts/AlertsScreen';
import { BrowseScreen } from '../features/browse/BrowseScreen';
import { InventoryScreen, PlaceScreen } from '../features/inventory/InventoryScreen';
import { ItemScreen } from '../features/item/ItemScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { useAppSelector } from '../store/state';
import { guardScreen } from './guard-screen';
import type { PushProps, PushRoutes, RootProps, TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();
const Push = createNativeStackNavigator<PushRoutes>();
const NO_HEADER = { headerShown: false };

function stackOver(Home: ComponentType<PushProps<'Home'>>, homeShows: 'list' | 'groups') {
  const layout: ComponentProps<typeof Push.Navigator>['screenLayout'] = screen => {
    const { name } = screen.route;
    return (
      <>
        {guardScreen(screen)}
        <NoticeBar overList={name === 'Place' || (name === 'Home' && homeShows === 'list')} />
      </>
    );
  };
  return function TabStack() {
    return (
      <Push.Navigator initialRouteName="Home" screenOptions={NO_HEADER} screenLayout={layout}>
        <Push.Screen name="Home" component={Home} />
        <Push.Screen name="Item" component={ItemScreen} getId={({ params }) => params.itemId} />
        <Push.Screen name="Place" component={PlaceScreen} />
      </Push.Navigator>
    );
  };
}

const InventoryStack = stackOver(InventoryScreen, 'list');
const BrowseStack = stackOver(BrowseScreen, 'groups');
const AlertsStack = stackOver(AlertsScreen, 'list');
const SettingsStack = stackOver(SettingsScreen, 'groups');

export function Tabs({ navigation }: RootProps<'Tabs'>) {
  useEffect(
    () =>
      reminderScheduler.onOpened(() =>
        navigation.popTo('Tabs', { screen: 'alerts', params: { screen: 'Home', pop: true } }),
      ),
    [navigation],
  );

  // Welcome opens over the screen in use, so that a half-typed form survives.
  const sessionExpired = useAppSelector(state => state.sync.sessionExpired);
  useEffect(() => {
    if (sessionExpired) navigation.navigate('SignIn');
  }, [navigation, sessionExpired]);

  return (
    <Tab.Navigator screenOptions={NO_HEADER} tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="inventory" component={InventoryStack} />
      <Tab.Screen name="browse" component={BrowseStack} />
      <Tab.Screen name="alerts" component={AlertsStack} />
      <Tab.Screen name="settings" component={SettingsStack} />
    </Tab.Navigator>
  );
}
