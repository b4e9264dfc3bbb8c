import {useTranslation} from 'react-i18next';

import type {Branch, Study} from '../../../api/types.generated';
import {useNow} from '../../../utils/useNow';
import {getFastingStart, isChangeable} from '../rules/timing';
import {useAppointmentText} from '../useAppointmentText';
import {FooterHint} from './FooterHint';

interface SlotHintsProps {
  slotStart: string;
  branch: Branch;
  studies: Study[];
  fastingSubject: string;
}

/** When the chosen slot's fast starts, and whether the slot is too close to change. */
export function SlotHints({
  slotStart,
  branch,
  studies,
  fastingSubject,
}: SlotHintsProps) {
  const {t} = useTranslation();
  const now = useNow();
  const {formatMoment} = useAppointmentText();
  const fastingStart = getFastingStart(slotStart, studies);
  const isFastLate = fastingStart !== undefined && fastingStart < now;
  return (
    <>
      {fastingStart !== undefined && (
        <FooterHint
          icon="time-outline"
          iconColor="warning"
          isWarning={isFastLate}
          text={t(
            isFastLate
              ? 'appointments.fasting.shouldHaveStarted'
              : 'appointments.fasting.wouldStart',
            {
              subject: fastingSubject,
              moment: formatMoment(fastingStart, branch),
            },
          )}
        />
      )}
      {!isChangeable(slotStart, now) && (
        <FooterHint
          icon="time-outline"
          isWarning
          text={t('appointments.deadline.warning')}
        />
      )}
    </>
  );
}
