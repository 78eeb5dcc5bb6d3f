import { TextInput, View } from 'react-native';
import { GoalSelect } from '../../components/forms/GoalSelect';
import { Screen } from '../../components/shell/Screen';
import { IconButton } from '../../components/ui/Button';
import { useConfirm } from '../../components/ui/Dialog';
import { ErrorText, Text, TYPE } from '../../components/ui/Text';
import { SPACE, themed, useColors } from '../../components/ui/theme';
import { useAppSelector } from '../../redux/hooks';
import { selectRecord } from '../../redux/selectors/records';
import { useAutosave } from './useAutosave';

/** @param {import('../../navigation/routes').ScreenProps<'NoteEditor'>} props */
export function NoteEditor({ route: { params = {} } }) {
  const styles = useStyles();
  const { muted } = useColors();
  const confirm = useConfirm();
  const { values, errors, isPending, change, deleteNote } = useAutosave(params);
  const isStored = useAppSelector(
    (state) => !!selectRecord(state, 'note', values.id) && !state.status.isWriteFailing,
  );

  async function confirmDelete() {
    const question = { title: 'Delete this note?', message: 'This cannot be undone.', action: 'Delete' };
    if (await confirm(question)) deleteNote();
  }

  const action = (
    <>
      <Text type="detail">{errors ? 'Draft on this device' : isStored && !isPending && 'Saved'}</Text>
      <IconButton label="Delete note" icon="trash" onPress={confirmDelete} />
    </>
  );
  return (
    <Screen title="Note" action={action}>
      <View style={styles.heading}>
        <View style={styles.goal}>
          <GoalSelect isChip value={values.goalId} onChange={(goalId) => goalId && change({ goalId })} />
        </View>
        <ErrorText>{errors?.goalId && 'Choose a goal.'}</ErrorText>
        <TextInput
          aria-label="Title"
          placeholder="Title"
          placeholderTextColor={muted}
          value={values.title}
          onChangeText={(title) => change({ title })}
          style={styles.title}
        />
        <ErrorText>{errors?.title}</ErrorText>
        <ErrorText>{errors?.body}</ErrorText>
      </View>
      <TextInput
        aria-label="Body"
        placeholder="Write here. It saves as you go."
        placeholderTextColor={muted}
        multiline
        autoFocus={!params.id}
        value={values.body}
        onChangeText={(body) => change({ body })}
        style={[TYPE.body, styles.body]}
      />
    </Screen>
  );
}

// The caret shows the focus, as on a page.
const BORDERLESS = /** @type {const} */ ({ outlineStyle: 'solid', outlineWidth: 0 });

const useStyles = themed((colors) => ({
  heading: { gap: SPACE.xs, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs },
  goal: { flexDirection: 'row' },
  title: { ...BORDERLESS, minHeight: 48, padding: 0, fontSize: 22, fontWeight: '700', color: colors.text },
  body: {
    ...BORDERLESS,
    flex: 1,
    padding: SPACE.lg,
    textAlignVertical: 'top',
    color: colors.text,
    backgroundColor: colors.surface,
  },
}));
