import { StyleSheet, View } from 'react-native';
import { COLUMN_WIDTH } from '../components/ui/theme';

/**
 * Keeps a screen to a readable width, in the middle of a wide window.
 * @param {import('react').PropsWithChildren} props
 */
export const Column = ({ children }) => <View style={styles.column}>{children}</View>;

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
});
