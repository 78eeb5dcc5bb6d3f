import { View } from 'react-native';
import { TaskRow } from '../../components/records/TaskRow';
import { counted } from '../../components/ui/format';
import { Text } from '../../components/ui/Text';
import { SPACE, themed } from '../../components/ui/theme';
import { seriesOf } from '../../domain/series';
import { useAppSelector } from '../../redux/hooks';
import { RECORD_DAYS, selectRecentTimes } from '../../redux/selectors/series';

/**
 * A task in its goal. A repeat is one row, with its record.
 * @param {{ item: import('../../domain/types').Task }} props
 */
export function GoalTask({ item }) {
  const series = seriesOf(item);
  return <TaskRow task={item} isUnderGoal below={series && <RepeatRecord series={series} />} />;
}

/** @param {{ series: string }} props */
function RepeatRecord({ series }) {
  const styles = useStyles();
  const days = useAppSelector((state) => selectRecentTimes(state, series));
  const total = days.reduce((sum, times) => sum + times, 0);
  if (total === 0) return null;
  return (
    <>
      <View aria-hidden style={styles.strip}>
        {days.map((times, day) => (
          <View
            key={day}
            testID={times > 0 ? `done on day ${day + 1}` : undefined}
            style={[styles.day, times > 0 && styles.done]}
          />
        ))}
      </View>
      <Text type="detail">
        {counted(total, 'time')} in {RECORD_DAYS / 7} weeks
      </Text>
    </>
  );
}

const useStyles = themed((colors) => ({
  strip: {
    maxWidth: 220,
    height: 10,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 2,
    marginVertical: SPACE.xs,
  },
  day: { flex: 1, height: 5, borderRadius: 2, backgroundColor: colors.line },
  done: { height: 10, backgroundColor: colors.accent },
}));
