import * as ICONS from './icons';
import { useColors } from './theme';

const UNSHRINKABLE = { flexShrink: 0 };

/** @typedef {keyof typeof ICONS} IconName */

/** @param {{ name: IconName, color?: import('./theme').Color, size?: number, isFilled?: boolean }} props */
export function Icon({ name, color = 'muted', size = 20, isFilled }) {
  const Drawing = ICONS[name];
  const tint = useColors()[color];
  return (
    <Drawing aria-hidden color={tint} size={size} fill={isFilled ? tint : 'none'} style={UNSHRINKABLE} />
  );
}
