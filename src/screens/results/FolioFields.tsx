import type {PropsWithChildren} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {getErrorCode} from '../../api/apiError';
import {useErrorMessage} from '../../api/errorMessage';
import {CodeField, FormTextField, Notice} from '../../components';
import {CODE_LENGTH} from '../../components/CodeField';
import {fonts, useIsLargeText} from '../../theme';
import {formatCountdown} from '../../utils/useRemainingSeconds';
import {ReceiptHint} from './ReceiptHint';
import {normalizeFolio, type FolioForm} from './useFolioForm';

const FOLIO_LENGTH = 10;

interface FolioFieldsProps extends PropsWithChildren {
  form: FolioForm;
  receiptMessage: string;
}

/** `children`, the folio and the access code, followed by the lock's countdown or the last refusal. */
export function FolioFields({
  form,
  receiptMessage,
  children,
}: FolioFieldsProps) {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const {control, error, lockSeconds, clearError} = form;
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
  // With large text the hint goes last, or it would push the refusal off the screen.
  const isLargeText = useIsLargeText();
  const hint = <ReceiptHint message={receiptMessage} />;

  return (
    <>
      {!isLargeText && hint}
      {children}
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
        onSubmitEditing={form.submit}
        error={fieldState.error?.message}
        invalid={fieldState.invalid || isRefused || lockSeconds > 0}
      />
      {lockSeconds > 0 ? (
        <Notice
          tone="error"
          icon="lock-closed-outline"
          title={t('results.folio.lockedTitle')}
          message={t('results.folio.lockedMessage', {
            time: formatCountdown(lockSeconds),
          })}
        />
      ) : (
        error !== undefined && (
          <Notice tone="error" message={getErrorMessage(error)} />
        )
      )}
      {isLargeText && hint}
    </>
  );
}

const styles = StyleSheet.create({
  folio: {fontFamily: fonts.semibold, letterSpacing: 2},
});
