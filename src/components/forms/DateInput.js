import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { localDay, localNoon } from '../../domain/days';
import { useAppSelector, useToday } from '../../redux/hooks';
import { selectWeekStart } from '../../redux/selectors/records';
import { useColors } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

/**
 * @typedef {object} DateInputProps
 * @property {string} label
 * @property {string} text the value in words
 * @property {string | null | undefined} value
 * @property {(day: string | null) => void} onChange
 * @property {import('react').ReactNode} children what the closed field looks like
 */

/**
 * The system's calendar: a dialog on Android, and unfolding under the field on iOS.
 * @param {DateInputProps} props
 */
export function DateInput({ label, text, value, onChange, children }) {
  const [isOpen, setOpen] = useState(false);
  const today = useToday();
  const weekStart = useAppSelector(selectWeekStart);
  const { accent } = useColors();
  return (
    <>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(!isOpen);
        }}
      >
        {children}
      </Touchable>
      {isOpen && (
        <DateTimePicker
          {...(Platform.OS === 'ios'
            ? { display: 'inline', accentColor: accent }
            : { firstDayOfWeek: /** @type {0} */ (weekStart) })}
          mode="date"
          value={localNoon(value || today)}
          onDismiss={() => setOpen(false)}
          onValueChange={(_event, date) => {
            // iOS also reports each turn of its month and year wheels, so it stays open.
            setOpen(Platform.OS === 'ios');
            onChange(localDay(date));
          }}
        />
      )}
    </>
  );
}
