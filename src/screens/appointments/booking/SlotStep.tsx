import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useGetAvailabilityQuery} from '../../../api/appointments';
import type {Branch, Study} from '../../../api/types.generated';
import {
  Button,
  Card,
  Notice,
  OfflineBanner,
  QueryContent,
  Screen,
} from '../../../components';
import {useIsOnline} from '../../../store/hooks';
import {useIsLargeText} from '../../../theme';
import {toCalendarDate} from '../../../utils/dates';
import {useDateFormat} from '../../../utils/useDateFormat';
import {useNow} from '../../../utils/useNow';
import {applySlotLimits, type SlotLimits} from '../rules/availability';
import type {SlotChoice} from '../rules/bookingFlow';
import {ChoiceRow} from './ChoiceRow';
import {FooterError} from './FooterError';
import {SlotHints} from './SlotHints';
import {SlotPicker} from './SlotPicker';
import {SlotSkeleton} from './SlotSkeleton';

interface SlotStepProps {
  header: ReactNode;
  branch: Branch;
  studies: Study[];
  /** The studies and the person. */
  summary: string;
  fastingSubject: string;
  limits: SlotLimits;
  choice: SlotChoice;
  errorMessage?: string;
  submitLabel: string;
  onChange: (choice: SlotChoice) => void;
  onChangeBranch: () => void;
  onSubmit: (slotStart: string) => unknown;
}

export function SlotStep({
  header,
  branch,
  studies,
  summary,
  fastingSubject,
  limits,
  choice,
  errorMessage,
  submitLabel,
  onChange,
  onChangeBranch,
  onSubmit,
}: SlotStepProps) {
  const {t} = useTranslation();
  const {formatDate} = useDateFormat();
  const now = useNow();
  const isOnline = useIsOnline();
  const query = useGetAvailabilityQuery(
    {branchId: branch.id},
    {refetchOnMountOrArgChange: true},
  );
  const days =
    query.currentData && applySlotLimits(query.currentData.days, limits, now);
  // A refresh can take the chosen slot away.
  const slotStart = days
    ?.flatMap(day => day.slots)
    .find(slot => slot.isFree && slot.start === choice.slotStart)?.start;
  const expiryDate =
    limits.latestStart && toCalendarDate(limits.latestStart, branch.timeZone);
  // With large text, the card follows the slots, which it would push off the screen.
  const isLargeText = useIsLargeText();
  const branchCard = (
    <Card>
      <ChoiceRow
        icon="location-outline"
        title={branch.name}
        detail={summary}
        changeLabel={t('appointments.slot.changeBranch')}
        onChange={onChangeBranch}
      />
    </Card>
  );

  return (
    <Screen
      header={header}
      onRefresh={query.refetch}
      footer={
        <>
          {errorMessage && <FooterError message={errorMessage} />}
          {slotStart && (
            <SlotHints
              slotStart={slotStart}
              branch={branch}
              studies={studies}
              fastingSubject={fastingSubject}
            />
          )}
          <Button
            label={submitLabel}
            disabled={!slotStart || !isOnline}
            onPress={() => slotStart && onSubmit(slotStart)}
          />
        </>
      }>
      {!isLargeText && branchCard}
      <QueryContent query={{...query, data: days}} skeleton={<SlotSkeleton />}>
        {loadedDays => (
          <>
            <OfflineBanner message={t('appointments.booking.offline')} />
            {expiryDate && loadedDays.some(day => day.date === expiryDate) && (
              <Notice
                message={t('appointments.slot.purchaseExpires', {
                  date: formatDate(expiryDate, 'longDayMonth'),
                })}
              />
            )}
            <SlotPicker
              days={loadedDays}
              branch={branch}
              studies={studies}
              choice={{date: choice.date, slotStart}}
              onChange={onChange}
            />
          </>
        )}
      </QueryContent>
      {isLargeText && branchCard}
    </Screen>
  );
}
