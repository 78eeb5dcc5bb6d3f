import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Form, Screen } from './Screen';
import { ErrorText } from './Text';
import { SPACE } from './theme';

/**
 * @param {object} props
 * @param {string} props.noun
 * @param {{ isNew: boolean, hasErrors: boolean }} props.editor
 * @param {() => void} props.onSave
 * @param {() => void} props.onDelete
 * @param {import('react').ReactNode} props.children
 */
export function EditorScreen({ noun, editor, onSave, onDelete, children }) {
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
