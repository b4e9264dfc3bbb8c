import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorCode} from '../../api/apiError';
import {signIn, useRequestSignInCodeMutation} from '../../api/auth';
import type {Patient} from '../../api/types.generated';
import {CODE_LENGTH, showToast} from '../../components';
import {useLanguage} from '../../i18n';
import {useAppDispatch} from '../../store/hooks';
import {useRequestStatus} from './useRequestStatus';

type FieldErrorKey =
  | 'auth.code.incomplete'
  | 'errors.codes.invalid_sign_in_code'
  | 'errors.codes.sign_in_code_expired';

/** The state of the code form. A complete code is submitted as soon as it is typed or pasted. */
export function useSignInCode(
  email: string,
  onSignedIn: (patient: Patient) => void,
) {
  const {t} = useTranslation();
  const locale = useLanguage();
  const dispatch = useAppDispatch();
  const [requestCode] = useRequestSignInCodeMutation();
  const [code, setCode] = useState('');
  const [sentAt, setSentAt] = useState(Date.now);
  const [isVerifying, setIsVerifying] = useState(false);
  const [fieldErrorKey, setFieldErrorKey] = useState<FieldErrorKey>();
  const [requestError, setRequestError] = useState<unknown>();
  const {isUnreachable, shouldOfferRetry} = useRequestStatus(requestError);

  async function verifyCode(candidate: string) {
    if (isVerifying || isUnreachable) {
      return;
    }
    if (candidate.length < CODE_LENGTH) {
      setFieldErrorKey('auth.code.incomplete');
      return;
    }
    setRequestError(undefined);
    setIsVerifying(true);
    try {
      onSignedIn(await dispatch(signIn({email, code: candidate})));
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (
        errorCode === 'invalid_sign_in_code' ||
        errorCode === 'sign_in_code_expired'
      ) {
        // An empty field takes the next paste or autofill; a full one would ignore it.
        setCode('');
        setFieldErrorKey(`errors.codes.${errorCode}`);
      } else {
        setRequestError(error);
      }
    } finally {
      setIsVerifying(false);
    }
  }

  function changeCode(nextCode: string) {
    setCode(nextCode);
    setFieldErrorKey(undefined);
    if (nextCode.length === CODE_LENGTH) {
      verifyCode(nextCode);
    }
  }

  async function resendCode() {
    const {error} = await requestCode({signInCodeRequest: {email, locale}});
    setRequestError(error);
    if (!error) {
      changeCode('');
      setSentAt(Date.now());
      showToast(t('auth.code.resent'));
    }
  }

  return {
    code,
    sentAt,
    fieldError: fieldErrorKey && t(fieldErrorKey),
    requestError,
    isVerifying,
    isUnreachable,
    shouldOfferRetry: shouldOfferRetry && code.length === CODE_LENGTH,
    changeCode,
    resendCode,
    submitCode: () => verifyCode(code),
  };
}
