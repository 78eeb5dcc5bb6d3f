import { View } from 'react-native';
import { Text } from './Text';
import { RADIUS, SPACE, themed } from './theme';
import { Touchable } from './Touchable';

/**
 * A row of equal buttons for a rating or for weekdays.
 * @param {object} props
 * @param {string} props.label
 * @param {'radio' | 'checkbox' | 'button'} props.role
 * @param {{ value: number, label: string, name: string }[]} props.options
 * @param {unknown[]} props.chosen
 * @param {(value: number) => void} props.onPress
 */
export function Tiles({ label, role, options, chosen, onPress }) {
  const styles = useStyles();
  return (
    <View role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label} style={styles.row}>
      {options.map(({ value, name, ...option }) => {
        const isOn = chosen.includes(value);
        return (
          <Touchable
            key={value}
            role={role}
            aria-label={name}
            aria-checked={role === 'button' ? undefined : isOn}
            hitSlop={SPACE.xs}
            onPress={() => onPress(value)}
            style={[styles.tile, isOn && styles.on]}
          >
            <Text type="strong" color={isOn ? 'onAccent' : 'text'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themed((colors) => ({
  row: { flexDirection: 'row', gap: 6 },
  tile: {
    flex: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.control,
    backgroundColor: colors.surface,
  },
  on: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
