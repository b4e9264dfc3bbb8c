import {View, type DimensionValue} from 'react-native';

import {Text} from '../../components';
import {createStyles, radii, tones, useTheme} from '../../theme';
import {SEVERITY_TONES} from './FlagBadge';
import type {RangeBarLayout} from './rangeBarLayout';
import type {Severity} from './valueRules';

const MARKER_SIZE = 18;
const LABEL_WIDTH = 0.4;

const toPercent = (fraction: number): DimensionValue => `${fraction * 100}%`;

interface RangeBarProps {
  layout: RangeBarLayout;
  severity: Severity;
  hasLabels: boolean;
}

export function RangeBar({layout, severity, hasLabels}: RangeBarProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {bandStart, bandEnd, marker, labels} = layout;
  const backgroundColor = colors[tones[SEVERITY_TONES[severity]].foreground];
  return (
    <View aria-hidden testID="range-bar" style={hasLabels && styles.labelled}>
      <View style={styles.track}>
        <View
          style={[
            styles.band,
            {left: toPercent(bandStart), right: toPercent(1 - bandEnd)},
          ]}
        />
        {marker !== undefined && (
          <View
            style={[styles.marker, {left: toPercent(marker), backgroundColor}]}
          />
        )}
      </View>
      {hasLabels &&
        labels.map(({position, text}) => (
          <Text
            key={position}
            variant="caption"
            align="center"
            numberOfLines={1}
            style={[
              styles.label,
              {left: toPercent(position - LABEL_WIDTH / 2)},
            ]}>
            {text}
          </Text>
        ))}
    </View>
  );
}

const useStyles = createStyles(({colors, shadows}) => ({
  labelled: {paddingBottom: 16},
  track: {
    justifyContent: 'center',
    height: 8,
    marginVertical: 6,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  band: {
    position: 'absolute',
    height: '100%',
    borderRadius: radii.full,
    backgroundColor: colors.referenceRange,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: radii.full,
    boxShadow: shadows.card,
  },
  label: {position: 'absolute', top: 20, width: toPercent(LABEL_WIDTH)},
}));
