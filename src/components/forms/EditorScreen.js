import { StyleSheet, View } from 'react-native';
import { Form, Screen } from '../shell/Screen';
import { Button } from '../ui/Button';
import { useConfirm } from '../ui/Dialog';
import { ErrorText } from '../ui/Text';
import { SPACE } from '../ui/theme';

/** @import { Deletion } from './useEditor' */

/**
 * @param {object} props
 * @param {string} props.noun
 * @param {{ isNew: boolean, hasErrors: boolean, remove: (deletion: Deletion) => void }} props.editor
 * @param {() => void} props.onSave
 * @param {Deletion & { warning?: string }} props.deletion With no warning it does not ask first.
 * @param {import('react').ReactNode} props.children
 */
export function EditorScreen({ noun, editor, onSave, deletion, children }) {
  const confirm = useConfirm();
  async function onDelete() {
    const { warning } = deletion;
    if (warning && !(await confirm({ title: `Delete this ${noun}?`, message: warning, action: 'Delete' })))
      return;
    editor.remove(deletion);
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
