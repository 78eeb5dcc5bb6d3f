import { StyleSheet } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { SPACE } from '../../components/ui/theme';
import { Touchable } from '../../components/ui/Touchable';

/** @param {{ icon: import('../../components/ui/Icon').IconName, label: string, hint?: string, onPress: () => void }} props */
export const Option = ({ icon, label, hint, onPress }) => (
  <Touchable aria-label={label} accessibilityHint={hint} onPress={onPress} style={styles.option}>
    <Icon name={icon} />
    <Text style={styles.label}>{label}</Text>
    <Text type="detail">{hint}</Text>
  </Touchable>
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
