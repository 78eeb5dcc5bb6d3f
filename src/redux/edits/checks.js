// What a write must satisfy, whoever makes it.
import { DESCRIPTORS } from '../../domain/entities';
import { LIMITS } from '../../domain/limits';
import { brokenLink } from '../../domain/links';
import { fieldErrors } from '../../domain/schemas';
import { selectGoals, selectMilestones } from '../selectors/goals';

/** @import { Entity, FieldErrors, Values } from '../../domain/types' */

/**
 * Returns a function that checks each record of a batch in turn.
 * @param {import('./batch').Batch} batch
 * @param {boolean} isReturning to what was there before, even if that was past a limit
 */
export function createChecker({ state, find }, isReturning) {
  let activeGoals = selectGoals(state, 'active').length;
  /** @type {Map<string, number>} By goal. */
  const milestones = new Map();

  /**
   * Two devices together can pass these limits, so they are no part of the schemas, and refuse only
   * the write that would take a record past them.
   * @type {Partial<Record<Entity, (record: Values, before?: Values) => FieldErrors | false>>}
   */
  const limits = {
    goal: ({ status }, before) =>
      status === 'active' &&
      before?.status !== 'active' &&
      ++activeGoals > LIMITS.activeGoals && {
        status: `You can have ${LIMITS.activeGoals} active goals. Pause, complete or archive one first.`,
      },
    milestone({ goalId }, before) {
      if (before?.goalId === goalId) return false;
      const count = (milestones.get(goalId) ?? selectMilestones(state, goalId).length) + 1;
      milestones.set(goalId, count);
      return (
        count > LIMITS.milestonesPerGoal && {
          title: `A goal can have ${LIMITS.milestonesPerGoal} milestones. Delete one first.`,
        }
      );
    },
    checkIn: ({ date }, before) =>
      date !== before?.date && date > state.status.today && { date: 'Choose today or an earlier day.' },
  };

  /** @type {(entity: Entity, record: Values, before?: Values) => FieldErrors | null} */
  return function errorsIn(entity, record, before) {
    const link = brokenLink(entity, record, find);
    if (link) {
      return {
        [link.field]: find(link.to, record[link.field])
          ? `Its ${link.to} was deleted.`
          : `Choose a ${link.to}.`,
      };
    }
    return (
      fieldErrors(DESCRIPTORS[entity].schema, record) ??
      ((!isReturning && limits[entity]?.(record, before)) || null)
    );
  };
}
