import { useAppSelector } from '../redux/hooks';
import { Loading } from '../screens/Opening';

/** They need nothing from the past, which is read a moment after the rest. */
const OPEN_AT_ONCE = ['Tabs', 'Dashboard', 'Tasks'];

/**
 * Holds a screen back until all that it shows can be right.
 * @param {{ route: { name: string }, children: import('react').ReactElement }} props
 */
export function WhenLoaded({ route, children }) {
  const canOpen = useAppSelector(
    (state) => OPEN_AT_ONCE.includes(route.name) || state.status.storage === 'ready',
  );
  return canOpen ? children : <Loading />;
}
