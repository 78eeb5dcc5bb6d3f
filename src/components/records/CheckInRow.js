import { firstLine } from '../../domain/content';
import { localDay } from '../../domain/localTime';
import { Detail } from '../ui/Detail';
import { Face } from '../ui/Face';
import { dotted, timeOfDay } from '../ui/format';
import { Text } from '../ui/Text';
import { RecordRow } from './RecordRow';

/** @param {{ checkIn: import('../../domain/types').CheckIn, day?: string }} props */
export function CheckInRow({ checkIn, day }) {
  const { id, date, createdAt, mood, energy, progress } = checkIn;
  const [wentWell, wasHard] = [firstLine(checkIn.accomplishments), firstLine(checkIn.challenges)];
  return (
    <RecordRow
      entity="checkIn"
      id={id}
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
    />
  );
}
