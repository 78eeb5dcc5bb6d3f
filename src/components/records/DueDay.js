import { useToday } from '../../redux/hooks';
import { dotted, relativeDay } from '../ui/format';
import { Text } from '../ui/Text';

/**
 * Red once it has passed, and then after the word in `late`.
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
