import { useEffect, useRef, useState } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { capitalised, describeRule } from '../../components/records/labels';
import { Button } from '../../components/ui/Button';
import { Chip, ChipGroup } from '../../components/ui/Chip';
import { TextField } from '../../components/ui/Field';
import { counted, dotted, fullDay, relativeDay, shortDay } from '../../components/ui/format';
import { Inline } from '../../components/ui/layout';
import { Sheet } from '../../components/ui/Overlay';
import { StatusText, Text } from '../../components/ui/Text';
import { SPACE } from '../../components/ui/theme';
import { addDays } from '../../domain/days';
import { DESCRIPTORS } from '../../domain/entities';
import { LIMITS } from '../../domain/limits';
import { fieldErrors } from '../../domain/schemas';
import { addTasks } from '../../redux/edits/tasks';
import { useAppDispatch, useAppSelector, useAppStore } from '../../redux/hooks';
import { selectRecord } from '../../redux/selectors/records';
import { askBeforeClosing } from '../../services/window';
import { useReading } from './useReading';

/** @import { Task } from '../../domain/types' */
/** @import { Part } from './useReading' */
/**
 * @typedef {object} Props
 * @property {Partial<Task>} start
 * @property {{ current: string }} unsent The text outlasts the sheet, and is there when it next opens.
 * @property {(typed: Partial<Task>) => void} onMoreOptions
 * @property {() => void} onClose
 */

/** @param {Props} props */
export const QuickAdd = (props) => (
  <Sheet title="New task" onClose={props.onClose}>
    <QuickAddForm {...props} />
  </Sheet>
);

/** @param {Props} props */
function QuickAddForm({ start, unsent, onMoreOptions, onClose }) {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const input = useRef(/** @type {import('react-native').TextInput | null} */ (null));
  const [text, setText] = useState(unsent.current);
  const [added, setAdded] = useState('');
  const [error, setError] = useState(/** @type {string | undefined} */ (undefined));
  const { readings, count, isTooMany, startAfresh } = useReading(text, start);
  const isPaste = count > 1;
  const hasText = count > 0;
  useEffect(() => (hasText ? askBeforeClosing() : undefined), [hasText]);
  const focus = () => input.current?.focus();

  /** @param {string} typed */
  function change(typed) {
    setText((unsent.current = typed));
    setError(undefined);
  }

  function add() {
    focus();
    // A second Enter can come before the field has been drawn empty.
    if (isTooMany || unsent.current !== text) return;
    const tasks = readings.map(({ task }) => task);
    const errors = dispatch(
      addTasks(tasks, isPaste ? `Added ${counted(count, 'task')} · In Tasks` : undefined),
    );
    if (errors) {
      const line = tasks.findIndex(({ title }) => fieldErrors(DESCRIPTORS.task.fields.title.schema, title));
      return setError(`${isPaste && line >= 0 ? `Task ${line + 1}: ` : ''}${Object.values(errors)[0]}`);
    }
    change('');
    startAfresh();
    if (isPaste) return onClose();
    const [{ task, parts }] = readings;
    const places = parts
      .filter(({ kind }) => kind !== 'priority')
      .map((part) => describePart(store.getState(), part));
    setAdded(
      dotted(`Added “${task.title}”`, task.dueDate ? 'In Tasks' : 'In Tasks, with no date', ...places),
    );
  }

  function openEditor() {
    unsent.current = '';
    onMoreOptions(readings[0].task);
  }

  /** In a browser, Enter submits a field of several lines only by leaving it. @param {any} event */
  function submitOnEnter(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    add();
  }

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.form}>
        <StatusText>{added}</StatusText>
        <TextField
          ref={input}
          label="Title"
          placeholder="Call the bank tomorrow #goal !high"
          autoFocus
          multiline
          submitBehavior="submit"
          enterKeyHint="done"
          value={text}
          onChange={change}
          onSubmitEditing={add}
          onKeyPress={Platform.OS === 'web' ? submitOnEnter : undefined}
          error={
            isTooMany
              ? `That is ${counted(count, 'line')}. Paste at most ${LIMITS.tasksPerPaste} at a time.`
              : error
          }
        />
        {readings.map(({ task, parts }, line) => (
          <View key={line}>
            {isPaste && <Text>{task.title}</Text>}
            <ChipGroup>
              {parts.map((part) => (
                <PartChip key={part.kind} part={part} onRemoved={focus} />
              ))}
            </ChipGroup>
          </View>
        ))}
      </ScrollView>
      <Inline wraps style={styles.buttons}>
        {!isPaste && <Button label="More options" kind="link" onPress={openEditor} />}
        <View style={styles.add}>
          <Button label={isPaste ? `Add ${counted(count, 'task')}` : 'Add'} onPress={add} />
        </View>
      </Inline>
    </>
  );
}

const ICONS = /** @type {const} */ ({
  when: 'calendar',
  goal: 'goal',
  milestone: 'milestone',
  priority: undefined,
});

/** @type {(state: import('../../redux/store').State, part: Part) => string} */
function describePart(state, { kind, fields: { dueDate, recurrence, priority, goalId, milestoneId } }) {
  const { today } = state.status;
  if (kind === 'goal' || kind === 'milestone')
    return selectRecord(state, kind, goalId ?? milestoneId)?.title ?? '';
  if (!dueDate) return capitalised(priority ?? 'medium');
  if (recurrence) return `${describeRule(recurrence)}, from ${shortDay(dueDate, today)}`;
  return dueDate <= addDays(today, 1) ? relativeDay(dueDate, today, fullDay) : fullDay(dueDate, today);
}

/** @param {{ part: Part, onRemoved: () => void }} props */
function PartChip({ part, onRemoved }) {
  const label = useAppSelector((state) => describePart(state, part));
  const icon = part.fields.recurrence ? 'repeat' : ICONS[part.kind];
  function remove() {
    part.remove();
    onRemoved();
  }
  return (
    <Chip
      role="button"
      isOn
      label={label}
      name={`Remove ${label}`}
      icon={icon}
      endIcon="close"
      onPress={remove}
    />
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.sm, padding: SPACE.lg, paddingBottom: 0 },
  buttons: { padding: SPACE.lg, paddingTop: SPACE.sm, paddingLeft: SPACE.xs },
  add: { marginLeft: 'auto' },
});
