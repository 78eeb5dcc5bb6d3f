import Svg, { Circle, Path } from 'react-native-svg';
import { RATING_COLORS, RATING_INK } from './theme';

const MOUTHS = [
  'M12 29 Q20 18 28 29',
  'M13 27 Q20 22 27 27',
  'M13 26 H27',
  'M13 24 Q20 31 27 24',
  'M12 23 H28 Q26 31 20 31 T12 23',
];

/** @param {{ rating: number, size?: number }} props */
export const Face = ({ rating, size = 28 }) => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 40 40">
    <Circle cx={20} cy={20} r={20} fill={RATING_COLORS[rating - 1]} />
    <Circle cx={14.5} cy={16} r={2} fill={RATING_INK} />
    <Circle cx={25.5} cy={16} r={2} fill={RATING_INK} />
    <Path
      d={MOUTHS[rating - 1]}
      fill="none"
      stroke={RATING_INK}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  </Svg>
);
