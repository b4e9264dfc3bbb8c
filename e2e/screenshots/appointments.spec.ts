import {randomUUID} from 'node:crypto';

import {
  addDependent,
  captureScreen,
  createAccount,
  expect,
  test,
} from '../support';
import {
  bookAppointment,
  bookInOneHour,
  findFreeSlot,
} from '../support/appointments';
import {publishOrder} from '../support/orders';
import {createPaidPurchase} from '../support/purchases';

test('list and detail', async ({app, page, sampleAccount}) => {
  await app.launchAs(sampleAccount);
  await app.openTab('Appointments');
  await expect(app.getButton('Mi código')).toBeVisible();
  await captureScreen(page, 'appointments-list');

  await app.getButton('Mi código').click();
  await captureScreen(page, 'appointments-list-code');
  await app.getButton('Cerrar').click();

  await app.getButton(/Perfil de lípidos/).click();
  await expect(app.getButton('Cancelar cita')).toBeVisible();
  await captureScreen(page, 'appointments-detail');
  await app.getButton('Llamar a la sucursal').scrollIntoViewIfNeeded();
  await captureScreen(page, 'appointments-detail-branch');

  await app.getButton('Cambiar cita').click();
  await page.getByRole('radio', {name: '8:15', exact: true}).click();
  await captureScreen(page, 'appointments-reschedule');

  await app.openTab('Appointments');
  await app.setOffline(true);
  await captureScreen(page, 'appointments-list-offline');
});

test('list states', async ({app, page, account}) => {
  await app.launchAsVisitor();
  await app.openTab('Appointments');
  await captureScreen(page, 'appointments-signed-out');

  await app.holdRequests('/appointments');
  await app.launchAs(account);
  await app.openTab('Appointments');
  await captureScreen(page, 'appointments-loading');

  await app.restoreRequests();
  await app.failRequests('/appointments');
  await app.launchAs(account);
  await app.openTab('Appointments');
  await expect(app.getButton('Reintentar')).toBeVisible();
  await captureScreen(page, 'appointments-error');

  await app.restoreRequests();
  await app.getButton('Reintentar').click();
  await expect(app.getByText('No tienes citas próximas')).toBeVisible();
  await captureScreen(page, 'appointments-empty');
});

test('late and past appointments', async ({app, page, account}) => {
  const dependent = await addDependent(
    account,
    'Maximiliano de la Concepción Torres Vega',
  );
  for (const clockTime of ['08:00', '09:00']) {
    const {id} = await bookAppointment(account, {
      forPersonId: dependent.id,
      branchId: 'tijuana',
      studyIds: ['glucosa', 'biometria-hematica', 'examen-general-orina'],
      slotStart: await findFreeSlot(account, 'tijuana', 4, clockTime),
    });
    await account.api.request('DELETE', `/appointments/${id}`);
  }
  const {id} = await bookInOneHour(account);
  await app.launchAs(account);
  await app.openTab('Appointments');
  await page.getByRole('radio', {name: 'Anteriores'}).click();
  await expect(app.getByText('Cancelada')).toHaveCount(2);
  await captureScreen(page, 'appointments-past');

  await app.openScreen('AppointmentDetail', {appointmentId: id});
  await expect(app.getButton('Cancelar cita')).toBeVisible();
  await captureScreen(page, 'appointments-detail-unpaid');
  await app.getButton('Cancelar cita').click();
  await captureScreen(page, 'appointments-deadline');
});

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
  await page
    .getByRole('radiogroup', {name: 'Día', exact: true})
    .getByRole('radio')
    .nth(2)
    .click();
  await page.getByRole('radio', {name: '7:30', exact: true}).click();
  await captureScreen(page, 'booking-slot');

  await app.getButton('Continuar').click();
  await captureScreen(page, 'booking-confirm');

  await fillSlot(slotStart);
  await app.getButton('Confirmar cita').click();
  await expect(page.getByLabel('7:30, no disponible')).toBeVisible();
  await captureScreen(page, 'booking-slot-full');
});

test('booking states', async ({app, page}) => {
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

test('a family purchase', async ({app, page, account}) => {
  const child = await addDependent(account, 'Sofía Torres Vega');
  await publishOrder(account.patient, {branchId: 'tijuana'});
  const purchase = await createPaidPurchase(account, [
    {studyId: 'perfil-lipidos'},
    {studyId: 'biometria-hematica', forPersonId: child.id},
  ]);
  const {id} = await bookAppointment(account, {
    purchaseId: purchase.id,
    slotStart: await findFreeSlot(account, 'del-valle', 4, '09:30'),
  });
  await app.launchAs(account);
  await app.openScreen('AppointmentDetail', {appointmentId: id, isNew: true});
  await app.getButton(/Sofía ·/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'appointments-detail-family');

  await app.getButton(/Sofía ·/).click();
  await app.getButton('Cambiar sucursal').click();
  await expect(app.getButton(/tu última visita/)).toBeVisible();
  await captureScreen(page, 'booking-branch-selected');
});

test('missing appointment', async ({account, app, page}) => {
  await app.launchAs(account);
  await app.openScreen('AppointmentDetail', {appointmentId: randomUUID()});
  await expect(app.getByText('No encontramos esta cita')).toBeVisible();
  await captureScreen(page, 'appointments-missing');
});
