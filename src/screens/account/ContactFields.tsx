import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {fieldLimits} from '../../api/constraints.generated';
import {FormTextField} from '../../components';
import {isValidRfc} from '../../utils/rfc';
import type {ProfileValues} from './useProfileForm';

/** The server decides which phone formats are valid, and its refusal shows beside the field. */
export function ContactFields() {
  const {t} = useTranslation();
  const {control} = useFormContext<ProfileValues>();
  return (
    <>
      <FormTextField
        control={control}
        name="phone"
        rules={{required: t('account.fields.phoneInvalid')}}
        label={t('account.fields.phone')}
        placeholder={t('account.fields.phonePlaceholder')}
        maxLength={fieldLimits.ProfileInput.phone.maxLength}
        inputMode="tel"
        autoComplete="tel"
      />
      <FormTextField
        control={control}
        name="rfc"
        rules={{
          validate: value =>
            value.trim() === '' ||
            isValidRfc(value) ||
            t('account.fields.rfcInvalid'),
        }}
        label={t('account.fields.rfc')}
        hint={t('account.fields.rfcHint')}
        maxLength={fieldLimits.ProfileInput.rfc.maxLength}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </>
  );
}
