import {useEffect, useRef, useState, type ComponentRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';

import type {AvailabilityDay} from '../../../api/types.generated';
import {Text, Touchable} from '../../../components';
import {createStyles, radii, spacing} from '../../../theme';
import {capitalize} from '../../../utils/text';
import {useDateFormat} from '../../../utils/useDateFormat';
import {listFreeSlots} from '../rules/availability';

const TILE_WIDTH = 61;

interface DayStripProps {
  /** The first day is today at the branch. */
  days: AvailabilityDay[];
  selectedDate: string;
  onSelect: (date: string) => void;
}

export function DayStrip({days, selectedDate, onSelect}: DayStripProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatDate} = useDateFormat();
  const {fontScale} = useWindowDimensions();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [hasLayout, setHasLayout] = useState(false);
  const width = TILE_WIDTH * Math.max(fontScale, 1);
  const selectedIndex = days.findIndex(({date}) => date === selectedDate);

  // The calendar can choose a day that is off the screen.
  useEffect(() => {
    if (hasLayout) {
      const x = Math.max(selectedIndex - 1, 0) * (width + spacing.sm);
      scrollRef.current?.scrollTo({x});
    }
  }, [hasLayout, selectedIndex, width]);

  function describeAvailability(day: AvailabilityDay) {
    const count = listFreeSlots(day).length;
    if (count > 0) {
      return t('appointments.slot.freeCount', {count});
    }
    return day.slots.length > 0
      ? t('appointments.slot.full')
      : t('appointments.slot.closed');
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => setHasLayout(true)}
      style={styles.scroll}>
      <View
        role="radiogroup"
        aria-label={t('appointments.slot.days')}
        style={styles.row}>
        {days.map((day, index) => {
          const isSelected = index === selectedIndex;
          const isFree = listFreeSlots(day).length > 0;
          const availability = describeAvailability(day);
          const getColor = (freeColor: 'text' | 'primaryText') =>
            isSelected ? 'onPrimary' : isFree ? freeColor : 'textSecondary';
          return (
            <Touchable
              key={day.date}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${formatDate(
                day.date,
                'weekdayDayMonth',
              )}, ${availability}`}
              onPress={() => onSelect(day.date)}
              style={[
                styles.tile,
                {width},
                !isFree && styles.unavailable,
                isSelected && styles.selected,
              ]}>
              <Text variant="caption" color={getColor('text')}>
                {index === 0
                  ? capitalize(t('common.today'))
                  : formatDate(day.date, 'weekday')}
              </Text>
              <Text variant="heading" color={getColor('text')}>
                {formatDate(day.date, 'day')}
              </Text>
              <Text variant="caption" color={getColor('primaryText')}>
                {availability}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({colors}) => ({
  scroll: {
    flexGrow: 0,
    flexShrink: 0,
    marginTop: -spacing.sm,
    marginHorizontal: -spacing.lg,
  },
  row: {flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg},
  tile: {
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  unavailable: {backgroundColor: colors.background},
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
}));
