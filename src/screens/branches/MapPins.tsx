import {View} from 'react-native';

import {Icon, Text} from '../../components';
import {MARKER_SIZE} from '../../services/branchMap';
import {createStyles, radii} from '../../theme';

interface BranchPinProps {
  /** Above 1, the pin shows the number of branches that it stands for. */
  count: number;
  isSelected: boolean;
}

export function BranchPin({count, isSelected}: BranchPinProps) {
  const styles = useStyles();
  const color = isSelected ? 'surface' : 'onPrimary';
  return (
    <View style={styles.box}>
      <View style={[styles.drop, isSelected && styles.selectedDrop]} />
      {count > 1 ? (
        <Text
          variant="label"
          weight="bold"
          color={color}
          maxFontSizeMultiplier={1}>
          {count}
        </Text>
      ) : (
        <Icon name="flask" size={isSelected ? 18 : 15} color={color} />
      )}
    </View>
  );
}

export function PositionDot() {
  const styles = useStyles();
  return (
    <View style={[styles.box, styles.halo]}>
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = createStyles(({colors, shadows}) => ({
  box: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // A square with one sharp corner, turned so that the corner points down.
  drop: {
    position: 'absolute',
    width: 32,
    height: 32,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: 16,
    borderBottomRightRadius: 3,
    backgroundColor: colors.primary,
    boxShadow: shadows.card,
    transform: [{rotate: '45deg'}],
  },
  selectedDrop: {
    backgroundColor: colors.text,
    transform: [{rotate: '45deg'}, {scale: 1.18}],
  },
  halo: {borderRadius: radii.full, backgroundColor: colors.headerAccent},
  dot: {
    width: 16,
    height: 16,
    borderWidth: 3,
    borderColor: colors.white,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
}));
