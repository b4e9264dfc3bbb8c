import {randomUUID} from 'node:crypto';

import {
  addDependent,
  captureAfterPress,
  captureScreen,
  expect,
  test,
} from '../support';
import {
  bookAppointment,
  bookInOneHour,
  findFreeSlot,
  getSlot,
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
  await app.getButton('Cómo llegar').click();
  await captureScreen(page, 'appointments-list-route');
  await app.getButton('Cerrar').click();

  await app.getButton(/Perfil de lípidos/).click();
  await expect(app.getButton('Cancelar cita')).toBeVisible();
  await captureScreen(page, 'appointments-detail');
  await app.getButton('Llamar a la sucursal').scrollIntoViewIfNeeded();
  await captureScreen(page, 'appointments-detail-branch');

  await app.getButton('Cambiar cita').click();
  await getSlot(page, '8:15').click();
  await captureScreen(page, 'appointments-reschedule');

  await app.openTab('Appointments');
  await app.setOffline(true);
  await captureScreen(page, 'appointments-list-offline');
  await app.getButton(/Perfil de lípidos/).click();
  await captureScreen(page, 'appointments-detail-offline');
});

test('the list before it loads', async ({app, page, account}) => {
  await app.launchAsVisitor();
  await app.openTab('Appointments');
  await captureScreen(page, 'appointments-signed-out');

  await app.holdRequests('/appointments');
  await app.launchAs(account);
  await app.openTab('Appointments');
  await captureScreen(page, 'appointments-loading');
});

test('the list without appointments', async ({app, page, account}) => {
  await app.failRequests('/appointments');
  await app.launchAs(account);
  await app.openTab('Appointments');
  await expect(app.getButton('Reintentar')).toBeVisible();
  await captureScreen(page, 'appointments-error');

  await app.restoreRequests();
  await app.getButton('Reintentar').click();
  await expect(app.getByText('No tienes citas próximas')).toBeVisible();
  await captureScreen(page, 'appointments-empty');
  await page.getByRole('radio', {name: 'Pasadas'}).click();
  await expect(app.getByText('Aún no tienes citas pasadas')).toBeVisible();
  await captureScreen(page, 'appointments-past-empty');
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
  await page.getByRole('radio', {name: 'Pasadas'}).click();
  await expect(app.getByText('Cancelada')).toHaveCount(2);
  await captureScreen(page, 'appointments-past');
  await app
    .getButton(/Cancelada/)
    .first()
    .click();
  await expect(app.getButton('Agendar de nuevo')).toBeVisible();
  await captureScreen(page, 'appointments-detail-cancelled');

  await app.openScreen('AppointmentDetail', {appointmentId: id});
  await expect(app.getButton('Cancelar cita')).toBeVisible();
  await captureScreen(page, 'appointments-detail-unpaid');
  await captureAfterPress(
    page,
    'appointments-deadline',
    app.getButton('Cancelar cita'),
  );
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

test('a family on one day', async ({app, page, account}) => {
  const children = [];
  for (const name of ['Sofía', 'Regina', 'Camila', 'Maximiliano']) {
    children.push(await addDependent(account, `${name} Torres Vega`));
  }
  const bookFor = async (forPersonId: string, clockTime: string) =>
    bookAppointment(account, {
      forPersonId,
      studyIds: ['biometria-hematica'],
      slotStart: await findFreeSlot(account, 'del-valle', 5, clockTime),
    });
  await bookFor(children[0].id, '09:00');
  const {id} = await bookFor(children[1].id, '09:15');
  await app.launchAs(account);
  await app.openTab('Appointments');
  await expect(app.getButton('Cómo llegar')).toBeVisible();
  await captureScreen(page, 'appointments-list-family');

  await app.openScreen('AppointmentDetail', {appointmentId: id, isNew: true});
  await expect(app.getButton('Agendar para Camila')).toBeVisible();
  await captureScreen(page, 'appointments-detail-relatives');
  await captureAfterPress(
    page,
    'appointments-cancel',
    app.getButton('Cancelar cita'),
  );
});

test('an appointment without content', async ({account, app, page}) => {
  await app.launchAs(account);
  await app.openScreen('AppointmentDetail', {appointmentId: randomUUID()});
  await expect(app.getByText('No encontramos esta cita')).toBeVisible();
  await captureScreen(page, 'appointments-missing');

  const appointmentId = randomUUID();
  await app.holdRequests(`/appointments/${appointmentId}`);
  await app.openScreen('AppointmentDetail', {appointmentId});
  await captureScreen(page, 'appointments-detail-loading');
});
