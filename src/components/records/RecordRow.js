import { useAppNavigation } from '../../navigation/routes';
import { Row } from '../ui/Row';

const SCREENS = /** @type {const} */ ({
  goal: 'GoalDetail',
  milestone: 'MilestoneEditor',
  task: 'TaskEditor',
  note: 'NoteEditor',
  checkIn: 'CheckInEditor',
});

/**
 * A row that opens its record.
 * @param {Omit<import('../ui/Row').RowProps, 'onPress'> & { entity: keyof typeof SCREENS, id: string, goalId?: string }} props
 */
export function RecordRow({ entity, id, goalId, ...props }) {
  const navigation = useAppNavigation();
  const params = { id, goalId };
  return <Row {...props} onPress={() => navigation.navigate(SCREENS[entity], params)} />;
}
