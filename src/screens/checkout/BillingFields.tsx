import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {fieldLimits} from '../../api/constraints.generated';
import type {TaxRegime} from '../../api/types.generated';
import {
  Card,
  FormTextField,
  ScrollTarget,
  SelectField,
  Text,
} from '../../components';
import {isValidPostalCode, listCfdiUses, TAX_REGIMES} from '../../utils/cfdi';
import {isValidRfc} from '../../utils/rfc';
import type {BillingValues} from './useBillingForm';

const limits = fieldLimits.BillingDetails;

interface BillingFieldsProps {
  control: Control<BillingValues>;
}

/** The recipient fields of a CFDI 4.0 invoice. */
export function BillingFields({control}: BillingFieldsProps) {
  const {t} = useTranslation();
  return (
    <Card>
      <Text variant="secondary">{t('checkout.billing.hint')}</Text>
      <FormTextField
        control={control}
        name="rfc"
        label={t('checkout.billing.rfc')}
        rules={{
          validate: text => isValidRfc(text) || t('checkout.billing.rfcError'),
        }}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        maxLength={limits.rfc.maxLength}
        // All 13 characters stay in view at 320 points.
        maxFontSizeMultiplier={1.5}
      />
      <FormTextField
        control={control}
        name="legalName"
        label={t('checkout.billing.legalName')}
        rules={{
          validate: text =>
            text.trim() !== '' || t('checkout.billing.legalNameError'),
        }}
        autoCapitalize="characters"
        autoComplete="name"
        autoCorrect={false}
        maxLength={limits.legalName.maxLength}
      />
      <FormTextField
        control={control}
        name="postalCode"
        label={t('checkout.billing.postalCode')}
        rules={{
          validate: text =>
            isValidPostalCode(text) || t('checkout.billing.postalCodeError'),
        }}
        autoComplete="postal-code"
        inputMode="numeric"
        maxLength={limits.postalCode.maxLength}
      />
      <TaxFields control={control} />
    </Card>
  );
}

/** The regime, and the uses that it allows. */
function TaxFields({control}: BillingFieldsProps) {
  const {t} = useTranslation();
  const regime = useController({
    control,
    name: 'taxRegime',
    rules: {required: t('checkout.billing.taxRegimeError')},
  });
  const use = useController({control, name: 'cfdiUse'});
  const validUses = regime.field.value ? listCfdiUses(regime.field.value) : [];

  function changeRegime(taxRegime: TaxRegime) {
    regime.field.onChange(taxRegime);
    use.field.onChange(listCfdiUses(taxRegime)[0]);
  }

  return (
    <>
      <ScrollTarget ref={regime.field.ref}>
        <SelectField
          label={t('checkout.billing.taxRegime')}
          options={TAX_REGIMES.map(value => ({
            value,
            label: `${value} · ${t(`checkout.billing.regimes.${value}`)}`,
          }))}
          value={regime.field.value}
          onChange={changeRegime}
          error={regime.fieldState.error?.message}
        />
      </ScrollTarget>
      <SelectField
        label={t('checkout.billing.cfdiUse')}
        placeholder={t('checkout.billing.cfdiUsePlaceholder')}
        disabled={validUses.length === 0}
        options={validUses.map(value => ({
          value,
          label: `${value} · ${t(`checkout.billing.uses.${value}`)}`,
        }))}
        value={use.field.value}
        onChange={use.field.onChange}
        error={use.fieldState.error?.message}
      />
    </>
  );
}
