import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {Keyboard} from 'react-native';

import {isApiError, type ApiErrorCode} from '../../api/apiError';
import type {QuickResultsInput} from '../../api/types.generated';
import {
  folioAttemptFailed,
  folioLockedByServer,
  selectFolioLockEnd,
} from '../../store/folioLockSlice';
import {useAppDispatch, useAppSelector, useIsOnline} from '../../store/hooks';
import {useRemainingSeconds} from '../../utils/useRemainingSeconds';

/** The refusals that the server counts against a folio. */
const COUNTED_ERROR_CODES: ApiErrorCode[] = [
  'invalid_folio_or_code',
  'birth_date_mismatch',
  'order_already_linked',
];

/** Keeps the letters and digits of typed or pasted text: "h4t8r-2wn6c" becomes "H4T8R2WN6C". */
export function normalizeFolio(text: string): string {
  return text.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

/** The state of a form that sends a folio and an access code, with its lock after five failures. */
export function useFolioForm(
  sendAttempt: (input: QuickResultsInput) => Promise<void>,
) {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [error, setError] = useState<unknown>();
  const {control, formState, handleSubmit, reset, setFocus} =
    useForm<QuickResultsInput>({
      defaultValues: {folio: '', accessCode: ''},
    });
  const folio = normalizeFolio(useWatch({control, name: 'folio'}));
  const lockSeconds = useRemainingSeconds(
    useAppSelector(state => selectFolioLockEnd(state, folio)),
  );
  const canSubmit = isOnline && lockSeconds === 0;

  function recordFailure(failure: unknown) {
    if (
      isApiError(failure) &&
      failure.errorCode === 'folio_locked' &&
      failure.retryAfterSeconds
    ) {
      dispatch(
        folioLockedByServer({
          folio,
          lockEnd: Date.now() + failure.retryAfterSeconds * 1000,
        }),
      );
      return;
    }
    if (
      isApiError(failure) &&
      COUNTED_ERROR_CODES.includes(failure.errorCode)
    ) {
      dispatch(folioAttemptFailed(Date.now()));
    }
    setError(failure);
  }

  const validateAndSend = handleSubmit(async ({accessCode}) => {
    // The keyboard would cover the refusal, which appears below the fields.
    Keyboard.dismiss();
    setError(undefined);
    await sendAttempt({folio, accessCode}).catch(recordFailure);
  });

  return {
    control,
    error,
    lockSeconds,
    canSubmit,
    isSubmitting: formState.isSubmitting,
    reset,
    setFocus,
    clearError: () => setError(undefined),
    /** The keyboard's return key calls this too, so it cannot rely on a disabled button. */
    async submit() {
      if (canSubmit && !formState.isSubmitting) {
        await validateAndSend();
      }
    },
  };
}

export type FolioForm = ReturnType<typeof useFolioForm>;
