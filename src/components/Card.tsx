import {View, type ViewProps} from 'react-native';

import {createStyles, radii, spacing} from '../theme';
import {Touchable} from './Touchable';

interface CardProps extends ViewProps {
  /** Makes the whole card one button, so it must contain no other control. */
  onPress?: () => void;
}

/** A padded surface whose children are 12 points apart. */
export function Card({onPress, style, ...props}: CardProps) {
  const styles = useStyles();
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={[styles.card, style]} />
  ) : (
    <View {...props} style={[styles.card, style]} />
  );
}

const useStyles = createStyles(({colors, shadows}) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
