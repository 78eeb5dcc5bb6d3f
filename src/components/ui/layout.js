import { StyleSheet, View } from 'react-native';
import { SPACE } from './theme';

/** Styles to use as they are, or to spread into another. */
export const { FILL, SHRINK, ROW, CENTRED, INERT } = StyleSheet.create({
  FILL: { flex: 1 },
  SHRINK: { flexShrink: 1 },
  ROW: { flexDirection: 'row', alignItems: 'center' },
  CENTRED: { alignItems: 'center', justifyContent: 'center' },
  INERT: { pointerEvents: 'none' },
});

/** @typedef {import('react-native').ViewProps & { gap?: keyof typeof SPACE }} Props */

/** One below another. @param {Props} props */
export const Stack = ({ gap, style, ...props }) => (
  <View style={[gap && { gap: SPACE[gap] }, style]} {...props} />
);

/** Side by side. @param {Props & { wraps?: boolean, spreads?: boolean }} props */
export const Inline = ({ gap, wraps, spreads, style, ...props }) => (
  <View
    style={[ROW, gap && { columnGap: SPACE[gap] }, wraps && styles.wraps, spreads && styles.spreads, style]}
    {...props}
  />
);

/** What stays in view above a list or a form. @param {import('react').PropsWithChildren} props */
export const Pinned = ({ children }) => <View style={styles.pinned}>{children}</View>;

const styles = StyleSheet.create({
  wraps: { flexWrap: 'wrap' },
  spreads: { justifyContent: 'space-between' },
  pinned: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
