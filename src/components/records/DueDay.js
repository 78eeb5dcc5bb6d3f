import { useToday } from '../../redux/hooks';
import { dotted, relativeDay } from '../ui/format';
import { Text } from '../ui/Text';

/**
 * A due date. Once it has passed it is red, and says so unless its heading does.
 * @param {{ day: string, isUnderOverdue?: boolean }} props
 */
export function DueDay({ day, isUnderOverdue }) {
  const today = useToday();
  return (
    <Text type="detail" color={day < today ? 'danger' : 'muted'}>
      {dotted(day < today && !isUnderOverdue && 'Late', relativeDay(day, today))}
    </Text>
  );
}
