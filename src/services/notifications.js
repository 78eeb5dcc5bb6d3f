// Local notifications. No other file knows the library.
import isEqual from 'lodash/isEqual';
import { AppState, Linking } from 'react-native';
import notifee, { AlarmType, AuthorizationStatus, EventType, TriggerType } from 'react-native-notify-kit';

/** @import { Reminder } from '../domain/reminders' */

const CHANNEL = { id: 'reminders', name: 'Reminders', sound: 'default' };
const ANDROID = { channelId: CHANNEL.id, smallIcon: 'ic_notification', color: '#176B52' };
/** The library's default is an exact alarm, which needs a permission of its own. */
const INEXACT = { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE };

/** @param {Reminder} reminder */
async function schedule({ id, kind, at, title, body }) {
  // Its time can pass while earlier calls are answered, and the library refuses the past.
  if (at <= Date.now()) return;
  await notifee.createTriggerNotification(
    { id, title, body, data: { kind }, android: ANDROID, ios: { sound: 'default' } },
    { type: TriggerType.TIMESTAMP, timestamp: at, alarmManager: INEXACT },
  );
}

/** The library wakes the app for each event in the background, and warns unless something takes it. */
export const acceptBackgroundEvents = () => notifee.onBackgroundEvent(async () => {});

const phoneNotifications = {
  /** Asks only if the system still lets it. */
  ask: () => notifee.requestPermission({ badge: false, carPlay: false }),

  async isAllowed() {
    await notifee.createChannel(CHANNEL);
    const { authorizationStatus } = await notifee.getNotificationSettings();
    return authorizationStatus > AuthorizationStatus.DENIED && !(await notifee.isChannelBlocked(CHANNEL.id));
  },

  openSettings: () => Linking.openSettings(),

  /**
   * @param {Reminder[]} plan
   * @param {Reminder[]} [before] Without it all are set afresh: Android still lists alarms that a force stop dropped.
   */
  async replace(plan, before) {
    const pending = before?.map(({ id }) => id) ?? (await notifee.getTriggerNotificationIds());
    const dropped = pending.filter((id) => !plan.some((reminder) => reminder.id === id));
    const changed = plan.filter((reminder) => !before?.some((old) => isEqual(old, reminder)));
    // All at once, since the app may be about to be suspended. None may still be under way after a failure.
    const results = await Promise.allSettled([
      dropped.length > 0 && notifee.cancelTriggerNotifications(dropped),
      ...changed.map(schedule),
    ]);
    for (const result of results) if (result.status === 'rejected') throw result.reason;
  },

  /** Those already shown too. */
  clear: () => notifee.cancelAllNotifications(),

  /**
   * Both systems keep the last tap until it is collected, so one that started the app is not missed, and none comes twice.
   * @param {(kind: unknown) => void} onTap
   */
  watchTaps(onTap) {
    async function collect() {
      const tap = await notifee.getInitialNotification().catch(() => null);
      // With no action, it is Android repeating what once started the activity.
      if (tap?.pressAction) onTap(tap.notification.data?.kind);
    }
    const stopEvents = notifee.onForegroundEvent(({ type }) => type === EventType.PRESS && collect());
    const appState = AppState.addEventListener('change', (state) => state === 'active' && collect());
    collect();
    return () => {
      stopEvents();
      appState.remove();
    };
  },
};

/** @typedef {typeof phoneNotifications} Notifications */
/** @type {Notifications | null} */
export const notifications = phoneNotifications;
