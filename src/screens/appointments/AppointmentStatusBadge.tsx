import {useTranslation} from 'react-i18next';

import type {Appointment} from '../../api/types.generated';
import {Badge} from '../../components';

const TONES = {
  paid: 'success',
  booked: 'primary',
  attended: 'primary',
  cancelled: 'neutral',
  no_show: 'warning',
} as const;

export function AppointmentStatusBadge({
  appointment,
}: {
  appointment: Appointment;
}) {
  const {t} = useTranslation();
  const {status, isPaid} = appointment;
  const kind = status === 'booked' && isPaid ? 'paid' : status;
  return <Badge tone={TONES[kind]} label={t(`appointments.status.${kind}`)} />;
}
