import {createStyles, radii, type ColorName} from '../theme';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Draws a tinted square behind the icon. */
  filled?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  filled,
  disabled,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        filled && styles.filled,
        disabled && styles.disabled,
      ]}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => ({
  button: {alignItems: 'center', justifyContent: 'center'},
  filled: {
    borderRadius: radii.control,
    backgroundColor: colors.primaryContainer,
  },
  disabled: {opacity: 0.4},
}));
