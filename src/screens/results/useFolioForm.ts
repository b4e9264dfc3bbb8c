import {useForm, useWatch} from 'react-hook-form';
import {Keyboard} from 'react-native';

import type {QuickResultsInput} from '../../api/types.generated';
import {useFolioAttempts} from './useFolioAttempts';

export type SendCredentials = (credentials: QuickResultsInput) => Promise<void>;

/** Keeps the letters and digits of typed or pasted text: "h4t8r-2wn6c" becomes "H4T8R2WN6C". */
export function normalizeFolio(text: string): string {
  return text.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

/** The state of a form with a folio and an access code. */
export function useFolioForm() {
  const {control, formState, handleSubmit, reset, setFocus} =
    useForm<QuickResultsInput>({
      defaultValues: {folio: '', accessCode: ''},
    });
  const {isSubmitting} = formState;
  const folio = normalizeFolio(useWatch({control, name: 'folio'}));
  const attempts = useFolioAttempts(folio);

  async function submitForm(sendCredentials: SendCredentials) {
    // The keyboard's return key submits too, so a disabled button is not enough.
    if (!attempts.canAttempt || isSubmitting) {
      return;
    }
    await handleSubmit(({accessCode}) => {
      // The keyboard would cover the refusal, which appears below the fields.
      Keyboard.dismiss();
      return attempts.runAttempt(() => sendCredentials({folio, accessCode}));
    })();
  }

  return {control, attempts, isSubmitting, reset, setFocus, submitForm};
}

export type FolioForm = ReturnType<typeof useFolioForm>;
