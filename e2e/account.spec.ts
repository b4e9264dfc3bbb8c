import type {Dependent, Patient} from '../src/api/types.generated';
import {
  createAccount,
  createEmailAddress,
  expect,
  signInByApi,
  test,
  waitForSignInCode,
} from './support';
import {requestCodeInApp} from './support/auth';

test('acceptance 2: a new patient signs in, completes the profile and has no studies yet', async ({
  app,
  page,
}) => {
  const email = createEmailAddress();
  await app.launch();
  await requestCodeInApp(app, email);
  await app
    .getField('Código de 6 dígitos')
    .fill(await waitForSignInCode(email));

  await app.getField('Nombre completo').fill('Elena Torres Vega');
  await app.getField('Fecha de nacimiento').pressSequentially('15061985');
  await page.getByRole('radio', {name: 'Femenino'}).click();
  await app.getField('Teléfono').fill('044 55 1234 5678');
  await page.getByRole('checkbox', {name: /aviso de privacidad/}).click();
  await app.getButton('Continuar').click();

  await expect(page.getByRole('tab')).toHaveCount(5);
  await page.getByRole('tab', {name: 'Resultados'}).click();
  await expect(app.getByText('Aún no tienes estudios')).toBeVisible();
});

test.describe('on a phone in Tijuana', () => {
  test.use({timezoneId: 'America/Tijuana'});

  test('keeps a birth date that is saved twice', async ({app}) => {
    const account = await createAccount({birthDate: '1968-03-01'});
    await app.launchAs(account);
    await app.openTab('More');

    for (const phone of ['664 123 4567', '664 765 4321']) {
      await app.getButton(/Ver y editar mi perfil/).click();
      await expect(app.getField('Fecha de nacimiento')).toHaveValue(
        '01/03/1968',
      );
      await app.getField('Teléfono').fill(phone);
      await app.getButton('Guardar').click();
    }

    await expect(app.getButton(/Ver y editar mi perfil/)).toBeVisible();
    expect(await account.api.request<Patient>('GET', '/me')).toMatchObject({
      birthDate: '1968-03-01',
      phone: '+526647654321',
    });
  });
});

test('shows the server’s refusal of a phone number beside the field', async ({
  app,
  account,
}) => {
  await app.launchAs(account);
  await app.openScreen('Profile');
  await app.getField('Teléfono').fill('55 1234');
  await app.getButton('Guardar').click();

  await expect(app.getByText(/Escribe los 10 dígitos/)).toBeVisible();
  await expect(app.getField('Teléfono')).toHaveValue('55 1234');
});

test.describe('with large text on a small phone', () => {
  test.use({viewport: {width: 320, height: 640}});

  test('scrolls to a missing choice that is off the screen', async ({
    app,
    account,
    page,
  }) => {
    await app.launchAs(account);
    await page.evaluate(() => window.aclara.fontScale.setValue(2));
    await app.openScreen('DependentForm');
    await page.getByRole('radio', {name: 'Masculino'}).click();
    await app.getField('Fecha de nacimiento').fill('29/02/2016');
    await app.getField('Nombre completo').fill('Diego Torres Vega');
    await expect(app.getButton(/^Parentesco/)).not.toBeInViewport();

    await app.getButton('Guardar').click();

    await expect(page.getByRole('alert')).toBeInViewport({ratio: 1});
  });
});

test('adds, edits and deletes a dependent', async ({app, account, page}) => {
  await app.launchAs(account);
  await app.openScreen('Dependents');
  await app.getButton('Agregar familiar').click();
  await app.getField('Nombre completo').fill('  Diego   Torres Vega ');
  await app.getButton('Abrir calendario').click();
  await page.getByLabel('Date').fill('2016-02-29');
  await app.getButton('OK').click();
  await page.getByRole('radio', {name: 'Masculino'}).click();
  await app.getButton(/^Parentesco/).click();
  await page.getByRole('radio', {name: 'Hijo'}).click();
  await app.getButton('Guardar').click();

  await app.getButton(/^Diego Torres Vega/).click();
  await expect(app.getField('Fecha de nacimiento')).toHaveValue('29/02/2016');
  await app.getField('Nombre completo').fill('Diego Torres Ruiz');
  await app.getButton('Guardar').click();

  await app.getButton(/^Diego Torres Ruiz/).click();
  await app.getButton('Eliminar familiar').click();
  await app.getButton('Eliminar').click();

  await expect(app.getByText('Aún no agregas familiares')).toBeVisible();
  expect(await account.api.request<Dependent[]>('GET', '/dependents')).toEqual(
    [],
  );
});

test('keeps the chosen language after a restart', async ({app, page}) => {
  await app.launchAsVisitor();
  await app.openScreen('Language');
  await page.getByRole('radio', {name: 'English'}).click();
  await app.getButton('Back').click();
  await expect(page.getByRole('tab', {name: 'Studies'})).toBeVisible();

  await app.launch();

  await expect(page.getByRole('tab', {name: 'Studies'})).toBeVisible();
});

test('signing out of all devices ends the other sessions', async ({
  app,
  account,
}) => {
  const otherSession = await signInByApi(account.patient.email);
  await app.launchAs(account);
  await app.openScreen('Privacy');
  await app.getButton(/todos los dispositivos/).click();
  await app.getButton('Cerrar todas').click();

  await expect(app.getButton('Seguir explorando')).toBeVisible();
  await expect(otherSession.api.request('GET', '/me')).rejects.toThrow('401');
});

test('deleting the account ends its access and returns to Welcome', async ({
  app,
  account,
}) => {
  await app.launchAs(account);
  await app.openTab('More');
  await app.getButton('Eliminar cuenta').click();
  await app.getButton('Eliminar mi cuenta').click();
  await app.getButton('Sí, eliminar').click();

  await expect(app.getByText('Eliminamos tu cuenta.')).toBeVisible();
  await expect(account.api.request('GET', '/me')).rejects.toThrow('401');
});
