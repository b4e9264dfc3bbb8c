import {useTranslation} from 'react-i18next';

import type {Appointment} from '../../api/types.generated';
import {Notice} from '../../components';
import {useNow} from '../../utils/useNow';
import {getFastingStart} from './rules/timing';
import {useAppointmentText} from './useAppointmentText';

/** The clock time at which a booked appointment's fast starts. Nothing without a fast. */
export function FastingNotice({appointment}: {appointment: Appointment}) {
  const {t} = useTranslation();
  const now = useNow();
  const {formatMoment, getFastingSubject} = useAppointmentText();
  const {slotStart, studies, branch, forPersonId, personName} = appointment;
  const fastingStart = getFastingStart(slotStart, studies);
  if (fastingStart === undefined) {
    return null;
  }
  const phase = fastingStart > now ? 'starts' : 'started';
  return (
    <Notice
      tone="warning"
      icon="time-outline"
      title={t(`appointments.fasting.${phase}`, {
        subject: getFastingSubject(forPersonId, personName),
        moment: formatMoment(fastingStart, branch),
      })}
      message={t(`appointments.fasting.${phase}Detail`)}
    />
  );
}
