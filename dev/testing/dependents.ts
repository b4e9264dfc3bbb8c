import {fillField, pressButton, pressControl} from './interactions';

/** Fills the open dependent form with Sofía, a daughter born on 5 November 2026. */
export async function fillDependentForm() {
  await fillField('Nombre completo', 'Sofía Ramírez');
  await fillField('Fecha de nacimiento', '5/11/2026');
  await pressControl('radio', 'Femenino');
  await pressButton(/^Parentesco/);
  await pressControl('radio', 'Hija');
}
