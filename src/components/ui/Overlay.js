import { Pressable, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Layer } from './Layer';
import { useAcceptTap } from './TapGuard';
import { Text } from './Text';
import { RADIUS, SPACE, themed } from './theme';

/**
 * A card above the screen. Back, Escape and a tap outside close it.
 * @param {import('./Layer').LayerProps} props
 */
export function Overlay({ title, onClose, children }) {
  const styles = useStyles();
  const acceptTap = useAcceptTap();
  return (
    <Layer title={title} onClose={onClose}>
      <SafeAreaView style={styles.scrim}>
        <View style={styles.card}>
          <Text role="heading" type="cardTitle" style={styles.title}>
            {title}
          </Text>
          {children}
        </View>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={(event) => acceptTap(event) && onClose()}
          style={[StyleSheet.absoluteFill, styles.behind]}
        />
      </SafeAreaView>
    </Layer>
  );
}

const useStyles = themed((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.xl,
    backgroundColor: colors.scrim,
  },
  card: {
    zIndex: 1,
    width: '100%',
    maxWidth: 420,
    maxHeight: '85%',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  title: { padding: SPACE.lg, paddingBottom: SPACE.sm },
  behind: { cursor: 'auto' },
}));
