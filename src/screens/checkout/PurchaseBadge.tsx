import {useTranslation} from 'react-i18next';

import {Badge} from '../../components';
import type {Tone} from '../../theme';
import type {PurchaseState} from '../../utils/purchases';

const TONES: Record<PurchaseState, Tone> = {
  pending: 'warning',
  paid: 'success',
  failed: 'error',
  used: 'neutral',
  expired: 'neutral',
  refunded: 'neutral',
  refund_due: 'warning',
};

export function PurchaseBadge({state}: {state: PurchaseState}) {
  const {t} = useTranslation();
  return (
    <Badge
      tone={TONES[state]}
      label={t(`checkout.purchases.states.${state}`)}
    />
  );
}
