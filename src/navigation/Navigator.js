import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { View } from 'react-native';
import app from '../../app.json';
import { COLUMN, FILL } from '../components/ui/layout';
import { useColors } from '../components/ui/theme';
import { useAppSelector } from '../redux/hooks';
import { CheckInEditor } from '../screens/CheckInEditor';
import { CreateAccount } from '../screens/CreateAccount';
import { ForgotPassword } from '../screens/ForgotPassword';
import { GoalDetail } from '../screens/GoalDetail';
import { GoalEditor } from '../screens/GoalEditor';
import { Import } from '../screens/Import';
import { MilestoneEditor } from '../screens/MilestoneEditor';
import { NoteEditor } from '../screens/NoteEditor';
import { Notices } from '../screens/Notices';
import { Review } from '../screens/Review';
import { Search } from '../screens/Search';
import { Server } from '../screens/Server';
import { Settings } from '../screens/Settings';
import { SignIn } from '../screens/SignIn';
import { TaskEditor } from '../screens/TaskEditor';
import { linking } from './linking';
import { Reminders } from './Reminders';
import { Sheets } from './Sheets';
import { DETACHES_COVERED_SCREENS, Tabs } from './Tabs';
import { WhenLoaded } from './WhenLoaded';

/** @type {ReturnType<typeof createStackNavigator<import('./routes').Routes>>} */
const Stack = createStackNavigator();
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
const PAGE_TITLE = { formatter: () => app.displayName };

/** @param {Parameters<typeof WhenLoaded>[0]} screen */
const layOutScreen = (screen) => <WhenLoaded {...screen} />;

/** For a screen with no list or form to keep it to the column. @type {typeof layOutScreen} */
const layOutPage = (screen) => <View style={[FILL, COLUMN]}>{layOutScreen(screen)}</View>;

export function Navigator() {
  const { accent, background, surface, text, line } = useColors();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: { ...DefaultTheme.colors, primary: accent, background, card: surface, text, border: line },
    }),
    [accent, background, surface, text, line],
  );
  // When a sign-in ends, an editor with unsaved text stays until the person has finished with it.
  const isInside = useAppSelector(({ workspace, status }) => workspace.isSignedIn || status.isEditing);
  // Text left in quick add goes with its owner's workspace.
  const ownerId = useAppSelector((state) => state.workspace.owner?.id);

  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={PAGE_TITLE}>
      <Stack.Navigator
        detachInactiveScreens={DETACHES_COVERED_SCREENS}
        screenLayout={layOutScreen}
        screenOptions={SCREEN_OPTIONS}
      >
        {isInside ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="GoalDetail" component={GoalDetail} />
            <Stack.Screen name="GoalEditor" component={GoalEditor} />
            <Stack.Screen name="MilestoneEditor" component={MilestoneEditor} />
            <Stack.Screen name="TaskEditor" component={TaskEditor} />
            <Stack.Screen name="CheckInEditor" component={CheckInEditor} />
            <Stack.Screen name="NoteEditor" component={NoteEditor} layout={layOutPage} />
            <Stack.Screen name="Import" component={Import} />
            <Stack.Screen name="Review" component={Review} />
            <Stack.Screen name="Search" component={Search} />
            <Stack.Screen name="Notices" component={Notices} />
            <Stack.Screen name="Settings" component={Settings} />
          </>
        ) : (
          <>
            <Stack.Screen name="SignIn" component={SignIn} />
            <Stack.Screen name="Server" component={Server} />
            <Stack.Screen name="CreateAccount" component={CreateAccount} />
            <Stack.Screen name="ForgotPassword" component={ForgotPassword} />
          </>
        )}
      </Stack.Navigator>
      <Sheets key={ownerId} />
      <Reminders />
    </NavigationContainer>
  );
}
