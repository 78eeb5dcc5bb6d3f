import { useEffect } from 'react';
import { update } from '../../redux/edits/write';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectGoal } from '../../redux/selectors/records';
import { goalFinished } from '../../redux/statusSlice';
import { useAsk } from '../ui/Dialog';

/** Asks once the last step of a goal has been ticked, on whichever screen that happened. */
export function GoalCompletePrompt() {
  const dispatch = useAppDispatch();
  const ask = useAsk();
  const goal = useAppSelector((state) => selectGoal(state, state.status.finishedGoalId));
  useEffect(() => {
    if (!goal) return;
    dispatch(goalFinished(null));
    ask({
      title: 'Mark goal complete?',
      message: `Every step of “${goal.title}” is done.`,
      answers: [{ label: 'Mark complete', value: true }],
      cancel: 'Not yet',
    }).then((isComplete) => isComplete && dispatch(update('goal', goal.id, { status: 'completed' })));
  }, [ask, dispatch, goal]);
  return null;
}
