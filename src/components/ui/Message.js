import { View } from 'react-native';
import { Icon } from './Icon';
import { CENTRED, TAB_STOP } from './layout';
import { Text } from './Text';
import { RADIUS, SPACE, themed } from './theme';

/** @typedef {import('react').PropsWithChildren<{ icon: import('./Icon').IconName, title: string, text: string }>} Props */

/**
 * A picture, a few words and what to do next.
 * @param {Props} props
 */
export function Message({ icon, title, text, children }) {
  const styles = useStyles();
  return (
    <View tabIndex={children ? undefined : TAB_STOP} style={styles.message}>
      <View style={styles.badge}>
        <Icon name={icon} color="accent" size={28} />
      </View>
      <Text role="heading" aria-level={2} type="cardTitle" isCentred>
        {title}
      </Text>
      <Text color="muted" isCentred style={styles.text}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const useStyles = themed((colors) => ({
  message: { ...CENTRED, flexGrow: 1, gap: SPACE.sm, padding: SPACE.xl },
  badge: {
    marginBottom: SPACE.sm,
    padding: 18,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentSoft,
  },
  text: { maxWidth: 320, marginBottom: SPACE.sm },
}));
