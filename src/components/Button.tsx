import {
  Children,
  createContext,
  useContext,
  useRef,
  useState,
  type PropsWithChildren,
} from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {
  radii,
  sizes,
  spacing,
  useIsLargeText,
  useTheme,
  type ColorName,
} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Palette {
  foreground: ColorName;
  background?: ColorName;
}

const PALETTES = {
  primary: {foreground: 'onPrimary', background: 'primary'},
  secondary: {foreground: 'primaryText', background: 'primaryContainer'},
  text: {foreground: 'primaryText'},
  destructive: {foreground: 'onError', background: 'error'},
  destructiveText: {foreground: 'error'},
  onHeader: {foreground: 'header', background: 'onHeader'},
  onHeaderText: {foreground: 'onHeader'},
} satisfies Record<string, Palette>;

/** Whether a confirmation dialog waits for an answer. */
export const IsConfirmingContext = createContext(false);

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows progress and ignores taps. */
  onPress: () => unknown;
  variant?: keyof typeof PALETTES;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Removes the side padding, so that a text button lines up with the text around it. */
  isFlush?: boolean;
  loading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isFlush,
  loading = false,
  disabled = false,
  accessibilityLabel = label,
  maxFontSizeMultiplier,
  style,
}: ButtonProps) {
  const {colors} = useTheme();
  const {isPending, handlePress} = usePendingPress(onPress);
  const hasRoomForIcon = !useIsLargeText();
  const isBusy = loading || isPending;
  // Behind a dialog, a spinner would suggest that the action has already started.
  const isConfirming = useContext(IsConfirmingContext);
  const isSmall = size === 'small';
  const palette: Palette = PALETTES[variant];
  const {foreground, background}: Palette = disabled
    ? {foreground: 'textSecondary', background: palette.background && 'border'}
    : palette;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={handlePress}
      style={[
        styles.button,
        !isSmall && styles.regular,
        isFlush && styles.flush,
        background && {backgroundColor: colors[background]},
        style,
      ]}>
      {isBusy && !isConfirming ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon &&
        hasRoomForIcon && (
          <Icon name={icon} size={isSmall ? 18 : 20} color={foreground} />
        )
      )}
      <Text
        variant={isSmall ? 'label' : 'body'}
        weight="bold"
        color={foreground}
        align={isFlush ? 'left' : 'center'}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

function usePendingPress(onPress: () => unknown) {
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the render that disables the button.
  const isPendingRef = useRef(false);

  async function handlePress() {
    if (isPendingRef.current) {
      return;
    }
    const result = onPress();
    if (result instanceof Promise) {
      isPendingRef.current = true;
      setIsPending(true);
      await result.finally(() => {
        isPendingRef.current = false;
        setIsPending(false);
      });
    }
  }

  return {isPending, handlePress};
}

/** Places buttons side by side at equal widths, or in a column with large text. */
export function ButtonRow({children}: PropsWithChildren) {
  const isStacked = useIsLargeText();
  return (
    <View style={[styles.group, !isStacked && styles.row]}>
      {Children.map(
        children,
        child =>
          child && <View style={!isStacked && styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  regular: {minHeight: sizes.control},
  flush: {paddingHorizontal: 0},
  label: {flexShrink: 1},
  group: {gap: spacing.sm},
  row: {flexDirection: 'row', gap: spacing.md},
  cell: {flex: 1},
});
