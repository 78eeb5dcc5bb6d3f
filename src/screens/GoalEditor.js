import { Chip, ChipGroup } from '../components/Chip';
import { DateField } from '../components/DateField';
import { EditorScreen } from '../components/EditorScreen';
import { Field, TextField, TitleField } from '../components/Field';
import { GOAL_STATUS_OPTIONS, PRIORITY_OPTIONS } from '../components/labels';
import { SegmentedField } from '../components/Segmented';
import { useEditor } from '../components/useEditor';
import { blankGoal } from '../domain/blanks';
import { deleteGoal } from '../redux/edits/goals';

/** @param {import('../navigation/routes').ScreenProps<'GoalEditor'>} props */
export function GoalEditor({ navigation, route }) {
  const editor = useEditor('goal', route.params?.id, blankGoal);
  const { bind, values } = editor;
  const { id, focused } = values;

  const save = () => editor.save(() => navigation.popTo('GoalDetail', { id }));
  const deletion = {
    action: deleteGoal(id),
    warning: 'Its milestones, tasks and notes are deleted with it. Check-ins stay.',
    navigate: () => navigation.popTo('Tabs'),
  };

  return (
    <EditorScreen noun="goal" editor={editor} onSave={save} deletion={deletion}>
      <TitleField autoFocus={editor.isNew} onSubmitEditing={save} {...bind('title')} />
      <TextField label="Why it matters" multiline {...bind('why')} />
      <SegmentedField label="Priority" options={PRIORITY_OPTIONS} {...bind('priority')} />
      <DateField label="Target date" shortcuts={['No date']} {...bind('targetDate')} />
      <SegmentedField label="Status" options={GOAL_STATUS_OPTIONS} {...bind('status')} />
      <Field label="Focus">
        <ChipGroup>
          <Chip
            role="switch"
            label="Focused"
            icon="star"
            isOn={focused}
            onPress={() => editor.change({ focused: !focused })}
          />
        </ChipGroup>
      </Field>
      <TextField label="Description" multiline {...bind('description')} />
    </EditorScreen>
  );
}
