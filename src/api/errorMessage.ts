import type {TFunction} from 'i18next';
import {useCallback} from 'react';
import type {FieldPath, FieldValues, UseFormSetError} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {i18n} from '../i18n';
import {isApiError} from './apiError';

/** Turns anything that was thrown into text for the patient. */
export function getErrorMessage(error: unknown, t: TFunction = i18n.t): string {
  if (!isApiError(error)) {
    return t('errors.unexpected');
  }
  const {errorCode, retryAfterSeconds} = error;
  if (errorCode === 'rate_limited' && retryAfterSeconds) {
    return t('errors.retryAfter', {count: Math.ceil(retryAfterSeconds / 60)});
  }
  // A newer server may send a code that this build does not know.
  return t([`errors.codes.${errorCode}`, 'errors.unexpected']);
}

export function useErrorMessage(): (error: unknown) => string {
  const {t} = useTranslation();
  return useCallback(error => getErrorMessage(error, t), [t]);
}

/**
 * Shows `error` beside the form field that it names, and reports whether it did.
 * `invalidMessages` holds, for each field, the text for a value that the server finds invalid.
 * A nested `field` such as `billingDetails.rfc` also matches the form field `rfc`.
 */
export function applyFieldError<Values extends FieldValues>(
  error: unknown,
  setError: UseFormSetError<Values>,
  invalidMessages: Partial<Record<FieldPath<Values>, string>>,
): boolean {
  if (!isApiError(error)) {
    return false;
  }
  const fieldNames = Object.keys(invalidMessages) as FieldPath<Values>[];
  const fieldName = fieldNames.find(name =>
    `.${error.field}`.endsWith(`.${name}`),
  );
  if (!fieldName) {
    return false;
  }
  const message =
    error.errorCode === 'invalid_request'
      ? invalidMessages[fieldName]
      : getErrorMessage(error);
  setError(fieldName, {type: 'server', message}, {shouldFocus: true});
  return true;
}
