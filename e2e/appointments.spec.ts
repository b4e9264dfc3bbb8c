import type {Page} from '@playwright/test';

import type {
  Appointment,
  AppointmentPage,
  Availability,
} from '../src/api/types.generated';
import {expect, test, type Account} from './support';
import {
  bookAppointment,
  bookInOneHour,
  findFreeSlot,
  getDay,
  getSlot,
} from './support/appointments';
import {createPaidPurchase} from './support/purchases';

async function fetchUpcoming({api}: Account): Promise<Appointment[]> {
  return (await api.request<AppointmentPage>('GET', '/appointments')).items;
}

function readScheduledReminderIds(page: Page) {
  return page.evaluate(() =>
    window.aclara.services.push.scheduledReminders
      .getValue()
      .map(reminder => reminder.subject.id),
  );
}

const listReminderIds = ({reminders}: Appointment) =>
  reminders.map(reminder => reminder.id);

test('acceptance 5: a paid purchase books a slot tomorrow and schedules a reminder', async ({
  app,
  page,
  account,
}) => {
  const purchase = await createPaidPurchase(account, [
    {studyId: 'perfil-lipidos'},
  ]);
  await app.launchAs(account);

  await page.getByRole('tab', {name: 'Citas'}).click();
  await app.getButton('Agendar cita').click();
  await app.getButton(/Perfil de lípidos/).click();
  await app.getButton(/^Del Valle(?! 24)/).click();
  await getDay(page, 1).click();
  await getSlot(page, '12:30').click();
  await app.getButton('Continuar').click();
  await expect(app.getByText('Ayuno de 12 horas')).toBeVisible();
  await app.getButton('Confirmar cita').click();
  await expect(app.getByText('Tu cita quedó agendada')).toBeVisible();
  await app.getButton('Regresar').click();

  await expect(app.getButton(/Mañana, 12:30/)).toContainText('Pagada');
  const [appointment] = await fetchUpcoming(account);
  expect(appointment).toMatchObject({
    status: 'booked',
    purchaseId: purchase.id,
  });
  expect(appointment.reminders).not.toEqual([]);
  await expect
    .poll(() => readScheduledReminderIds(page))
    .toEqual(listReminderIds(appointment));
});

test('acceptance 6: cancelling one hour before is refused with the 2-hour limit', async ({
  app,
  page,
  account,
}) => {
  const {id} = await bookInOneHour(account);
  await app.launchAs(account);

  await page.getByRole('tab', {name: 'Citas'}).click();
  await app.getButton(/Perfil de lípidos/).click();
  await app.getButton('Cancelar cita').click();

  await expect(app.getByText(/hasta 2 horas antes.*55 5550/s)).toBeVisible();
  await expect(
    account.api.request('DELETE', `/appointments/${id}`),
  ).rejects.toThrow('change_deadline_passed');
  expect(await fetchUpcoming(account)).toMatchObject([{id, status: 'booked'}]);
});

test('the reminders follow a reschedule and end with a cancellation', async ({
  app,
  page,
  account,
}) => {
  const slotStart = await findFreeSlot(account, 'del-valle', 3, '10:00');
  const {id} = await bookAppointment(account, {slotStart});
  await app.launchAs(account);
  await app.openScreen('AppointmentDetail', {appointmentId: id});

  await app.getButton('Cambiar cita').click();
  await getSlot(page, '11:15').click();
  await app.getButton('Guardar cambio').click();
  await expect(app.getByText('Cambiamos tu cita')).toBeVisible();
  const [moved] = await fetchUpcoming(account);
  await expect
    .poll(() => readScheduledReminderIds(page))
    .toEqual(listReminderIds(moved));

  await app.getButton('Cancelar cita').click();
  await app.getButton('Sí, cancelar').click();
  await expect(app.getByText('Cancelada', {exact: true})).toBeVisible();
  await expect.poll(() => readScheduledReminderIds(page)).toEqual([]);
});

test('a dropped connection and a retry make one appointment', async ({
  app,
  page,
  account,
}) => {
  await createPaidPurchase(account, [{studyId: 'glucosa'}]);
  await app.launchAs(account);
  await app.openScreen('BookAppointment', {
    studyIds: ['glucosa'],
    branchId: 'del-valle',
  });
  await getDay(page, 1).click();
  await getSlot(page, '13:15').click();
  await app.getButton('Continuar').click();
  await expect(app.getByText('Ya está pagada')).toBeVisible();
  await page.route(
    '**/server/appointments',
    async route => {
      await route.fetch();
      await route.abort('connectionreset');
    },
    {times: 1},
  );

  await app.getButton('Confirmar cita').click();
  await app.getButton('Reintentar').click();

  await expect(app.getByText('Tu cita quedó agendada')).toBeVisible();
  expect(await fetchUpcoming(account)).toMatchObject([{isPaid: true}]);
});

test.describe('with the phone in Madrid', () => {
  test.use({timezoneId: 'Europe/Madrid'});

  test('Tijuana opens at 7:00 on both sides of its clock change', async ({
    app,
    page,
  }) => {
    const availability: Availability = {
      timeZone: 'America/Tijuana',
      days: ['2027-03-13T15:00:00Z', '2027-03-15T14:00:00Z'].map(start => ({
        date: start.slice(0, 10),
        slots: [{start, isFree: true}],
      })),
    };
    await page.clock.install({time: '2027-03-13T09:00:00Z'});
    await page.route('**/branches/tijuana/availability', route =>
      route.fulfill({json: availability}),
    );
    await app.launchAsVisitor();
    await app.openScreen('BookAppointment', {
      studyIds: ['glucosa'],
      branchId: 'tijuana',
    });

    await page.getByRole('radio', {name: /sábado 13 de marzo/}).click();
    await expect(getSlot(page, '7:00')).toBeVisible();
    await page.getByRole('radio', {name: /lunes 15 de marzo/}).click();
    await getSlot(page, '7:00').click();

    await expect(
      app.getByText('empezaría mañana a las 23:00 (hora de Tijuana)'),
    ).toBeVisible();
  });
});
