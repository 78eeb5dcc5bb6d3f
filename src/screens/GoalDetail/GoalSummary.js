import { StyleSheet, View } from 'react-native';
import { GoalProgress } from '../../components/records/GoalProgress';
import { capitalised } from '../../components/records/labels';
import { Detail } from '../../components/ui/Detail';
import { counted, dotted, shortDay } from '../../components/ui/format';
import { Text } from '../../components/ui/Text';
import { SPACE } from '../../components/ui/theme';
import { daysBetween } from '../../domain/days';
import { localDay } from '../../domain/localTime';
import { useToday } from '../../redux/hooks';

/** @import { Goal } from '../../domain/types' */

/**
 * @param {Goal} goal
 * @param {string} today
 */
function standing({ status, targetDate, completedAt }, today) {
  if (status === 'completed' && completedAt) return `Completed ${shortDay(localDay(completedAt), today)}`;
  if (status !== 'active') return capitalised(status);
  if (!targetDate) return null;
  const left = daysBetween(today, targetDate);
  if (left === 0) return 'Due today';
  return `${counted(Math.abs(left), 'day')} ${left > 0 ? 'left' : 'late'}`;
}

/** @param {{ goal: Goal }} props */
export function GoalSummary({ goal }) {
  const today = useToday();
  const { id, title, why, description, priority, targetDate } = goal;
  const facts = dotted(
    capitalised(priority),
    targetDate && shortDay(targetDate, today),
    standing(goal, today),
  );
  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <Text role="heading" type="title">
          {title}
        </Text>
        <Detail text={facts} priority={priority} />
      </View>
      {!!why && (
        <Text color="muted" numberOfLines={4}>
          {why}
        </Text>
      )}
      {!!description && (
        <Text type="detail" numberOfLines={4}>
          {description}
        </Text>
      )}
      <GoalProgress goalId={id} />
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: SPACE.md }, heading: { gap: SPACE.xs } });
