import {captureAfterPress, captureScreen, expect, test} from '../support';
import {publishOrder} from '../support/orders';

const LOADING_SCREENS = [
  {name: 'purchases', screen: 'Purchases', path: '/purchases'},
  {name: 'sharing-access-log', screen: 'AccessLog', path: '/access-log'},
  {
    name: 'account-deletion',
    screen: 'DeleteAccount',
    path: '/me/deletion-summary',
  },
  {
    name: 'notifications-settings',
    screen: 'NotificationSettings',
    path: '/notification-settings',
  },
] as const;

for (const {name, screen, path} of LOADING_SCREENS) {
  test(`${name} while loading`, async ({app, page, account}) => {
    await app.holdRequests(path);
    await app.launchAs(account);
    await app.openScreen(screen);
    await captureScreen(page, `${name}-loading`);
  });
}

test('screens that a visitor reaches', async ({app, page}) => {
  await app.launchAsVisitor();
  await app.openScreen('AccessLog');
  await captureScreen(page, 'sharing-access-log-signed-out');
  await app.openScreen('Profile');
  await captureScreen(page, 'account-profile-signed-out');

  await app.openScreen('Article', {articleId: 'unknown'});
  await expect(app.getByText(/ya no está disponible/)).toBeVisible();
  await captureScreen(page, 'guide-article-unknown');
  await app.openScreen('BranchDetail', {branchId: 'unknown'});
  await expect(app.getByText(/sucursal ya no está/)).toBeVisible();
  await captureScreen(page, 'branch-unknown');

  await app.openScreen('Guide');
  await page.getByLabel('Buscar artículos').fill('zzz');
  await captureScreen(page, 'guide-no-matches');
  await app.openTab('Branches');
  await page.getByLabel('Buscar sucursales').fill('zzz');
  await captureScreen(page, 'branches-no-matches');
});

test('a form with unsaved text', async ({app, page, account}) => {
  await app.launchAs(account);
  await app.openScreen('DependentForm');
  await captureScreen(page, 'account-dependent-new');
  await app.getField('Nombre completo').fill('Sofía');
  await captureAfterPress(
    page,
    'account-discard-changes',
    app.getButton('Regresar'),
  );
});

test('actions that need a connection', async ({app, page, account}) => {
  const {id} = await publishOrder(account.patient);
  await app.launchAs(account);
  await app.openScreen('OrderDetail', {orderId: id});
  await expect(app.getButton(/^Abrir resultados/)).toBeVisible();
  await app.setOffline(true);
  await captureScreen(page, 'orders-detail-offline');

  await app.openScreen('QuickResults');
  await captureScreen(page, 'orders-quick-results-offline');
  await app.openScreen('BookAppointment');
  await captureScreen(page, 'booking-offline');
});

test('failures that replace the app', async ({app, page}) => {
  await app.launch();
  // The screen throws without its required parameters.
  await app.openScreen('SignInCode');
  await expect(app.getByText('Algo salió mal')).toBeVisible();
  await captureScreen(page, 'app-crash');

  await page.evaluate(() => {
    window.aclara.services.secureStorage.getItem = key =>
      Promise.reject(new Error(`${key} is unreadable`));
  });
  await app.getButton('Reiniciar').click();
  await expect(app.getByText('No pudimos abrir tus datos')).toBeVisible();
  await captureScreen(page, 'app-storage-failure');
});

test('a next page that fails', async ({app, page, sampleAccount}) => {
  await page.route('**/server/invoices*', async route => {
    if (new URL(route.request().url()).searchParams.has('cursor')) {
      return route.fulfill({status: 500, json: {errorCode: 'internal_error'}});
    }
    const {items} = await (await route.fetch()).json();
    return route.fulfill({
      json: {items: items.slice(0, 1), nextCursor: 'next'},
    });
  });
  await app.launchAs(sampleAccount);
  await app.openScreen('Invoices');
  await expect(app.getByText('No pudimos cargar el resto')).toBeVisible();
  await captureScreen(page, 'invoices-next-page-error');
});
