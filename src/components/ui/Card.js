import { View } from 'react-native';
import { RADIUS, SPACE, themed } from './theme';

/** @param {import('react-native').ViewProps} props */
export const Card = ({ style, ...props }) => <View style={[useStyles().card, style]} {...props} />;

const useStyles = themed((colors) => ({
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
