import { firstLine } from '../../domain/content';
import { localDay } from '../../domain/localTime';
import { useAppNavigation } from '../../navigation/routes';
import { Detail } from '../ui/Detail';
import { Face } from '../ui/Face';
import { dotted, timeOfDay } from '../ui/format';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

/** @param {{ checkIn: import('../../domain/types').CheckIn, day?: string }} props */
export function CheckInRow({ checkIn, day }) {
  const { id, date, createdAt, mood, energy, progress } = checkIn;
  const navigation = useAppNavigation();
  const [wentWell, wasHard] = [firstLine(checkIn.accomplishments), firstLine(checkIn.challenges)];
  return (
    <Row
      title={wentWell || 'Check-in'}
      lines={2}
      leading={<Face rating={mood} />}
      detail={
        <>
          {!!wasHard && (
            <Text type="detail" color="text" numberOfLines={2}>
              Challenges: {wasHard}
            </Text>
          )}
          <Detail
            text={dotted(day, `Mood ${mood}`, `Energy ${energy}`, !!progress && `Progress ${progress}`)}
          />
        </>
      }
      // The time of one that was written later says nothing about its day.
      aside={localDay(createdAt) === date && <Text type="detail">{timeOfDay(createdAt)}</Text>}
      onPress={() => navigation.navigate('CheckInEditor', { id })}
    />
  );
}
