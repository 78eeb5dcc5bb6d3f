import { View } from 'react-native';
import { describeAtRisk } from '../../components/records/atRisk';
import { ExportButton } from '../../components/shell/ExportButton';
import { Button } from '../../components/ui/Button';
import { useConfirm } from '../../components/ui/Dialog';
import { Text } from '../../components/ui/Text';
import { RADIUS, SPACE, themed } from '../../components/ui/theme';
import { wipeDevice } from '../../redux/account/leave';
import { useAppDispatch, useAppSelector, useAppStore } from '../../redux/hooks';

export const ONLY_COPY = 'If its account is gone, this may be the only copy. Export first to keep one.';

/** Shown when a sign-in ended and left its workspace on the device. */
export function KeptData() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const confirm = useConfirm();
  const owner = useAppSelector((state) => state.workspace.owner);
  if (!owner) return null;

  async function remove() {
    const message = describeAtRisk(store.getState()) || ONLY_COPY;
    if (await confirm({ title: 'Remove this device’s data?', message, action: 'Remove' }))
      dispatch(wipeDevice());
  }

  return (
    <View style={styles.card}>
      <Text type="detail" color="text">
        You were signed out. The workspace of {owner.email} is still on this device.
      </Text>
      <ExportButton />
      <Button label="Remove it from this device" kind="link" onPress={remove} />
    </View>
  );
}

const useStyles = themed((colors) => ({
  card: {
    gap: SPACE.sm,
    padding: SPACE.lg,
    paddingBottom: SPACE.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.accentSoft,
  },
}));
