// How a goal stands, on its card and on its own screen.
import { daysBetween } from '../../domain/days';
import { localDay } from '../../domain/localTime';
import { useAppSelector, useToday } from '../../redux/hooks';
import { selectLateMilestoneCount, selectProgress, selectUnderWay } from '../../redux/selectors/goals';
import { Detail } from '../ui/Detail';
import { counted, dotted, shortDay } from '../ui/format';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { capitalised, describeProgress } from './labels';

/** @import { Goal } from '../../domain/types' */

/**
 * @param {Goal} goal
 * @param {number | null} daysLeft
 * @param {string} today
 */
function standing({ status, completedAt }, daysLeft, today) {
  if (status === 'completed' && completedAt) return `Completed ${shortDay(localDay(completedAt), today)}`;
  if (status !== 'active') return capitalised(status);
  return daysLeft === 0
    ? 'Due today'
    : daysLeft !== null && daysLeft > 0 && `${counted(daysLeft, 'day')} left`;
}

/**
 * Its priority and target, and whatever is late.
 * @param {{ goal: Goal, hasStanding?: boolean }} props
 */
export function GoalFacts({ goal, hasStanding }) {
  const { id, priority, status, targetDate } = goal;
  const today = useToday();
  const lateMilestones = useAppSelector((state) => selectLateMilestoneCount(state, id));
  const daysLeft = targetDate ? daysBetween(today, targetDate) : null;
  const facts = dotted(
    capitalised(priority),
    targetDate && shortDay(targetDate, today),
    hasStanding && standing(goal, daysLeft, today),
  );
  const late =
    status === 'active' &&
    dotted(
      daysLeft !== null && daysLeft < 0 && `${counted(-daysLeft, 'day')} late`,
      lateMilestones > 0 && `${counted(lateMilestones, 'milestone')} late`,
    );
  const text = late ? (
    <>
      {facts} ·{' '}
      <Text type="detail" color="danger">
        {late}
      </Text>
    </>
  ) : (
    facts
  );
  return <Detail text={text} priority={priority} />;
}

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
