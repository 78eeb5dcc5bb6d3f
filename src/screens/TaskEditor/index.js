import { DateField } from '../../components/forms/DateField';
import { EditorScreen } from '../../components/forms/EditorScreen';
import { GoalSelect } from '../../components/forms/GoalSelect';
import { useEditor } from '../../components/forms/useEditor';
import { PRIORITY_OPTIONS, STEP_STATUS_OPTIONS } from '../../components/records/labels';
import { TextField, TitleField } from '../../components/ui/Field';
import { SegmentedField } from '../../components/ui/Segmented';
import { Select } from '../../components/ui/Select';
import { blankTask } from '../../domain/blanks';
import { deleteTask } from '../../redux/edits/tasks';
import { useAppSelector } from '../../redux/hooks';
import { selectMilestones } from '../../redux/selectors/goals';
import { RepeatField } from './RepeatField';

/** @param {import('../../navigation/routes').ScreenProps<'TaskEditor'>} props */
export function TaskEditor({ route: { params = {} } }) {
  const editor = useEditor('task', params.id, (origin) => blankTask(origin, params));
  const { bind, values } = editor;
  const milestones = useAppSelector((state) => selectMilestones(state, values.goalId ?? ''));
  const milestoneOptions = milestones.map(({ id, title }) => ({ value: id, label: title }));

  const save = () => editor.save();

  return (
    <EditorScreen noun="task" editor={editor} onSave={save} deletion={{ action: deleteTask(values.id) }}>
      <TitleField autoFocus={editor.isNew} onSubmitEditing={save} {...bind('title')} />
      <GoalSelect
        none="No goal"
        {...bind('goalId')}
        onChange={(goalId) => editor.change({ goalId, milestoneId: null })}
      />
      {!!values.goalId && (
        <Select
          label="Milestone"
          options={[{ value: null, label: 'No milestone' }, ...milestoneOptions]}
          {...bind('milestoneId')}
        />
      )}
      <SegmentedField label="Priority" options={PRIORITY_OPTIONS} {...bind('priority')} />
      <DateField label="Due date" shortcuts={['Today', 'Tomorrow', 'No date']} {...bind('dueDate')} />
      <RepeatField dueDate={values.dueDate} {...bind('recurrence')} />
      <TextField label="Notes" multiline {...bind('notes')} />
      {!editor.isNew && <SegmentedField label="Status" options={STEP_STATUS_OPTIONS} {...bind('status')} />}
    </EditorScreen>
  );
}
