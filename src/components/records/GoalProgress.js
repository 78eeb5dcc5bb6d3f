import { useAppSelector } from '../../redux/hooks';
import { selectProgress, selectUnderWay } from '../../redux/selectors/goals';
import { dotted } from '../ui/format';
import { ProgressBar } from '../ui/ProgressBar';
import { describeProgress } from './labels';

/** @param {{ goalId: string, pace?: string | null }} props */
export function GoalProgress({ goalId, pace }) {
  const progress = useAppSelector((state) => selectProgress(state, goalId));
  const underWay = useAppSelector((state) => selectUnderWay(state, goalId));
  const caption = dotted(
    describeProgress(progress),
    underWay.done > 0 && describeProgress({ ...underWay, unit: 'task' }),
    pace,
  );
  return <ProgressBar percent={progress.percent} palePercent={underWay.percent} caption={caption} />;
}
