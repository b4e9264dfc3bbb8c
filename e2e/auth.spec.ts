import {expect, test, waitForSignInCode} from './support';
import {requestCodeInApp} from './support/auth';

const CODE_FIELD = 'Código de 6 dígitos';

test('a patient signs in with the address and the code as pasted, and stays signed in', async ({
  app,
  account,
  page,
}) => {
  const {email} = account.patient;
  await app.launch();
  await requestCodeInApp(app, ` ${email.toUpperCase()} `);

  const code = await waitForSignInCode(email);
  await app.getField(CODE_FIELD).fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(page.getByRole('tab', {name: 'Más'})).toBeVisible();

  await page.waitForFunction(
    async text =>
      (
        await window.aclara.services.secureStorage.getItem('persist:session')
      )?.includes(text),
    email,
  );
  await app.launch();
  await app.openTab('More');
  await expect(app.getByText('Elena Torres Vega')).toBeVisible();
});

test('a wrong code is explained, and the right one still works', async ({
  app,
  account,
  page,
}) => {
  const {email} = account.patient;
  await app.launch();
  await requestCodeInApp(app, email);
  const code = await waitForSignInCode(email);

  await app.getField(CODE_FIELD).fill(code === '000000' ? '111111' : '000000');
  await expect(app.getByText(/El código no es correcto/)).toBeVisible();
  await app.getField(CODE_FIELD).fill(code);

  await expect(page.getByRole('tab', {name: 'Más'})).toBeVisible();
});

test('a refused access token is refreshed without the patient noticing', async ({
  app,
  account,
  page,
}) => {
  const refresh = page.waitForResponse('**/auth/refresh');

  await app.launchAs({...account, accessToken: 'expired'});
  await app.openScreen('Dependents');

  expect((await refresh).status()).toBe(200);
  await expect(app.getButton('Seguir explorando')).toBeHidden();
});

test('a session that was revoked elsewhere returns to Welcome', async ({
  app,
  account,
}) => {
  await account.api.request('POST', '/auth/sign-out-all');

  await app.launchAs(account);

  await expect(
    app.getByText('Tu sesión terminó. Inicia sesión de nuevo.'),
  ).toBeVisible();
});
