import { View } from 'react-native';
import { Text } from './Text';
import { RADIUS, SPACE, themed } from './theme';

/** @param {{ percent: number, caption: string }} props */
export function ProgressBar({ percent, caption }) {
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
      </View>
      <View style={styles.caption}>
        <Text type="detail">{caption}</Text>
        <Text type="strong">{percent}%</Text>
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  progress: { gap: 6 },
  track: { height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.line },
  fill: { height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
}));
