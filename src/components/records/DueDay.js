import { useToday } from '../../redux/hooks';
import { dotted, relativeDay } from '../ui/format';
import { Text } from '../ui/Text';

/**
 * A due date. Once it has passed it is red, and `late` is said before it.
 * @param {{ day: string, late?: string }} props
 */
export function DueDay({ day, late }) {
  const today = useToday();
  return (
    <Text type="detail" color={day < today ? 'danger' : 'muted'}>
      {dotted(day < today && late, relativeDay(day, today))}
    </Text>
  );
}
