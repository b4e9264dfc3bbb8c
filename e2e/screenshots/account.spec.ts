import {
  addDependent,
  captureAfterPress,
  captureScreen,
  createAccount,
  createEmailAddress,
  expect,
  signInByApi,
  test,
} from '../support';

const LONG_NAME = 'María de los Ángeles Guadalupe Hernández de la Concepción';

test('More and settings', async ({app, page, sampleAccount}) => {
  await app.launchAs(sampleAccount);
  await app.openTab('More');
  await expect(app.getByText('2 de 5')).toBeVisible();
  await captureScreen(page, 'account-more');
  await captureAfterPress(
    page,
    'account-sign-out',
    app.getButton('Cerrar sesión'),
  );
  await app.getButton('Cancelar').click();

  for (const [screen, name] of [
    ['Profile', 'account-profile'],
    ['Language', 'account-language'],
    ['Privacy', 'account-privacy'],
    ['PrivacyNotice', 'account-privacy-notice'],
  ] as const) {
    await app.openScreen(screen);
    await captureScreen(page, name);
  }
});

test('biometric lock setting', async ({app, page, account}) => {
  await app.launchAs(account);
  await app.openScreen('Privacy');
  await page.getByRole('switch').click();
  await app.getButton('Authenticate').click();
  await expect(page.getByRole('switch')).toBeChecked();
  await captureScreen(page, 'account-privacy-lock-enabled');
});

test('person picker', async ({app, page, sampleAccount}) => {
  await app.launchAs(sampleAccount);
  await app.openScreen('StudyDetail', {studyId: 'glucosa'});
  await app.getButton('Agregar al carrito').click();
  await app.openScreen('Cart');
  await app.getButton(/Para quién es/).click();
  await expect(page.getByRole('radio', {name: /^Mateo/})).toBeVisible();
  await captureScreen(page, 'account-person-picker');
});

test('person picker without the dependents', async ({app, page, account}) => {
  await app.failRequests('/dependents');
  await app.launchAs(account);
  await app.openScreen('StudyDetail', {studyId: 'glucosa'});
  await app.getButton('Agregar al carrito').click();
  await app.openScreen('Cart');
  await app.getButton(/Para quién es/).click();
  await expect(app.getButton('Reintentar')).toBeVisible();
  await captureScreen(page, 'account-person-picker-error');
});

test('a long name, offline', async ({app, page}) => {
  await app.launchAs(await createAccount({fullName: LONG_NAME}));
  await app.openTab('More');
  await captureScreen(page, 'account-more-long-name');
  await app.setOffline(true);
  await app.openScreen('Profile');
  await captureScreen(page, 'account-profile-offline');
  await app.openScreen('Privacy');
  await captureScreen(page, 'account-privacy-offline');
});

test('signed out', async ({app, page}) => {
  await app.launchAsVisitor();
  await app.openTab('More');
  await captureScreen(page, 'account-more-signed-out');
  await app.openScreen('Privacy');
  await captureScreen(page, 'account-privacy-signed-out');
  await app.openScreen('Dependents');
  await captureScreen(page, 'account-dependents-signed-out');
});

test('profile setup', async ({app, page}) => {
  await app.launchAs(await signInByApi(createEmailAddress()));
  await captureScreen(page, 'account-setup');
  await captureAfterPress(
    page,
    'account-setup-errors',
    app.getButton('Continuar'),
  );

  await app.getField('Nombre completo').fill('Elena Torres Vega');
  await app.getField('Fecha de nacimiento').fill('15/06/1985');
  await page.getByRole('radio', {name: 'Femenino'}).click();
  await app.getField('Teléfono').fill('55 1234 5678');
  await captureAfterPress(
    page,
    'account-setup-consent',
    app.getButton('Continuar'),
  );
  await page.getByRole('checkbox').click();
  await captureAfterPress(page, 'account-setup-leave', app.getButton('Cerrar'));
});

test('dependents', async ({app, page, sampleAccount}) => {
  await app.launchAs(sampleAccount);
  await app.openScreen('Dependents');
  await expect(app.getButton(/^Mateo/)).toBeVisible();
  await captureScreen(page, 'account-dependents');
  await app.getButton(/^Mateo/).click();
  await captureScreen(page, 'account-dependent-form');
  await app.getButton(/^Parentesco/).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'account-dependent-relation');
});

test('dependents without data', async ({app, page, account}) => {
  await app.holdRequests('/dependents');
  await app.launchAs(account);
  await app.openScreen('Dependents');
  await captureScreen(page, 'account-dependents-loading');

  await app.restoreRequests();
  await app.failRequests('/dependents');
  await app.launch();
  await app.openScreen('Dependents');
  await expect(app.getButton('Reintentar')).toBeVisible();
  await captureScreen(page, 'account-dependents-error');
  await app.setOffline(true);
  await captureScreen(page, 'account-dependents-offline');

  await app.restoreRequests();
  await app.setOffline(false);
  await expect(app.getByText('Aún no agregas familiares')).toBeVisible();
  await captureScreen(page, 'account-dependents-empty');

  await app.openScreen('DependentForm', {dependentId: 'unknown'});
  await captureScreen(page, 'account-dependent-unknown');
});

test('dependents at the limit', async ({app, page, account}) => {
  for (const fullName of [
    LONG_NAME,
    'Sofía Torres Vega',
    'Regina Torres Vega',
    'Ximena Torres Vega',
    'Camila Torres Vega',
  ]) {
    await addDependent(account, fullName);
  }
  await app.launchAs(account);
  await app.openScreen('Dependents');
  await app.getButton(/^Sofía/).waitFor();
  await captureScreen(page, 'account-dependents-limit');

  await page.route('**/dependents/*', route =>
    route.fulfill({
      status: 409,
      json: {errorCode: 'dependent_has_appointments'},
    }),
  );
  await app.getButton(/^Sofía/).click();
  await app.getButton('Eliminar familiar').click();
  await app.getButton('Eliminar').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(
    page,
    'account-dependent-refused',
    page.getByRole('alert'),
  );
});

test('account deletion', async ({app, page, sampleAccount}) => {
  await app.launchAs(sampleAccount);
  await app.openScreen('DeleteAccount');
  await expect(app.getByText('Lo que perderás')).toBeVisible();
  await captureScreen(page, 'account-deletion');
  await captureAfterPress(
    page,
    'account-deletion-confirm',
    app.getButton('Eliminar mi cuenta'),
  );
});

test('account deletion without its summary', async ({app, page, account}) => {
  await app.failRequests('/me/deletion-summary');
  await app.launchAs(account);
  await app.openScreen('DeleteAccount');
  await expect(app.getButton('Reintentar')).toBeVisible();
  await captureScreen(page, 'account-deletion-error');
});
