import { useRef } from 'react';
import { DateField } from '../../components/forms/DateField';
import { EditorScreen } from '../../components/forms/EditorScreen';
import { GoalSelect } from '../../components/forms/GoalSelect';
import { useEditor } from '../../components/forms/useEditor';
import { PRIORITY_OPTIONS, STEP_STATUS_OPTIONS } from '../../components/records/labels';
import { skipOne } from '../../components/records/moves';
import { useEndOrSkip } from '../../components/records/questions';
import { TextField, TitleField } from '../../components/ui/Field';
import { SegmentedField } from '../../components/ui/Segmented';
import { Select } from '../../components/ui/Select';
import { isDay } from '../../domain/days';
import { ruleFollowing } from '../../domain/recurrence';
import { useAppDispatch, useAppSelector, useToday } from '../../redux/hooks';
import { selectMilestones } from '../../redux/selectors/goals';
import { RepeatField } from './RepeatField';

/** @import { Recurrence } from '../../domain/types' */

/** @param {import('../../navigation/routes').ScreenProps<'TaskEditor'>} props */
export function TaskEditor({ navigation, route: { params = {} } }) {
  const { id, goalId = null, typed } = params;
  const dispatch = useAppDispatch();
  const askEndOrSkip = useEndOrSkip();
  const today = useToday();
  const editor = useEditor('task', id, { goalId, ...typed }, Boolean(typed?.title));
  const { bind, stored, values } = editor;
  const milestones = useAppSelector((state) => selectMilestones(state, values.goalId ?? ''));
  const milestoneOptions = milestones.map((milestone) => ({ value: milestone.id, label: milestone.title }));

  const save = () => editor.save();

  async function askToDelete() {
    const answer = stored && (await askEndOrSkip(stored));
    // Saved first, so that nothing typed is lost and the skip follows the rule that is shown.
    const skip = () => {
      dispatch(skipOne(values.id));
      navigation.goBack();
    };
    if (answer === 'skip') editor.save({ navigate: skip });
    return answer === 'delete';
  }

  // A date being typed passes through values that are no day, and the rule waits for the next real one.
  const lastDay = useRef(today);
  const fittedDay = values.dueDate && isDay(values.dueDate) ? values.dueDate : lastDay.current;
  const isRuleSetByHand = useRef(Boolean(typed?.recurrence));
  /** @param {string | null} day */
  function changeDueDate(day) {
    const rule = values.recurrence;
    const follows = rule && day && isDay(day) && !isRuleSetByHand.current;
    lastDay.current = fittedDay;
    editor.change({ dueDate: day, ...(follows && { recurrence: ruleFollowing(rule, fittedDay, day) }) });
  }
  /** @type {(recurrence: Recurrence | null, isByHand?: boolean) => void} */
  function changeRule(recurrence, isByHand) {
    isRuleSetByHand.current = isByHand ?? isRuleSetByHand.current;
    editor.change({ recurrence });
  }

  return (
    <EditorScreen editor={editor} onSave={save} askToDelete={askToDelete}>
      <TitleField autoFocus={editor.isNew} onSubmitEditing={save} {...bind('title')} />
      <GoalSelect
        none="No goal"
        {...bind('goalId')}
        onChange={(chosen) => editor.change({ goalId: chosen, milestoneId: null })}
      />
      {!!values.goalId && (
        <Select
          label="Milestone"
          options={[{ value: null, label: 'No milestone' }, ...milestoneOptions]}
          {...bind('milestoneId')}
        />
      )}
      <SegmentedField label="Priority" options={PRIORITY_OPTIONS} {...bind('priority')} />
      <DateField
        label="Due date"
        shortcuts={['Today', 'Tomorrow', 'No date']}
        {...bind('dueDate')}
        onChange={changeDueDate}
      />
      <RepeatField
        {...bind('recurrence')}
        nextAfter={values.status === 'done' && stored?.status === 'done' ? null : values.dueDate}
        day={fittedDay}
        onChange={changeRule}
      />
      <TextField label="Notes" multiline {...bind('notes')} />
      {!editor.isNew && <SegmentedField label="Status" options={STEP_STATUS_OPTIONS} {...bind('status')} />}
    </EditorScreen>
  );
}
