import { useRoute } from '@react-navigation/native';
import { View } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../redux/hooks';
import { selectNotices } from '../../redux/selectors/records';
import { counted } from '../ui/format';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { SPACE, themed, TOUCH_SIZE } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

/** @param {import('../../redux/store').State} state */
function selectWarning({ status, workspace }) {
  if (status.isWriteFailing)
    return 'Changes can’t be stored on this device. Free some space, and keep the app open.';
  if (!workspace.isSignedIn) return null;
  if (status.sync === 'offline') return 'Offline – changes saved on this device';
  return status.sync === 'failing' ? 'Can’t sync just now – changes saved on this device' : null;
}

/** How storage and sync are doing, when that is worth saying. */
export function StatusBanner() {
  const styles = useStyles();
  const warning = useAppSelector(selectWarning);
  const fetched = useAppSelector((state) => state.status.fetched);
  const isWriteFailing = useAppSelector((state) => state.status.isWriteFailing);
  if (!warning && !fetched) return null;
  const color = warning ? 'warning' : 'accent';
  return (
    <View role="status" aria-live="polite" style={[styles.banner, warning ? styles.warning : styles.calm]}>
      <Icon name={isWriteFailing ? 'alert' : warning ? 'offline' : 'sync'} color={color} size={16} />
      <Text type="label" color={color} style={styles.text}>
        {warning ?? `Syncing – ${counted(fetched, 'record')} so far`}
      </Text>
    </View>
  );
}

export function NoticeBanner() {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const notices = useAppSelector(selectNotices);
  const isSignedIn = useAppSelector((state) => state.workspace.isSignedIn);
  if (useRoute().name === 'Notices' || !isSignedIn || notices.length === 0) return null;
  const isRefusal = notices.every(({ cause }) => cause === 'refused');
  return (
    <Touchable
      onPress={() => navigation.navigate('Notices')}
      style={[styles.banner, styles.calm, styles.tappable]}
    >
      <Icon name="sync" color="accent" size={16} />
      <Text type="label" color="accent" style={styles.text}>
        {isRefusal ? 'Not accepted by the server' : 'Updated on another device'}
      </Text>
      <Text type="label" color="accent">
        Review {notices.length.toLocaleString()}
      </Text>
      <Icon name="forward" color="accent" size={16} />
    </Touchable>
  );
}

const useStyles = themed((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    marginBottom: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 10,
  },
  warning: { backgroundColor: colors.warningSoft },
  calm: { backgroundColor: colors.accentSoft },
  tappable: { minHeight: TOUCH_SIZE },
  text: { flex: 1 },
}));
