import { View } from 'react-native';
import { useAppDispatch, useToday } from '../../redux/hooks';
import { sheetChanged } from '../../redux/statusSlice';
import { relativeDay } from '../ui/format';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { RADIUS, SPACE, themed } from '../ui/theme';
import { ButtonOver } from '../ui/Touchable';

/** @param {{ task: import('../../domain/types').Task, isIdle?: boolean }} props */
export function DateButton({ task: { id, title, dueDate }, isIdle }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const today = useToday();
  return (
    <ButtonOver
      name={`Reschedule ${title}`}
      onPress={() => isIdle || dispatch(sheetChanged({ reschedule: id }))}
      style={styles.target}
    >
      <View style={styles.pill}>
        {dueDate ? (
          <Text type="detail" color={dueDate < today ? 'danger' : 'muted'}>
            {relativeDay(dueDate, today)}
          </Text>
        ) : (
          <Icon name="calendar" size={16} />
        )}
      </View>
    </ButtonOver>
  );
}

const useStyles = themed((colors) => ({
  target: { maxWidth: '50%', justifyContent: 'center', paddingLeft: SPACE.sm, paddingRight: SPACE.md },
  pill: {
    minHeight: 30,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.line,
  },
}));
