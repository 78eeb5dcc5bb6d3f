import { useRoute } from '@react-navigation/native';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch } from '../../redux/hooks';
import { sheetChanged } from '../../redux/statusSlice';
import { useShortcuts } from './useShortcuts';

/** Their add button starts a task that suits what they show. */
const ADDING_TASKS = ['Dashboard', 'Tasks'];
/** Screens that hold no unsaved work. */
const WITH_KEYS = [
  ...ADDING_TASKS,
  'Goals',
  'History',
  'GoalDetail',
  'Review',
  'Search',
  'Notices',
  'Settings',
];

/**
 * `n` adds a task, to the goal if one is in view, and `/` searches.
 * @param {(() => void) | undefined} onAdd what the screen's add button does
 */
export function useWorkspaceKeys(onAdd) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { name, params } = /** @type {{ name: string, params?: { id?: string } }} */ (useRoute());
  const quickAdd = name === 'GoalDetail' ? { goalId: params?.id } : {};
  const n = ADDING_TASKS.includes(name) ? onAdd : () => dispatch(sheetChanged({ quickAdd }));
  useShortcuts(WITH_KEYS.includes(name) ? { n, '/': () => navigation.navigate('Search') } : {});
}
