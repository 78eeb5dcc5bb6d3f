import xor from 'lodash/xor';
import { DateField } from '../components/forms/DateField';
import { EditorScreen } from '../components/forms/EditorScreen';
import { useEditor } from '../components/forms/useEditor';
import { Chip, ChipGroup } from '../components/ui/Chip';
import { Field, TextField } from '../components/ui/Field';
import { Inline } from '../components/ui/layout';
import { Text } from '../components/ui/Text';
import { ratingOptions, Tiles } from '../components/ui/Tiles';
import { useAppSelector, useToday } from '../redux/hooks';
import { selectAllGoals } from '../redux/selectors/goals';

/** @param {import('../navigation/routes').ScreenProps<'CheckInEditor'>} props */
export function CheckInEditor({ navigation, route }) {
  const today = useToday();
  const editor = useEditor('checkIn', route.params?.id, { date: today, mood: route.params?.mood ?? 0 });
  const { bind, change, stored, values } = editor;
  const goals = useAppSelector(selectAllGoals).filter(
    ({ id, status }) => status === 'active' || values.goalIds.includes(id) || stored?.goalIds.includes(id),
  );

  const save = () =>
    editor.save(editor.isNew ? { navigate: () => navigation.popTo('Tabs', { screen: 'History' }) } : {});

  return (
    <EditorScreen
      editor={editor}
      onSave={save}
      deleteWarning="It will be removed from History and the chart."
    >
      <DateField label="Date" shortcuts={['Today', 'Yesterday']} {...bind('date')} />
      <Rating label="Mood" ends={['Low', 'Great']} {...bind('mood')} />
      <Rating label="Energy" ends={['Drained', 'Full']} {...bind('energy')} />
      <Rating
        label="Progress"
        ends={['Stuck', 'Flying']}
        value={values.progress}
        onChange={(progress) => change({ progress: progress === values.progress ? null : progress })}
      />
      <TextField label="Accomplishments" multiline {...bind('accomplishments')} />
      <TextField label="Challenges" multiline {...bind('challenges')} />
      {goals.length > 0 && (
        <Field label="Related goals" error={editor.errors.goalIds}>
          <ChipGroup>
            {goals.map(({ id, title }) => (
              <Chip
                key={id}
                role="checkbox"
                label={title}
                isOn={values.goalIds.includes(id)}
                onPress={() => change({ goalIds: xor(values.goalIds, [id]) })}
              />
            ))}
          </ChipGroup>
        </Field>
      )}
    </EditorScreen>
  );
}

/** @param {import('../components/ui/Field').Labelled & { ends: string[], value: unknown, onChange: (value: number) => void }} props */
function Rating({ label, error, ends, value, onChange }) {
  return (
    <Field label={label} error={error}>
      <Tiles label={label} role="radio" options={ratingOptions(label)} chosen={[value]} onPress={onChange} />
      <Inline spreads>
        <Text type="detail">{ends[0]}</Text>
        <Text type="detail">{ends[1]}</Text>
      </Inline>
    </Field>
  );
}
