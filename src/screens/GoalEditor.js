import { DateField } from '../components/forms/DateField';
import { EditorScreen } from '../components/forms/EditorScreen';
import { useEditor } from '../components/forms/useEditor';
import { GOAL_STATUS_OPTIONS, PRIORITY_OPTIONS } from '../components/records/labels';
import { Chip, ChipGroup } from '../components/ui/Chip';
import { Field, TextField, TitleField } from '../components/ui/Field';
import { SegmentedField } from '../components/ui/Segmented';

const NEW_STATUS_OPTIONS = GOAL_STATUS_OPTIONS.filter(
  ({ value }) => value === 'active' || value === 'paused',
);

/** @param {import('../navigation/routes').ScreenProps<'GoalEditor'>} props */
export function GoalEditor({ navigation, route }) {
  const editor = useEditor('goal', route.params?.id);
  const { bind, values } = editor;
  const { id, focused } = values;

  const save = () => editor.save({ navigate: () => navigation.popTo('GoalDetail', { id }) });

  return (
    <EditorScreen
      editor={editor}
      onSave={save}
      deleteWarning="Its milestones, tasks and notes are deleted with it. Check-ins stay."
      afterDelete={() => navigation.popTo('Tabs')}
    >
      <TitleField autoFocus={editor.isNew} onSubmitEditing={save} {...bind('title')} />
      <TextField label="Why it matters" multiline {...bind('why')} />
      <SegmentedField label="Priority" options={PRIORITY_OPTIONS} {...bind('priority')} />
      <DateField label="Target date" shortcuts={['No date']} {...bind('targetDate')} />
      <SegmentedField
        label="Status"
        options={editor.isNew ? NEW_STATUS_OPTIONS : GOAL_STATUS_OPTIONS}
        {...bind('status')}
      />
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
