import {useEffect} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {applyFieldError} from '../../api/errorMessage';
import {useGetSavedBillingDetailsQuery} from '../../api/purchases';
import type {BillingDetails} from '../../api/types.generated';
import {useDiscardConfirmation} from '../../components';
import {selectCheckout} from '../../store/checkoutSlice';
import {useAppSelector} from '../../store/hooks';
import {selectPatient} from '../../store/sessionSlice';

export interface BillingValues
  extends Pick<BillingDetails, 'rfc' | 'legalName' | 'postalCode'>,
    Partial<Pick<BillingDetails, 'taxRegime' | 'cfdiUse'>> {
  wantsInvoice: boolean;
}

/** Returns the invoice data of valid `values`, as typed: the server normalizes it. */
export function toBillingDetails({
  wantsInvoice,
  taxRegime,
  cfdiUse,
  rfc,
  legalName,
  postalCode,
}: BillingValues): BillingDetails | undefined {
  return wantsInvoice && taxRegime && cfdiUse
    ? {rfc, legalName, postalCode, taxRegime, cfdiUse}
    : undefined;
}

/** The invoice form, filled from the current attempt, the last invoice or the profile. */
export function useBillingForm() {
  const {t} = useTranslation();
  const patient = useAppSelector(selectPatient);
  const {attempt, error} = useAppSelector(selectCheckout);
  const {data: saved} = useGetSavedBillingDetailsQuery();
  const submittedDetails = attempt?.input.billingDetails;

  const form = useForm<BillingValues>({
    mode: 'onTouched',
    values: {
      wantsInvoice: submittedDetails !== undefined,
      rfc: patient?.rfc ?? '',
      legalName: '',
      postalCode: '',
      taxRegime: undefined,
      cfdiUse: undefined,
      ...(submittedDetails ?? saved?.billingDetails),
    },
    // The saved data can arrive after the patient has started typing.
    resetOptions: {keepDirtyValues: true, keepErrors: true},
  });
  const {setError, formState, watch} = form;

  useEffect(() => {
    applyFieldError(error, setError, {
      rfc: t('checkout.billing.rfcError'),
      legalName: t('checkout.billing.legalNameError'),
      postalCode: t('checkout.billing.postalCodeError'),
      cfdiUse: t('checkout.billing.cfdiUseError'),
    });
  }, [error, setError, t]);

  const {rfc, legalName, postalCode} = formState.dirtyFields;
  const hasTypedText = Boolean(rfc || legalName || postalCode);
  useDiscardConfirmation(
    watch('wantsInvoice') && hasTypedText && !submittedDetails,
  );

  return form;
}
