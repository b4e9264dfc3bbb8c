import {captureScreen, createAccount, expect, test} from '../support';
import {
  bookAppointment,
  findFreeSlot,
  getDay,
  getSlot,
} from '../support/appointments';
import {createPaidPurchase} from '../support/purchases';

test('booking', async ({app, page, account}) => {
  const slotStart = await findFreeSlot(account, 'del-valle', 2, '07:30');
  const fillSlot = async (start: string) => {
    const {slotCapacity} = (
      await bookAppointment(await createAccount(), {slotStart: start})
    ).branch;
    for (let count = 1; count < slotCapacity; count++) {
      await bookAppointment(await createAccount(), {slotStart: start});
    }
  };
  await createPaidPurchase(account, [{studyId: 'perfil-lipidos'}]);
  await app.launchAs(account);
  await app.openScreen('BookAppointment');
  await expect(app.getByText('Ya pagados')).toBeVisible();
  await captureScreen(page, 'booking-studies');

  await page.getByRole('checkbox', {name: /Perfil de lípidos/}).click();
  await app.getButton('Continuar').click();
  await expect(app.getButton(/^Coyoacán/)).toBeVisible();
  await captureScreen(page, 'booking-branch');

  await page.getByRole('searchbox', {name: 'Buscar sucursales'}).fill('valle');
  await app.getButton(/^Del Valle(?! 24)/).click();
  await getDay(page, 2).click();
  await getSlot(page, '7:30').click();
  await captureScreen(page, 'booking-slot');

  await app.getButton('Continuar').click();
  await captureScreen(page, 'booking-confirm');

  await fillSlot(slotStart);
  await app.getButton('Confirmar cita').click();
  await expect(page.getByLabel('7:30, no disponible')).toBeVisible();
  await captureScreen(page, 'booking-slot-full');
});

test('a visitor in another time zone', async ({app, page}) => {
  const params = {studyIds: ['glucosa', 'perfil-lipidos'], branchId: 'tijuana'};
  await app.launchAsVisitor();
  await app.holdRequests('/branches/tijuana/availability');
  await app.openScreen('BookAppointment', params);
  await expect(app.getByText('Elige día y hora')).toBeVisible();
  await captureScreen(page, 'booking-slot-loading');

  await app.restoreRequests();
  await app.launchAsVisitor();
  await app.openScreen('BookAppointment', params);
  await page
    .getByRole('radio', {name: /^\d+:\d+$/})
    .first()
    .click();
  await captureScreen(page, 'booking-slot-other-zone');

  await app.getButton('Continuar').click();
  await captureScreen(page, 'booking-confirm-visitor');
});

test('the studies step without content', async ({app, page}) => {
  await app.holdRequests('/studies');
  await app.launchAsVisitor();
  await app.openScreen('BookAppointment');
  await captureScreen(page, 'booking-studies-loading');

  await app.restoreRequests();
  await app.launchAsVisitor();
  await app.openScreen('BookAppointment');
  await page.getByRole('checkbox', {name: /Glucosa en sangre/}).click();
  await page.getByRole('searchbox').fill('zzz');
  await captureScreen(page, 'booking-studies-no-matches');
});

test('the branch step without a usable branch', async ({app, page}) => {
  await app.launchAsVisitor();
  await app.openScreen('BookAppointment', {
    studyIds: ['electrocardiograma'],
    branchId: 'cancun',
  });
  await expect(app.getByText(/no realiza/)).toBeVisible();
  await captureScreen(page, 'booking-branch-refused');

  await page.route('**/server/booking-branches*', route =>
    route.fulfill({json: []}),
  );
  await app.openScreen('BookAppointment', {
    studyIds: ['glucosa', 'colposcopia'],
  });
  await expect(app.getByText(/Ninguna sucursal/)).toBeVisible();
  await captureScreen(page, 'booking-branch-empty');

  await app.holdRequests('/booking-branches');
  await app.openScreen('BookAppointment', {studyIds: ['glucosa']});
  await captureScreen(page, 'booking-branch-loading');
});

test('the slot step without slots', async ({app, page}) => {
  const params = {studyIds: ['glucosa'], branchId: 'cancun'};
  await app.failRequests('/branches/cancun/availability');
  await app.launchAsVisitor();
  await app.openScreen('BookAppointment', params);
  await expect(app.getButton('Reintentar')).toBeVisible();
  await captureScreen(page, 'booking-slot-error');

  await app.restoreRequests();
  await app.getButton('Reintentar').click();
  await page
    .getByRole('radio', {name: /Cerrado/})
    .first()
    .click();
  await captureScreen(page, 'booking-slot-closed');
});

test('a confirmation without a response', async ({app, page, account}) => {
  await app.launchAs(account);
  await app.openScreen('BookAppointment', {
    studyIds: ['glucosa'],
    branchId: 'del-valle',
  });
  await getDay(page, 3).click();
  await getSlot(page, '8:45').click();
  await app.getButton('Continuar').click();
  await page.route('**/server/appointments', route => route.abort(), {
    times: 1,
  });
  await app.getButton('Confirmar cita').click();
  await expect(app.getButton('Reintentar')).toBeEnabled();
  await captureScreen(page, 'booking-confirm-uncertain');
});
