import {
  captureAfterPress,
  captureScreen,
  createEmailAddress,
  expect,
  test,
  waitForSignInCode,
} from '../support';
import {requestCodeInApp} from '../support/auth';

test('Welcome', async ({app, page}) => {
  await app.launch();
  await captureScreen(page, 'auth-welcome');
});

test('Welcome after the session expired', async ({app, account, page}) => {
  await account.api.request('POST', '/auth/sign-out-all');
  await app.launchAs(account);
  await expect(app.getByText(/Tu sesión terminó/)).toBeVisible();
  await captureScreen(page, 'auth-welcome-expired');
});

test('the email step', async ({app, page}) => {
  await app.launch();
  await app.getButton('Iniciar sesión').click();
  await captureScreen(page, 'auth-email');

  await app.getField('Correo electrónico').fill('ana@example');
  await captureAfterPress(
    page,
    'auth-email-invalid',
    app.getButton('Enviar código'),
  );

  await app.getField('Correo electrónico').fill('ana@example.com');
  await app.setOffline(true);
  await expect(app.getByText('Sin conexión')).toBeVisible();
  await captureScreen(page, 'auth-email-offline');
});

test('the email step after a timeout', async ({app, page}) => {
  await app.launch();
  await app.timeOutRequests('/auth/request-code');
  await requestCodeInApp(app, createEmailAddress());
  await expect(app.getButton('Reintentar')).toBeVisible();
  await captureScreen(page, 'auth-email-timeout');
});

test('the code step', async ({app, page}) => {
  const email = createEmailAddress();
  await app.launch();
  await requestCodeInApp(app, email);
  const code = await waitForSignInCode(email);
  const codeField = app.getField('Código de 6 dígitos');
  await codeField.fill('012');
  await captureScreen(page, 'auth-code');

  await codeField.fill(code === '000000' ? '111111' : '000000');
  await expect(app.getByText(/El código no es correcto/)).toBeVisible();
  await captureScreen(page, 'auth-code-wrong');
});

test('the biometric lock', async ({app, account, page}) => {
  await app.launchAs(account);
  await app.openScreen('Privacy');
  await page.getByRole('switch').first().click();
  await app.getButton('Authenticate').click();
  await expect(page.getByRole('switch').first()).toBeChecked();

  await app.launch();
  await page.getByRole('dialog', {name: 'Biometric check'}).waitFor();
  await page.evaluate(() =>
    window.aclara.services.biometrics.prompt.getValue()?.answer(false),
  );
  await captureScreen(page, 'auth-lock');
});
