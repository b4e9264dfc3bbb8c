import {useTranslation} from 'react-i18next';

import {formatCentavos, parseCentavos} from '../../../utils/money';
import {listStudyIds} from '../rules/prepayment';
import {FooterHint} from './FooterHint';
import type {BookingFlow} from './useBookingFlow';

interface PaymentHintProps {
  flow: BookingFlow;
  isPaid: boolean;
}

export function PaymentHint({flow, isPaid}: PaymentHintProps) {
  const {t} = useTranslation();
  if (isPaid) {
    return (
      <FooterHint
        icon="checkmark-circle-outline"
        iconColor="success"
        text={t('appointments.confirm.paid')}
      />
    );
  }
  // A booking reserves units only when one purchase covers all its studies.
  const isPartlyPaid = flow.personVisits
    .flatMap(listStudyIds)
    .some(studyId => flow.draft.studyIds.includes(studyId));
  const total = formatCentavos(
    flow.studies.reduce((sum, study) => sum + parseCentavos(study.priceMXN), 0),
  );
  return (
    <FooterHint
      icon="card-outline"
      text={
        isPartlyPaid
          ? t('appointments.confirm.partlyPaid')
          : t('appointments.confirm.unpaid', {total})
      }
    />
  );
}
