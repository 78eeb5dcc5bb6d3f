import { useState } from 'react';
import { DateField } from '../components/forms/DateField';
import { EditorScreen } from '../components/forms/EditorScreen';
import { useEditor } from '../components/forms/useEditor';
import { STEP_STATUS_OPTIONS } from '../components/records/labels';
import { useFinishMilestone } from '../components/records/useFinishMilestone';
import { TextField, TitleField } from '../components/ui/Field';
import { SegmentedField } from '../components/ui/Segmented';
import { Select } from '../components/ui/Select';
import { blankMilestone } from '../domain/blanks';
import { moveMilestone } from '../redux/edits/milestones';
import { remove } from '../redux/edits/write';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { selectMilestones } from '../redux/selectors/goals';

/** @param {import('../navigation/routes').ScreenProps<'MilestoneEditor'>} props */
export function MilestoneEditor({ route }) {
  const { id, goalId = '' } = route.params ?? {};
  const dispatch = useAppDispatch();
  const finishMilestone = useFinishMilestone();
  const milestones = useAppSelector((state) => selectMilestones(state, goalId));
  const [chosenPlace, setChosenPlace] = useState(/** @type {number | null} */ (null));
  const editor = useEditor(
    'milestone',
    id,
    (origin) => blankMilestone(origin, goalId, milestones),
    chosenPlace !== null,
  );
  const { bind, opened, values } = editor;

  const others = milestones.filter((milestone) => milestone.id !== values.id);
  const places = [
    { value: 0, label: '1 · First' },
    ...others.map(({ title }, index) => ({ value: index + 1, label: `${index + 2} · After ${title}` })),
  ];
  const place = editor.isNew
    ? others.length
    : milestones.findIndex((milestone) => milestone.id === values.id);

  function write() {
    if (editor.save() && chosenPlace !== null) dispatch(moveMilestone(values.id, chosenPlace));
  }
  const save = () =>
    values.status === 'done' && opened.status === 'open' ? finishMilestone(values, write) : write();
  const deletion = {
    action: remove('milestone', values.id),
    warning: 'Its tasks stay with the goal, under Unassigned.',
  };

  return (
    <EditorScreen noun="milestone" editor={editor} onSave={save} deletion={deletion}>
      <TitleField autoFocus={editor.isNew} onSubmitEditing={save} {...bind('title')} />
      <DateField label="Due date" shortcuts={['No date']} {...bind('dueDate')} />
      <Select label="Order" options={places} value={chosenPlace ?? place} onChange={setChosenPlace} />
      <SegmentedField label="Status" options={STEP_STATUS_OPTIONS} {...bind('status')} />
      <TextField label="Description" multiline {...bind('description')} />
    </EditorScreen>
  );
}
