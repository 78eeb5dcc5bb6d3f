import { useShortcuts } from '../components/shell/useShortcuts';
import { useAppDispatch } from '../redux/hooks';
import { sheetChanged } from '../redux/statusSlice';
import { useAppNavigation } from './routes';

/** Screens above the tabs that hold no unsaved work. The tabs have these keys from `TabScreen`. */
const WITH_KEYS = ['GoalDetail', 'Review', 'Search', 'Notices', 'Settings'];

/**
 * `n` adds a task, to the goal if one is in view, and `/` searches.
 * @param {{ route: { name: string, params?: { id?: string } } }} props
 */
export function Keys({ route: { name, params } }) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const quickAdd = name === 'GoalDetail' ? { goalId: params?.id } : {};
  const actions = { n: () => dispatch(sheetChanged({ quickAdd })), '/': () => navigation.navigate('Search') };
  useShortcuts(WITH_KEYS.includes(name) ? actions : {});
  return null;
}
