import {View} from 'react-native';

import {createStyles, radii, spacing} from '../theme';
import type {Option} from './Chip';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches between views of one screen. Each segment has the `tab` role. */
export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}>
            <Text
              variant="label"
              weight={isSelected ? 'bold' : 'medium'}
              align="center"
              maxFontSizeMultiplier={1.5}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.control,
    backgroundColor: colors.border,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    // The border insets the highlight while the target keeps its full height.
    borderWidth: 3,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  selected: {backgroundColor: colors.selectedSegment},
}));
