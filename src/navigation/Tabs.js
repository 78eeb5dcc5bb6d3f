import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/ui/Icon';
import { RAIL_WIDTH, useColors, useIsWide } from '../components/ui/theme';
import { Dashboard } from '../screens/Dashboard';
import { Goals } from '../screens/Goals';
import { History } from '../screens/History';
import { Tasks } from '../screens/Tasks';
import { WhenLoaded } from './WhenLoaded';

const Tab = createBottomTabNavigator();
const BAR_HEIGHT = 60;

const RAIL = /** @type {const} */ ({
  tabBarPosition: 'left',
  tabBarVariant: 'material',
  tabBarStyle: { minWidth: RAIL_WIDTH },
  tabBarActiveBackgroundColor: 'transparent',
});

/** A browser measures a detached list's rows as nothing, and the list comes back with holes. */
export const DETACHES_COVERED_SCREENS = Platform.OS !== 'web';

/** @param {import('../components/ui/Icon').IconName} name */
const withIcon = (name) => ({
  tabBarIcon: (/** @type {{ focused: boolean }} */ { focused }) => (
    <Icon name={name} color={focused ? 'accent' : 'muted'} size={22} />
  ),
});

/** In a browser the keyboard could reach a covered tab. */
const COVERED = /** @type {{}} */ (Platform.OS === 'web' ? { visibility: 'hidden' } : {});

/** @param {import('react').PropsWithChildren} props */
const TabLayer = ({ children }) => (
  <View style={[StyleSheet.absoluteFill, !useIsFocused() && COVERED]}>{children}</View>
);

/** @param {Parameters<typeof WhenLoaded>[0]} screen */
const layOutTab = (screen) => (
  <TabLayer>
    <WhenLoaded {...screen} />
  </TabLayer>
);

export function Tabs() {
  const colors = useColors();
  const isWide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      detachInactiveScreens={DETACHES_COVERED_SCREENS}
      screenLayout={layOutTab}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
        tabBarStyle: { height: BAR_HEIGHT + bottom, paddingTop: 2 },
        ...(isWide && RAIL),
      }}
    >
      <Tab.Screen name="Dashboard" component={Dashboard} options={withIcon('home')} />
      <Tab.Screen name="Goals" component={Goals} options={withIcon('goal')} />
      <Tab.Screen name="Tasks" component={Tasks} options={withIcon('tasks')} />
      <Tab.Screen name="History" component={History} options={withIcon('chart')} />
    </Tab.Navigator>
  );
}
