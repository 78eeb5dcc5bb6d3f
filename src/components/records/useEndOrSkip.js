import { useAsk } from '../ui/Dialog';

/** Returns a function to call before deleting a task. It resolves with nothing if the question was cancelled. */
export function useEndOrSkip() {
  const ask = useAsk();
  return async (/** @type {import('../../domain/types').Task} */ { title, status, recurrence }) =>
    recurrence && status === 'open'
      ? ask({
          title: 'Skip this one, or end it?',
          message: `“${title}” repeats. The times that you completed it stay in History either way.`,
          answers: [
            { label: 'Skip this one', value: 'skip' },
            { label: 'End the repeat', value: 'delete', kind: 'danger' },
          ],
        })
      : 'delete';
}
