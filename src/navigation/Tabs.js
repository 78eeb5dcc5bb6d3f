import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { useColors } from '../components/theme';
import { Dashboard } from '../screens/Dashboard';
import { Goals } from '../screens/Goals';
import { History } from '../screens/History';
import { Tasks } from '../screens/Tasks';

const Tab = createBottomTabNavigator();
const BAR_HEIGHT = 60;

/** @param {import('../components/Icon').IconName} name */
const withIcon = (name) => ({
  tabBarIcon: (/** @type {{ focused: boolean }} */ { focused }) => (
    <Icon name={name} color={focused ? 'accent' : 'muted'} size={22} />
  ),
});

export function Tabs() {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
        tabBarStyle: { height: BAR_HEIGHT + bottom, paddingTop: 2 },
      }}
    >
      <Tab.Screen name="Dashboard" component={Dashboard} options={withIcon('home')} />
      <Tab.Screen name="Goals" component={Goals} options={withIcon('goal')} />
      <Tab.Screen name="Tasks" component={Tasks} options={withIcon('tasks')} />
      <Tab.Screen name="History" component={History} options={withIcon('chart')} />
    </Tab.Navigator>
  );
}
