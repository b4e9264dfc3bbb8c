import {useRef, type ComponentRef} from 'react';
import {
  ScrollView,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';

import {createStyles, radii, spacing} from '../theme';
import {InlineIcon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

/** The widest that a chip of a row gets, as a fraction of the window, so that the next one shows. */
const MAX_CHIP_WIDTH_RATIO = 0.7;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface ChipProps extends Pick<TouchableProps, 'onPress' | 'aria-label'> {
  label: string;
  /** With a value, the chip is a radio button; without, a plain button. */
  selected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  selected,
  icon,
  trailingIcon,
  ...props
}: ChipProps) {
  const styles = useStyles();
  const color = selected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      aria-label={label}
      {...props}
      style={styles.target}>
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <InlineIcon name={icon} size={16} color={color} />}
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </Text>
        {trailingIcon && (
          <InlineIcon name={trailingIcon} size={14} color={color} />
        )}
      </View>
    </Touchable>
  );
}

interface ChipRowProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice among chips. It scrolls to the edges of a padded screen. */
export function ChipRow<Value>({
  label,
  options,
  value,
  onChange,
}: ChipRowProps<Value>) {
  const styles = useStyles();
  const {width} = useWindowDimensions();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);

  function revealChip({nativeEvent: {layout}}: LayoutChangeEvent) {
    if (layout.x + layout.width > width) {
      const x = layout.x - (width - layout.width) / 2;
      scrollRef.current?.scrollTo({x, animated: false});
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {options.map(option => (
          <View
            key={String(option.value)}
            onLayout={event => option.value === value && revealChip(event)}
            style={{maxWidth: width * MAX_CHIP_WIDTH_RATIO}}>
            <Chip
              label={option.label}
              selected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({colors}) => ({
  target: {flexShrink: 1, maxWidth: '100%', justifyContent: 'center'},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 40,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
  label: {flexShrink: 1},
  scroll: {flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg},
  row: {flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg},
}));
