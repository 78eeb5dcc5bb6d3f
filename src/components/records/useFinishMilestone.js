import { finishMilestone } from '../../redux/edits/milestones';
import { useAppDispatch } from '../../redux/hooks';
import { useAsk } from '../ui/Dialog';
import { counted } from '../ui/format';

/** Returns a function that asks about a milestone's open tasks before `markDone` runs. */
export function useFinishMilestone() {
  const dispatch = useAppDispatch();
  const ask = useAsk();
  return (
    /** @type {import('../../domain/types').Milestone} */ milestone,
    /** @type {() => void} */ markDone,
  ) => {
    const askAboutTasks = (/** @type {number} */ count) =>
      ask({
        title: 'Complete its open tasks?',
        message: `“${milestone.title}” still has ${counted(count, 'open task')}.`,
        answers: [
          { label: 'Complete tasks', value: true },
          { label: 'Leave them open', value: false, kind: 'secondary' },
        ],
      });
    dispatch(finishMilestone(milestone, askAboutTasks, markDone));
  };
}
