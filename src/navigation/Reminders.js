import { CommonActions, NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'react-redux';
import { remindersOf } from '../redux/reminders';
import { notifications } from '../services/notifications';

/** @import { NavigationContainerRef, ParamListBase } from '@react-navigation/native' */

/**
 * One action, so that an editor with unsaved text can ask first, as it does for Back.
 * @param {NavigationContainerRef<ParamListBase> | undefined} navigation
 * @param {unknown} kind
 */
function openScreenOf(navigation, kind) {
  const routes = navigation?.getRootState()?.routes ?? [];
  const [first, top] = [routes[0], routes[routes.length - 1]];
  if (first?.name !== 'Tabs') return;
  if (kind === 'morning') navigation?.dispatch(StackActions.popTo('Tabs', { screen: 'Dashboard' }));
  else if (kind === 'evening' && (top.name !== 'CheckInEditor' || Reflect.get(top.params ?? {}, 'id')))
    navigation?.dispatch(
      CommonActions.reset({ index: 1, routes: [/** @type {any} */ (first), { name: 'CheckInEditor' }] }),
    );
}

/** Keeps the phone's reminders in step with the workspace, and opens the screen of one that is tapped. */
export function Reminders() {
  const store = useStore();
  const navigation = useContext(NavigationContainerRefContext);

  useEffect(() => notifications?.watchTaps((kind) => openScreenOf(navigation, kind)), [navigation]);
  useEffect(() => {
    if (!notifications) return;
    const reminders = remindersOf(/** @type {any} */ (store), notifications);
    const appState = AppState.addEventListener('change', reminders.appStateChanged);
    const stop = reminders.follow();
    return () => {
      appState.remove();
      stop();
    };
  }, [store]);
  return null;
}
