import { StyleSheet } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { SPACE } from '../../components/ui/theme';
import { ButtonOver } from '../../components/ui/Touchable';

/** @param {{ icon: import('../../components/ui/Icon').IconName, label: string, hint?: string, onPress: () => void }} props */
export const Option = ({ icon, label, hint, onPress }) => (
  <ButtonOver name={label} onPress={onPress} style={styles.option}>
    <Icon name={icon} />
    <Text aria-hidden style={styles.label}>
      {label}
    </Text>
    <Text type="detail">{hint}</Text>
  </ButtonOver>
);

const styles = StyleSheet.create({
  option: {
    minHeight: 50,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 14,
  },
  label: { flexGrow: 1 },
});
