import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { View } from 'react-native';
import { undo } from '../../redux/edits/tasks';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { undoOffered } from '../../redux/statusSlice';
import { capitalised } from '../records/labels';
import { Text } from '../ui/Text';
import { RADIUS, SPACE, themed } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

const SHOWN_MS = 6000;

/** Apart from the bar, which each screen has its own of. */
export function UndoTimer() {
  const dispatch = useAppDispatch();
  const offer = useAppSelector((state) => state.status.undo);
  useEffect(() => {
    if (!offer) return;
    const timer = setTimeout(() => dispatch(undoOffered(null)), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [dispatch, offer]);
  return null;
}

export function UndoBar() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const offer = useAppSelector((state) => (isFocused ? state.status.undo : null));
  if (!offer) return null;
  return (
    <View role="status" aria-live="polite" style={styles.bar}>
      <Text color="background" numberOfLines={1} style={styles.text}>
        {capitalised(offer.action)}: {offer.task.title}
      </Text>
      <Touchable onPress={() => dispatch(undo())} style={styles.undo}>
        <Text type="strong" color="accentSoft">
          Undo
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = themed((colors) => ({
  bar: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.lg,
    borderRadius: RADIUS.control,
    backgroundColor: colors.text,
  },
  text: { flex: 1 },
  undo: { minHeight: 48, justifyContent: 'center', paddingHorizontal: SPACE.lg },
}));
