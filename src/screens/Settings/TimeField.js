import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../components/ui/Button';
import { PickerButton } from '../../components/ui/Field';
import { CLOCK } from '../../components/ui/format';

/**
 * The system's time picker: a dialog on Android, and wheels under the field on iOS.
 * @param {{ label: string, value: string, onChange: (time: string) => void }} props
 */
export function TimeField({ label, value, onChange }) {
  const [isOpen, setOpen] = useState(false);
  const isIos = Platform.OS === 'ios';
  // A time of day has no zone, so it is shown and picked in one whose clock never changes.
  const moment = new Date(`2020-01-01T${value}Z`);

  // Android's dialog goes back to `value` whenever it is given a new handler.
  const latest = useRef(onChange);
  useLayoutEffect(() => void (latest.current = onChange));
  const close = useCallback(() => setOpen(false), []);
  const pick = useCallback((/** @type {unknown} */ _event, /** @type {Date} */ date) => {
    if (Platform.OS !== 'ios') setOpen(false);
    latest.current(date.toISOString().slice(11, 16));
  }, []);

  return (
    <>
      <PickerButton label={label} text={CLOCK.format(moment)} icon="down" onPress={() => setOpen(!isOpen)} />
      {isOpen && (
        <DateTimePicker
          mode="time"
          display={isIos ? 'spinner' : 'default'}
          timeZoneName="UTC"
          value={moment}
          onValueChange={pick}
          onDismiss={close}
        />
      )}
      {isOpen && isIos && <Button label="Done" kind="secondary" onPress={close} />}
    </>
  );
}
