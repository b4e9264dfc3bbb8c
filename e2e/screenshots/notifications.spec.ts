import {captureScreen, expect, test} from '../support';

test('inbox', async ({app, page, sampleAccount}) => {
  await app.launchAs(sampleAccount);
  await app.openScreen('Notifications');
  await expect(app.getButton('Marcar como leídas')).toBeVisible();
  await captureScreen(page, 'notifications-list');

  await app.setOffline(true);
  await captureScreen(page, 'notifications-offline');
});

test('empty inbox and settings', async ({account, app, page}) => {
  await app.launchAs(account);
  await app.openScreen('Notifications');
  await expect(app.getByText('Estás al día')).toBeVisible();
  await captureScreen(page, 'notifications-empty');

  await app.getButton('Ajustes de notificaciones').click();
  await expect(app.getByText('Avísame de')).toBeVisible();
  await captureScreen(page, 'notifications-settings');

  await app.getButton('Activar avisos').click();
  await app.setOffline(true);
  await captureScreen(page, 'notifications-settings-offline');
});

test('failed settings', async ({account, app, page}) => {
  await app.failRequests('/notification-settings');
  await app.launchAs(account);
  await app.openScreen('NotificationSettings');
  await expect(app.getButton('Reintentar')).toBeVisible();
  await captureScreen(page, 'notifications-settings-error');
});

test('failed inbox', async ({account, app, page}) => {
  await app.failRequests('/notifications');
  await app.launchAs(account);
  await app.openScreen('Notifications');
  await expect(app.getButton('Reintentar')).toBeVisible();
  await captureScreen(page, 'notifications-error');
});

test('loading inbox', async ({account, app, page}) => {
  await app.holdRequests('/notifications');
  await app.launchAs(account);
  await app.openScreen('Notifications');
  await captureScreen(page, 'notifications-loading');
});

test('signed-out inbox', async ({app, page}) => {
  await app.launchAsVisitor();
  await app.openScreen('Notifications');
  await captureScreen(page, 'notifications-signed-out');
});
