import { exportWorkspace } from '../../redux/exportWorkspace';
import { useAppDispatch } from '../../redux/hooks';
import { Button } from '../ui/Button';
import { useAsk } from '../ui/Dialog';
import { ErrorText } from '../ui/Text';
import { useRequest } from '../ui/useRequest';

const ONLY_A_PART = {
  title: 'Export only a part?',
  message: 'Part of your workspace has not reached this device yet. The file will be marked as partial.',
  answers: [{ label: 'Export this part', value: true }],
};

export function ExportButton() {
  const dispatch = useAppDispatch();
  const ask = useAsk();
  const { run, isBusy, error } = useRequest();
  return (
    <>
      <Button
        label="Export workspace"
        kind="secondary"
        isBusy={isBusy}
        onPress={() => run(() => dispatch(exportWorkspace(() => ask(ONLY_A_PART))))}
      />
      <ErrorText>{error && 'Export failed, try again'}</ErrorText>
    </>
  );
}
