import { CheckInRow } from '../../components/records/CheckInRow';
import { Detail } from '../../components/ui/Detail';
import { counted, dotted } from '../../components/ui/format';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Row';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../redux/hooks';
import { selectGoal } from '../../redux/selectors/records';

/** @param {{ item: import('../../redux/selectors/history').Entry }} props */
export const Entry = ({ item }) =>
  item.entity === 'checkIn' ? (
    <CheckInRow checkIn={item.record} />
  ) : (
    <FinishedStep step={item.record} isMilestone={item.entity === 'milestone'} times={item.times} />
  );

/** @param {{ step: import('../../domain/types').Task | import('../../domain/types').Milestone, isMilestone: boolean, times?: number }} props */
function FinishedStep({ step: { id, title, goalId }, isMilestone, times }) {
  const navigation = useAppNavigation();
  const goal = useAppSelector((state) => selectGoal(state, goalId));
  return (
    <Row
      title={title}
      leading={
        <Icon name={isMilestone ? 'milestone' : 'done'} color={isMilestone ? 'warning' : 'muted'} size={22} />
      }
      detail={
        <Detail text={dotted(isMilestone && 'Milestone', !!times && counted(times, 'time'), goal?.title)} />
      }
      onPress={() =>
        navigation.navigate(isMilestone ? 'MilestoneEditor' : 'TaskEditor', { id, goalId: goal?.id })
      }
    />
  );
}
