import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Icon } from './Icon';
import { COLUMN, Inline, ROW, SHRINK } from './layout';
import { Text } from './Text';
import { COLUMN_WIDTH, RADIUS, SPACE, themed, TOUCH_SIZE } from './theme';
import { Touchable } from './Touchable';

/**
 * @param {object} props
 * @param {string} props.label
 * @param {string} [props.name] spoken in place of the label
 * @param {'radio' | 'checkbox' | 'switch' | 'button'} props.role
 * @param {boolean} [props.isOn]
 * @param {() => void} props.onPress
 * @param {import('./Icon').IconName} [props.icon]
 * @param {import('./Icon').IconName} [props.endIcon] says what a tap does
 */
export function Chip({ label, name = label, role, isOn, onPress, icon, endIcon }) {
  const styles = useStyles();
  const color = isOn ? 'accent' : 'text';
  // In a bar that scrolls sideways, nothing else makes a long label wrap.
  const maxWidth = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * SPACE.lg;
  const checked = role === 'button' ? undefined : isOn;
  return (
    <Touchable role={role} aria-label={name} aria-checked={checked} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, { maxWidth }, isOn && styles.on]}>
        {icon && <Icon name={icon} size={16} color={color} isFilled={isOn && icon === 'star'} />}
        <Text type="control" color={color} style={[SHRINK, !isOn && styles.quiet]}>
          {label}
        </Text>
        {endIcon && <Icon name={endIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

/**
 * @template Value
 * @param {Omit<import('./Field').Choice<Value>, 'label'>} props
 */
export const RadioChips = ({ options, value: chosen, onChange }) =>
  options.map(({ value, label }) => (
    <Chip key={label} role="radio" label={label} isOn={value === chosen} onPress={() => onChange(value)} />
  ));

/** @param {import('react').PropsWithChildren} props */
export const ChipGroup = (props) => <Inline wraps gap="sm" {...props} />;

/**
 * Filters in one line above a list.
 * @param {import('react').PropsWithChildren} props
 */
export function ChipBar({ children }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themed((colors) => ({
  target: {
    minHeight: TOUCH_SIZE,
    maxWidth: '100%',
    flexShrink: 1,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  chip: {
    ...ROW,
    minHeight: 36,
    marginVertical: SPACE.xs,
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  on: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  quiet: { fontWeight: '500' },
  bar: { ...COLUMN, flexGrow: 0, flexShrink: 0 },
  line: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
}));
