import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useSaveProfileMutation} from '../../api/account';
import {applyFieldError, getErrorMessage} from '../../api/errorMessage';
import type {Patient, ProfileInput} from '../../api/types.generated';
import {showToast} from '../../components';
import {formatPhone} from '../../utils/phone';
import {PRIVACY_NOTICE_VERSION} from './privacyNotice';

export interface ProfileValues
  extends Required<Omit<ProfileInput, 'privacyNoticeVersion'>> {
  /** True only when the patient ticked the box in this form. */
  hasConsent: boolean;
}

export function useProfileForm(patient: Patient | null, onSaved: () => void) {
  const {t} = useTranslation();
  const [saveProfile] = useSaveProfileMutation();
  const form = useForm<ProfileValues>({
    defaultValues: {
      fullName: patient?.fullName ?? '',
      birthDate: patient?.birthDate ?? '',
      sex: patient?.sex,
      phone: formatPhone(patient?.phone ?? ''),
      rfc: patient?.rfc ?? '',
      hasConsent: false,
    },
  });

  async function saveValues({hasConsent, rfc, ...values}: ProfileValues) {
    const {error} = await saveProfile({
      profileInput: {
        ...values,
        rfc: rfc.trim() || undefined,
        privacyNoticeVersion: hasConsent ? PRIVACY_NOTICE_VERSION : undefined,
      },
    });
    if (!error) {
      onSaved();
      return;
    }
    const isFieldError = applyFieldError(error, form.setError, {
      fullName: t('account.fields.fullNameInvalid'),
      birthDate: t('account.fields.birthDateErrors.invalid'),
      phone: t('account.fields.phoneInvalid'),
      rfc: t('account.fields.rfcInvalid'),
    });
    if (!isFieldError) {
      showToast(getErrorMessage(error), 'error');
    }
  }

  return {form, submitForm: form.handleSubmit(saveValues)};
}
