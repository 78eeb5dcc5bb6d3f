import { useAppSelector } from '../../redux/hooks';
import { selectAllGoals } from '../../redux/selectors/goals';
import { Select } from '../ui/Select';

/**
 * @param {object} props
 * @param {string | null | undefined} props.value
 * @param {(goalId: string | null) => void} props.onChange
 * @param {string} [props.none] the label for choosing no goal, where that is allowed
 * @param {{ value: string, label: string }} [props.extra] an option to follow that one
 * @param {string} [props.label]
 * @param {string} [props.error]
 * @param {boolean} [props.isChip]
 */
export function GoalSelect({ none, extra, value = null, ...props }) {
  const goals = useAppSelector(selectAllGoals).map(({ id, title, status }) => ({
    value: id,
    label: status === 'active' ? title : `${title} (${status})`,
  }));
  return (
    <Select
      label="Goal"
      value={value}
      options={[none && { value: null, label: none }, extra, ...goals].flatMap((option) => option || [])}
      {...props}
    />
  );
}
