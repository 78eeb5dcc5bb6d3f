import { View } from 'react-native';
import { FILL, Inline } from './layout';
import { Text } from './Text';
import { RADIUS, themed } from './theme';

/** @param {{ percent: number, palePercent?: number, caption: string }} props */
export function ProgressBar({ percent, palePercent = 0, caption }) {
  const styles = useStyles();
  return (
    <View style={styles.progress}>
      <View
        accessible
        role="progressbar"
        aria-label="Progress"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
        <View testID="under way" style={[styles.fill, styles.pale, { width: `${palePercent}%` }]} />
      </View>
      <Inline spreads gap="sm">
        <Text type="detail" style={FILL}>
          {caption}
        </Text>
        <Text type="strong">{percent}%</Text>
      </Inline>
    </View>
  );
}

const useStyles = themed((colors) => ({
  progress: { gap: 6 },
  track: {
    height: 8,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.line,
  },
  fill: { backgroundColor: colors.accent },
  pale: { opacity: 0.4 },
}));
