import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import type {Slot} from '../../../api/types.generated';
import {Text, Touchable} from '../../../components';
import {createStyles, radii, spacing} from '../../../theme';
import {useDateFormat} from '../../../utils/useDateFormat';

/** The width that "12:45 PM" needs at the default text size, with its margins. */
const MIN_CELL_WIDTH = 84;

interface SlotGridProps {
  label: string;
  slots: Slot[];
  timeZone: string;
  selectedStart?: string;
  onSelect: (slotStart: string) => void;
}

export function SlotGrid({
  label,
  slots,
  timeZone,
  selectedStart,
  onSelect,
}: SlotGridProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatDate} = useDateFormat();
  const {width, fontScale} = useWindowDimensions();
  const fittingCount = Math.floor(
    (width - spacing.xl) / (MIN_CELL_WIDTH * fontScale),
  );
  const columnCount = Math.min(Math.max(fittingCount, 2), 4);

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {slots.map(({start, isFree}) => {
        const time = formatDate(start, 'time', timeZone);
        const isSelected = start === selectedStart;
        const freeColor = isSelected ? 'onPrimary' : 'primaryText';
        return (
          <View
            key={start}
            style={[styles.cell, {width: `${100 / columnCount}%`}]}>
            <Touchable
              role="radio"
              aria-checked={isSelected}
              aria-label={isFree ? time : t('appointments.slot.taken', {time})}
              disabled={!isFree}
              onPress={() => onSelect(start)}
              style={[
                styles.slot,
                isSelected && styles.selected,
                !isFree && styles.taken,
              ]}>
              <Text
                weight={isFree ? 'semibold' : 'regular'}
                color={isFree ? freeColor : 'textSecondary'}
                align="center"
                style={!isFree && styles.takenLabel}>
                {time}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs},
  cell: {padding: spacing.xs},
  slot: {
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.primary,
    borderRadius: radii.slot,
    backgroundColor: colors.surface,
  },
  selected: {backgroundColor: colors.primary},
  taken: {borderColor: colors.border, backgroundColor: colors.border},
  takenLabel: {textDecorationLine: 'line-through'},
}));
