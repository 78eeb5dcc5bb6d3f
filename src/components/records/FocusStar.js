import { StyleSheet } from 'react-native';
import { update } from '../../redux/edits/write';
import { useAppDispatch } from '../../redux/hooks';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** @param {{ goal: import('../../domain/types').Goal }} props */
export function FocusStar({ goal: { id, title, focused } }) {
  const dispatch = useAppDispatch();
  return (
    <Touchable
      role="switch"
      aria-label={`Focus on ${title}`}
      aria-checked={focused}
      onPress={() => dispatch(update('goal', id, { focused: !focused }))}
      style={styles.star}
    >
      <Icon name="star" size={22} color={focused ? 'accent' : 'control'} isFilled={focused} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ star: { padding: 11 } });
