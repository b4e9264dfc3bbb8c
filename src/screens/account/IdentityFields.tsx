import {Controller, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {enumValues, fieldLimits} from '../../api/constraints.generated';
import type {ProfileInput} from '../../api/types.generated';
import {
  Chip,
  DateField,
  Field,
  FormTextField,
  Row,
  ScrollTarget,
} from '../../components';
import {toCalendarDate} from '../../utils/dates';
import {findBirthDateError, MIN_BIRTH_DATE} from './birthDate';

type Identity = Pick<ProfileInput, 'fullName' | 'birthDate' | 'sex'>;

/** The fields that a profile and a dependent share, inside a `FormProvider`. */
export function IdentityFields({isSelf}: {isSelf: boolean}) {
  const {t} = useTranslation();
  const {control, setFocus} = useFormContext<Identity>();
  const today = toCalendarDate(Date.now());

  function validateBirthDate(value: string) {
    const error = findBirthDateError(value, today);
    return error && t(`account.fields.birthDateErrors.${error}`);
  }

  return (
    <>
      <FormTextField
        control={control}
        name="fullName"
        rules={{
          validate: value =>
            value.trim() !== '' || t('account.fields.fullNameInvalid'),
        }}
        label={t('account.fields.fullName')}
        hint={t('account.fields.fullNameHint')}
        maxLength={fieldLimits.ProfileInput.fullName.maxLength}
        autoCapitalize="words"
        autoComplete={isSelf ? 'name' : 'off'}
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('birthDate')}
      />
      <Controller
        control={control}
        name="birthDate"
        rules={{validate: validateBirthDate}}
        render={({field, fieldState}) => (
          <DateField
            ref={field.ref}
            label={t('account.fields.birthDate')}
            value={field.value}
            onChange={field.onChange}
            onBlur={field.onBlur}
            error={fieldState.error?.message}
            minimumDate={MIN_BIRTH_DATE}
            maximumDate={today}
          />
        )}
      />
      <Controller
        control={control}
        name="sex"
        rules={{required: t('account.fields.optionMissing')}}
        render={({field, fieldState}) => (
          <ScrollTarget ref={field.ref}>
            <Field
              label={t('account.fields.sex')}
              error={fieldState.error?.message}>
              <Row
                wrap
                gap="sm"
                role="radiogroup"
                aria-label={t('account.fields.sex')}>
                {enumValues.Sex.map(sex => (
                  <Chip
                    key={sex}
                    label={t(`account.fields.sexes.${sex}`)}
                    selected={field.value === sex}
                    onPress={() => field.onChange(sex)}
                  />
                ))}
              </Row>
            </Field>
          </ScrollTarget>
        )}
      />
    </>
  );
}
