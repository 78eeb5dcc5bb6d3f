import { createContext, useCallback, useContext, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { SPACE } from './theme';

/**
 * @template Answer
 * @typedef {object} Question
 * @property {string} title
 * @property {string} message
 * @property {{ label: string, value: Answer, kind?: import('./Button').ButtonKind }[]} answers
 * @property {string} [cancel]
 */
/** @typedef {<const Answer>(question: Question<Answer>) => Promise<Answer | undefined>} Ask */

const AskContext = createContext(/** @type {Ask} */ (/** @type {unknown} */ (null)));

/** Returns a function that asks a question, and resolves with nothing if it is cancelled. */
export const useAsk = () => useContext(AskContext);

/** Returns a function that asks before something that cannot be taken back. */
export function useConfirm() {
  const ask = useAsk();
  return (/** @type {Omit<Question<true>, 'answers'> & { action: string }} */ { action, ...question }) =>
    ask({ ...question, answers: [{ label: action, value: true, kind: 'danger' }] });
}

/** @param {import('react').PropsWithChildren} props */
export function DialogProvider({ children }) {
  const [waiting, setWaiting] = useState(
    /** @type {(Question<any> & { resolve: (answer: any) => void })[]} */ ([]),
  );
  /** @type {Ask} */
  const ask = useCallback(
    (question) => new Promise((resolve) => setWaiting((others) => [...others, { ...question, resolve }])),
    [],
  );
  const [shown] = waiting;

  /** @param {unknown} [value] */
  function answer(value) {
    setWaiting((all) => all.filter((question) => question !== shown));
    shown.resolve(value);
  }

  return (
    <AskContext value={ask}>
      {children}
      {shown && (
        <Overlay title={shown.title} onClose={() => answer()}>
          <ScrollView contentContainerStyle={styles.content}>
            <Text color="muted" style={styles.message}>
              {shown.message}
            </Text>
            {shown.answers.map(({ label, value, kind }) => (
              <Button key={label} label={label} kind={kind} onPress={() => answer(value)} />
            ))}
            <Button label={shown.cancel ?? 'Cancel'} kind="link" onPress={() => answer()} />
          </ScrollView>
        </Overlay>
      )}
    </AskContext>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.sm, padding: SPACE.lg, paddingTop: 0 },
  message: { marginBottom: SPACE.sm },
});
