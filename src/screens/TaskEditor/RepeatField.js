import xor from 'lodash/xor';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextField } from '../../components/ui/Field';
import { fullDay, weekdayName, weekdaysFrom } from '../../components/ui/format';
import { Select } from '../../components/ui/Select';
import { ErrorText, Text } from '../../components/ui/Text';
import { SPACE } from '../../components/ui/theme';
import { Tiles } from '../../components/ui/Tiles';
import { nextDateIfAny } from '../../domain/recurrence';
import { useAppSelector, useToday } from '../../redux/hooks';
import { selectWeekStart } from '../../redux/selectors/records';

/** @import { Recurrence } from '../../domain/types' */

/** @type {{ value: Recurrence['kind'] | null, label: string }[]} */
const KINDS = [
  { value: null, label: 'Does not repeat' },
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
  { value: 'interval', label: 'Every N days' },
];

/**
 * @param {object} props
 * @param {Recurrence | null | undefined} props.value
 * @param {string | null | undefined} props.nextAfter the due date, unless the task is finished and so makes no next one
 * @param {string} [props.error]
 * @param {(kind: Recurrence['kind'] | null) => void} props.onChooseKind
 * @param {(rule: Recurrence) => void} props.onChange
 */
export function RepeatField({ value: rule, nextAfter, error, onChooseKind, onChange }) {
  const today = useToday();
  const weekStart = useAppSelector(selectWeekStart);
  const next = nextDateIfAny(rule, nextAfter);
  return (
    <View style={styles.field}>
      <Select label="Repeat" options={KINDS} value={rule?.kind ?? null} onChange={onChooseKind} />
      {rule?.kind === 'weekly' && (
        <Tiles
          label="Weekdays"
          role="checkbox"
          options={weekdaysFrom(weekStart).map((value) => ({
            value,
            label: weekdayName(value, 'narrow'),
            name: weekdayName(value, 'long'),
          }))}
          chosen={rule.weekdays}
          onPress={(weekday) => onChange({ ...rule, weekdays: xor(rule.weekdays, [weekday]).sort() })}
        />
      )}
      {rule?.kind === 'monthly' && (
        <NumberField
          label="Day of the month"
          value={rule.dayOfMonth}
          onChange={(dayOfMonth) => onChange({ ...rule, dayOfMonth })}
        />
      )}
      {rule?.kind === 'interval' && (
        <NumberField
          label="Days between"
          value={rule.intervalDays}
          onChange={(intervalDays) => onChange({ ...rule, intervalDays })}
        />
      )}
      <ErrorText>{error}</ErrorText>
      {!!next && <Text type="detail">Next: {fullDay(next, today)}</Text>}
    </View>
  );
}

/**
 * Keeps the text as typed, whatever number it makes. Full-width and Arabic digits count as digits.
 * @param {{ label: string, value: number, onChange: (value: number) => void }} props
 */
function NumberField({ label, value, onChange }) {
  const [typed, setTyped] = useState({ text: String(value), value });
  return (
    <TextField
      label={label}
      inputMode="numeric"
      value={Object.is(typed.value, value) ? typed.text : String(value)}
      onChange={(text) => {
        const digits = text
          .normalize('NFKC')
          .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
        const number = /^\s*\d+\s*$/.test(digits) ? Number(digits) : NaN;
        setTyped({ text, value: number });
        onChange(number);
      }}
    />
  );
}

const styles = StyleSheet.create({ field: { gap: SPACE.sm } });
