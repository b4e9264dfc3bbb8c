import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {getErrorCode} from '../../api/apiError';
import {CODE_LENGTH, CodeField, FormTextField} from '../../components';
import {fonts} from '../../theme';
import {normalizeFolio, type FolioForm} from './useFolioForm';

const FOLIO_LENGTH = 10;

interface FolioFieldsProps {
  form: FolioForm;
  onSubmit: () => void;
}

export function FolioFields({form, onSubmit}: FolioFieldsProps) {
  const {t} = useTranslation();
  const {control} = form;
  const {error, lockSeconds, clearError} = form.attempts;
  const {field, fieldState} = useController({
    control,
    name: 'accessCode',
    rules: {
      validate: code =>
        code.length === CODE_LENGTH || t('results.folio.invalidCode'),
      onChange: clearError,
    },
  });
  const isRefused = getErrorCode(error) === 'invalid_folio_or_code';

  return (
    <>
      <FormTextField
        control={control}
        name="folio"
        rules={{
          validate: text =>
            normalizeFolio(text).length === FOLIO_LENGTH ||
            t('results.folio.invalid'),
          onChange: clearError,
        }}
        label={t('results.folio.label')}
        placeholder="ABCDE 12345"
        icon="receipt-outline"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('accessCode')}
        style={styles.folio}
      />
      <CodeField
        ref={field.ref}
        label={t('results.folio.codeLabel')}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={onSubmit}
        error={fieldState.error?.message}
        invalid={fieldState.invalid || isRefused || lockSeconds > 0}
      />
    </>
  );
}

const styles = StyleSheet.create({
  folio: {fontFamily: fonts.semibold, letterSpacing: 2},
});
