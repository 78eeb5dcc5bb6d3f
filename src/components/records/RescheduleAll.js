import { StyleSheet, View } from 'react-native';
import { useAppDispatch } from '../../redux/hooks';
import { sheetChanged } from '../../redux/statusSlice';
import { Button } from '../ui/Button';
import { SPACE } from '../ui/theme';

/**
 * For an Overdue heading.
 * @param {{ tasks: { id: string }[] }} props
 */
export function RescheduleAll({ tasks }) {
  const dispatch = useAppDispatch();
  return (
    <View style={styles.atEdge}>
      <Button
        label="Reschedule"
        kind="link"
        onPress={() => dispatch(sheetChanged({ overdue: tasks.map(({ id }) => id) }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ atEdge: { marginRight: -SPACE.md } });
