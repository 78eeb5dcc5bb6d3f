import { firstLine } from '../../domain/content';
import { useAppNavigation } from '../../navigation/routes';
import { Detail } from '../ui/Detail';
import { Face } from '../ui/Face';
import { dotted } from '../ui/format';
import { Row } from '../ui/Row';

/** @param {{ checkIn: import('../../domain/types').CheckIn, day?: string }} props */
export function CheckInRow({ checkIn: { id, mood, energy, progress, accomplishments, challenges }, day }) {
  const navigation = useAppNavigation();
  return (
    <Row
      title={firstLine(accomplishments) || firstLine(challenges) || 'Check-in'}
      lines={2}
      leading={<Face rating={mood} />}
      detail={
        <Detail
          text={dotted(day, `Mood ${mood}`, `Energy ${energy}`, !!progress && `Progress ${progress}`)}
        />
      }
      onPress={() => navigation.navigate('CheckInEditor', { id })}
    />
  );
}
