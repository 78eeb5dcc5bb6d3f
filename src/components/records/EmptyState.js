import { useAppSelector } from '../../redux/hooks';
import { Message } from '../ui/Message';

/**
 * A list is not known to be empty until the first sync has finished.
 * @param {import('../ui/Message').Props} props
 */
export function EmptyState(props) {
  if (useAppSelector((state) => state.workspace.hasSynced)) return <Message {...props} />;
  return <Message icon="sync" title="Fetching your workspace" text="It will appear here as it arrives." />;
}
