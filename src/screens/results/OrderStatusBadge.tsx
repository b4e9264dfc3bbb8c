import {useTranslation} from 'react-i18next';

import {Badge} from '../../components';
import type {Tone} from '../../theme';
import type {OrderStatus} from './studyStatus';

// No status is green, which a patient would read as a normal result.
const TONES: Record<OrderStatus['kind'], Tone> = {
  registered: 'primary',
  sample_taken: 'primary',
  in_process: 'primary',
  partly_ready: 'solid',
  validated: 'solid',
  delivered: 'solid',
  corrected: 'solid',
  sample_rejected: 'warning',
  withdrawn: 'warning',
  cancelled: 'neutral',
};

export function useStatusLabel(status: OrderStatus): string {
  const {t} = useTranslation();
  return t(`results.badge.${status.kind}`, {replace: status});
}

export function OrderStatusBadge({status}: {status: OrderStatus}) {
  return <Badge label={useStatusLabel(status)} tone={TONES[status.kind]} />;
}
