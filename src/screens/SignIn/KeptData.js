import { View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { useConfirm } from '../../components/ui/Dialog';
import { Text } from '../../components/ui/Text';
import { RADIUS, SPACE, themed } from '../../components/ui/theme';
import { wipeDevice } from '../../redux/account';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';

/** Shown when a sign-in ended by itself and left its workspace on the device. */
export function KeptData() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const owner = useAppSelector((state) => state.workspace.owner);
  if (!owner) return null;

  async function remove() {
    const message = 'Anything that has not synced will be lost.';
    if (await confirm({ title: 'Remove this device’s data?', message, action: 'Remove' }))
      dispatch(wipeDevice());
  }

  return (
    <View style={styles.card}>
      <Text type="detail" color="text">
        You were signed out. The workspace of {owner.email} is still on this device, and syncs when you sign
        in again.
      </Text>
      <Button label="Remove it from this device" kind="link" onPress={remove} />
    </View>
  );
}

const useStyles = themed((colors) => ({
  card: {
    padding: SPACE.lg,
    paddingBottom: SPACE.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.accentSoft,
  },
}));
