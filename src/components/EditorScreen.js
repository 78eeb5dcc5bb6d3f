import { StyleSheet, View } from 'react-native';
import { useAppDispatch } from '../redux/hooks';
import { Button } from './Button';
import { useConfirm } from './Dialog';
import { Form, Screen } from './Screen';
import { ErrorText } from './Text';
import { SPACE } from './theme';

/**
 * @param {object} props
 * @param {string} props.noun
 * @param {{ isNew: boolean, hasErrors: boolean, leave: (navigate?: () => void) => void }} props.editor
 * @param {() => void} props.onSave
 * @param {{ action: import('../redux/store').Thunk, warning?: string, navigate?: () => void }} props.deletion
 *   With no warning it does not ask first.
 * @param {import('react').ReactNode} props.children
 */
export function EditorScreen({ noun, editor, onSave, deletion, children }) {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  async function onDelete() {
    const { action, warning, navigate } = deletion;
    if (warning && !(await confirm({ title: `Delete this ${noun}?`, message: warning, action: 'Delete' })))
      return;
    editor.leave(navigate);
    dispatch(action);
  }

  const title = `${editor.isNew ? 'New' : 'Edit'} ${noun}`;
  return (
    <Screen title={title} action={<Button label="Save" kind="link" onPress={onSave} />}>
      {/* The field at fault may be scrolled out of sight. */}
      {editor.hasErrors && (
        <View style={styles.summary}>
          <ErrorText>Not saved yet. See the message below.</ErrorText>
        </View>
      )}
      <Form>
        {children}
        {!editor.isNew && <Button label={`Delete ${noun}`} kind="danger" icon="trash" onPress={onDelete} />}
      </Form>
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm } });
