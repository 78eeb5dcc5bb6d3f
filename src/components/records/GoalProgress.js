import { useAppSelector } from '../../redux/hooks';
import { selectProgress } from '../../redux/selectors/goals';
import { ProgressBar } from '../ui/ProgressBar';
import { describeProgress } from './labels';

/** @param {{ goalId: string }} props */
export function GoalProgress({ goalId }) {
  const progress = useAppSelector((state) => selectProgress(state, goalId));
  return <ProgressBar percent={progress.percent} caption={describeProgress(progress)} />;
}
