import { addDays, isDay } from '../../domain/days';
import { useToday } from '../../redux/hooks';
import { Chip, ChipGroup } from '../ui/Chip';
import { Field, PickedValue } from '../ui/Field';
import { fullDay } from '../ui/format';
import { DateInput } from './DateInput';

/** Days from today. */
const SHORTCUTS = { Yesterday: -1, Today: 0, Tomorrow: 1, 'No date': null };

/**
 * @param {import('../ui/Field').Labelled
 *   & Pick<import('./DateInput').DateInputProps, 'value' | 'onChange'>
 *   & { shortcuts: (keyof typeof SHORTCUTS)[] }} props
 */
export function DateField({ label, error, value, onChange, shortcuts }) {
  const today = useToday();
  const text = value && isDay(value) ? fullDay(value, today) : value || 'No date';
  return (
    <Field label={label} error={error}>
      <DateInput label={label} text={text} value={value} onChange={onChange}>
        <PickedValue text={text} isEmpty={!value} icon="calendar" />
      </DateInput>
      <ChipGroup>
        {shortcuts.map((name) => {
          const offset = SHORTCUTS[name];
          const day = offset === null ? null : addDays(today, offset);
          return (
            <Chip
              key={name}
              role="radio"
              label={name}
              isOn={day === (value ?? null)}
              onPress={() => onChange(day)}
            />
          );
        })}
      </ChipGroup>
    </Field>
  );
}
