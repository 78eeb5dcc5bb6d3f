import { capitalised, describeRule } from '../../components/records/labels';
import { Chip } from '../../components/ui/Chip';
import { fullDay, relativeDay, shortDay } from '../../components/ui/format';
import { addDays } from '../../domain/days';
import { useAppSelector } from '../../redux/hooks';
import { selectRecord } from '../../redux/selectors/records';

/** @import { Part } from './useReading' */

const ICONS = /** @type {const} */ ({
  when: 'calendar',
  goal: 'goal',
  milestone: 'milestone',
  priority: undefined,
});

/** @type {(state: import('../../redux/store').State, part: Part) => string} */
export function describePart(
  state,
  { kind, fields: { dueDate, recurrence, priority, goalId, milestoneId } },
) {
  const { today } = state.status;
  if (kind === 'goal' || kind === 'milestone')
    return selectRecord(state, kind, goalId ?? milestoneId)?.title ?? '';
  if (!dueDate) return capitalised(priority ?? 'medium');
  if (recurrence) return `${describeRule(recurrence)}, from ${shortDay(dueDate, today)}`;
  return dueDate <= addDays(today, 1) ? relativeDay(dueDate, today, fullDay) : fullDay(dueDate, today);
}

/** @param {{ part: Part, onRemoved: () => void }} props */
export function PartChip({ part, onRemoved }) {
  const label = useAppSelector((state) => describePart(state, part));
  const icon = part.fields.recurrence ? 'repeat' : ICONS[part.kind];
  function remove() {
    part.remove();
    onRemoved();
  }
  return (
    <Chip
      role="button"
      isOn
      label={label}
      name={`Remove ${label}`}
      icon={icon}
      endIcon="close"
      onPress={remove}
    />
  );
}
