import { useAppState } from '@react-native-community/hooks/lib/useAppState';
import debounce from 'lodash/debounce';
import { useEffect, useRef, useState } from 'react';
import { newOrigin, useHoldOpen } from '../../components/forms/useEditor';
import { blankNote } from '../../domain/blanks';
import { useAppNavigation } from '../../navigation/routes';
import { keepUnseenChanges, saveNote } from '../../redux/edits/saveEditor';
import { remove } from '../../redux/edits/write';
import { draftDropped } from '../../redux/events';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectDrafts, selectRecord } from '../../redux/selectors/records';

/** @import { FieldErrors, Note } from '../../domain/types' */

const PAUSE_MS = 800;
/** Someone who never pauses is still saved this often. */
const LONGEST_UNSAVED_MS = 5000;

/**
 * A note that saves after a pause in typing, on leaving and on going to the background.
 * @param {import('../../navigation/routes').EditorParams} params
 */
export function useAutosave({ id, goalId = '' }) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const stored = useAppSelector((state) => selectRecord(state, 'note', id));
  const draft = useAppSelector(selectDrafts).find((kept) => kept.id === id);
  const [values, setValues] = useState(() => {
    if (draft) return { ...draft.opened, goalId: draft.goalId, title: draft.title, body: draft.body };
    return stored ?? blankNote(newOrigin(), goalId);
  });
  const [errors, setErrors] = useState(/** @type {FieldErrors | null} */ (null));
  const [kept, setKept] = useState(draft ? null : values);
  const lastSaved = useRef(draft?.opened ?? values);

  const [save] = useState(() =>
    debounce(
      (/** @type {Note} */ note) => {
        const problems = dispatch(saveNote(lastSaved.current, note));
        if (!problems) lastSaved.current = note;
        setErrors(problems);
        setKept(note);
      },
      PAUSE_MS,
      { maxWait: LONGEST_UNSAVED_MS },
    ),
  );

  // A reopened draft is tried at once, which shows why it is still a draft.
  useEffect(() => {
    if (kept) return;
    save(values);
    save.flush();
  }, [kept, save, values]);

  const appState = useAppState();
  useEffect(() => () => save.flush(), [appState, save]);
  useEffect(() => navigation.addListener('beforeRemove', () => save.flush()), [navigation, save]);
  useHoldOpen(kept !== values);

  return {
    values,
    errors,
    isPending: kept !== values,
    deleteNote() {
      save.cancel();
      navigation.goBack();
      dispatch(draftDropped(values.id));
      dispatch(keepUnseenChanges('note', lastSaved.current));
      dispatch(remove('note', values.id));
    },
    /** @param {Partial<Note>} fields */
    change(fields) {
      const next = { ...values, ...fields };
      setValues(next);
      save(next);
    },
  };
}
