import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {
  AvailabilityDay,
  Branch,
  Study,
} from '../../../api/types.generated';
import {
  Badge,
  Column,
  IconButton,
  Notice,
  SectionTitle,
  Text,
} from '../../../components';
import {useServices} from '../../../context/ServicesContext';
import {capitalize} from '../../../utils/text';
import {useDateFormat} from '../../../utils/useDateFormat';
import {mergePreparation} from '../../studies/preparation';
import {
  findDefaultDay,
  findNextFreeDay,
  listFreeSlots,
  splitAtNoon,
} from '../rules/availability';
import type {SlotChoice} from '../rules/bookingFlow';
import {isInAnotherZone} from '../useAppointmentText';
import {DayStrip} from './DayStrip';
import {SlotGrid} from './SlotGrid';

interface SlotPickerProps {
  days: AvailabilityDay[];
  branch: Branch;
  studies: Study[];
  choice: SlotChoice;
  onChange: (choice: SlotChoice) => void;
}

export function SlotPicker({
  days,
  branch,
  studies,
  choice,
  onChange,
}: SlotPickerProps) {
  const {t} = useTranslation();
  const {DatePicker} = useServices();
  const {formatDate} = useDateFormat();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const day =
    days.find(({date}) => date === choice.date) ??
    findDefaultDay(days, studies, branch.timeZone, Date.now());
  const freeSlots = listFreeSlots(day);
  const needsFast = mergePreparation(studies).fastingHours > 0;
  const selectDate = (date: string) => onChange({date, slotStart: undefined});

  return (
    <>
      <SectionTitle
        title={capitalize(formatDate(day.date, 'longMonth'))}
        trailing={
          <IconButton
            icon="calendar-outline"
            label={t('appointments.slot.calendar')}
            onPress={() => setIsCalendarOpen(true)}
          />
        }
      />
      <DayStrip days={days} selectedDate={day.date} onSelect={selectDate} />
      {freeSlots.length === 0 ? (
        <UnavailableDayNotice days={days} day={day} onSelect={selectDate} />
      ) : (
        <>
          {isInAnotherZone(freeSlots[0].start, branch) && (
            <Text variant="secondary">
              {t('appointments.slot.localTime', {city: branch.city})}
            </Text>
          )}
          {splitAtNoon(day.slots, branch.timeZone).map(({period, slots}) => (
            <Column key={period} gap="md">
              <SectionTitle
                title={t(`appointments.slot.${period}`)}
                trailing={
                  needsFast &&
                  period === 'morning' && (
                    <Badge
                      tone="success"
                      label={t('appointments.slot.idealForFasting')}
                    />
                  )
                }
              />
              <SlotGrid
                label={t(`appointments.slot.${period}`)}
                slots={slots}
                timeZone={branch.timeZone}
                selectedStart={choice.slotStart}
                onSelect={slotStart => onChange({date: day.date, slotStart})}
              />
            </Column>
          ))}
        </>
      )}
      {isCalendarOpen && (
        <DatePicker
          title={t('appointments.slot.days')}
          value={day.date}
          minimumDate={days[0].date}
          maximumDate={days[days.length - 1].date}
          onCancel={() => setIsCalendarOpen(false)}
          onConfirm={date => {
            setIsCalendarOpen(false);
            selectDate(date);
          }}
        />
      )}
    </>
  );
}

interface UnavailableDayNoticeProps {
  days: AvailabilityDay[];
  day: AvailabilityDay;
  onSelect: (date: string) => void;
}

function UnavailableDayNotice({
  days,
  day,
  onSelect,
}: UnavailableDayNoticeProps) {
  const {t} = useTranslation();
  const {formatDate} = useDateFormat();
  const freeDay = findNextFreeDay(days, day.date);
  return (
    <Notice
      icon="calendar-clear-outline"
      title={
        day.slots.length === 0
          ? t('appointments.slot.closedTitle')
          : t('appointments.slot.fullTitle')
      }
      message={freeDay ? undefined : t('appointments.slot.noFreeDay')}
      action={
        freeDay && {
          label: t('appointments.slot.nextFreeDay', {
            date: formatDate(freeDay.date, 'weekdayDayMonth'),
          }),
          onPress: () => onSelect(freeDay.date),
        }
      }
    />
  );
}
