import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { differingFields } from '../../domain/content';
import { useAppNavigation } from '../../navigation/routes';
import { keepUnseenChanges, saveEditor } from '../../redux/edits/saveEditor';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectRecord } from '../../redux/selectors/records';
import { editingChanged } from '../../redux/statusSlice';
import { askBeforeClosing } from '../../services/window';
import { useConfirm } from '../ui/Dialog';

/** @import { Entity, FieldErrors, Records } from '../../domain/types' */

/** @typedef {{ action: import('../../redux/store').Thunk, navigate?: () => void }} Deletion */

/** The id is drawn when an editor opens, so that a double tap on Save makes one record. */
export const newOrigin = () => ({ id: uuid(), now: new Date().toISOString() });

/**
 * Keeps a closing tab, or a sign-in that ends, from taking unsaved text with it.
 * @param {boolean} isUnsaved
 */
export function useHoldOpen(isUnsaved) {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (!isUnsaved) return;
    dispatch(editingChanged(true));
    const stopAsking = askBeforeClosing();
    return () => {
      stopAsking();
      dispatch(editingChanged(false));
    };
  }, [dispatch, isUnsaved]);
}

/**
 * The state of a form with a Save button.
 * @template {Entity} E
 * @param {E} entity
 * @param {string | undefined} id
 * @param {(origin: import('../../domain/blanks').Origin) => Records[E]} makeBlank
 * @param {boolean} [hasOtherChanges] in a control that is not one of the record's fields
 */
export function useEditor(entity, id, makeBlank, hasOtherChanges) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const stored = useAppSelector((state) => selectRecord(state, entity, id));
  const [opened] = useState(() => stored ?? makeBlank(newOrigin()));
  const [values, setValues] = useState(opened);
  const [errors, setErrors] = useState(/** @type {FieldErrors} */ ({}));
  const isLeaving = useRef(false);

  const isChanged = hasOtherChanges || differingFields(entity, opened, values).length > 0;
  useHoldOpen(isChanged);
  usePreventRemove(isChanged, async ({ data }) => {
    const question = {
      title: 'Discard changes?',
      message: 'They have not been saved.',
      cancel: 'Keep editing',
    };
    if (isLeaving.current || (await confirm({ ...question, action: 'Discard' })))
      navigation.dispatch(data.action);
  });

  /** @param {Partial<Records[E]>} fields */
  function change(fields) {
    setValues((current) => ({ ...current, ...fields }));
    setErrors((current) =>
      Object.fromEntries(Object.entries(current).filter(([field]) => !(field in fields))),
    );
  }

  /**
   * Leaves without asking, and only once.
   * @param {() => void} [navigate]
   */
  function leave(navigate = navigation.goBack) {
    if (isLeaving.current) return;
    isLeaving.current = true;
    navigate();
  }

  return {
    isNew: opened.id !== id,
    opened,
    values,
    hasErrors: Object.keys(errors).length > 0,
    change,
    /** @param {Deletion} deletion */
    remove: ({ action, navigate }) =>
      leave(() => {
        (navigate ?? navigation.goBack)();
        dispatch(keepUnseenChanges(entity, opened));
        dispatch(action);
      }),
    /**
     * The props that tie a control to a field.
     * @template {keyof Records[E] & string} Field
     * @param {Field} field
     */
    bind: (field) => ({
      value: values[field],
      error: errors[field],
      onChange: (/** @type {Records[E][Field] | null} */ value) =>
        change(/** @type {{}} */ ({ [field]: value })),
    }),
    /**
     * Returns whether it was saved.
     * @param {() => void} [navigate]
     */
    save(navigate) {
      const problems = dispatch(saveEditor(entity, opened, values));
      if (problems) setErrors(problems);
      else leave(navigate);
      return !problems;
    },
  };
}
