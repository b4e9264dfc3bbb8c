import {createStyles, radii, sizes, spacing, useIsLargeText} from '../theme';
import {Button} from './Button';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

const COMPACT_DIAMETER = sizes.control + spacing.sm;

interface FloatingButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** A tab's main action. The list below it needs `hasFloatingButton`. */
export function FloatingButton({icon, label, onPress}: FloatingButtonProps) {
  const styles = useStyles();
  // With large text, the label would cover the list's whole width.
  return useIsLargeText() ? (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, styles.compact]}>
      <Icon name={icon} size={36} color="onPrimary" />
    </Touchable>
  ) : (
    <Button
      icon={icon}
      label={label}
      onPress={onPress}
      style={[styles.button, styles.extended]}
    />
  );
}

const useStyles = createStyles(({colors, shadows}) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    borderRadius: radii.full,
    boxShadow: shadows.floating,
  },
  extended: {maxWidth: '90%', paddingHorizontal: 20},
  compact: {
    alignItems: 'center',
    justifyContent: 'center',
    width: COMPACT_DIAMETER,
    height: COMPACT_DIAMETER,
    backgroundColor: colors.primary,
  },
}));
