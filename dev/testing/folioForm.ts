import {fillField, getButton, pressButton} from './interactions';

export const WRONG_CODE = '000000';
const SUBMIT_LABEL = /^(Ver resultados|Agregar a mi cuenta)$/;

export function getSubmitButton() {
  return getButton(SUBMIT_LABEL);
}

export async function submitForm(folio: string, accessCode: string) {
  await fillField('Folio', folio);
  await fillField('Código de acceso', accessCode);
  await pressButton(SUBMIT_LABEL);
}

/** Uses another folio each time, since the form counts across folios. */
export async function failAttempts(count: number) {
  for (let index = 0; index < count; index++) {
    await submitForm(`AAAAAAAAA${index}`, WRONG_CODE);
  }
}
