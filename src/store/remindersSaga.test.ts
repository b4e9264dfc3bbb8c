import {
  createTestDevice,
  flushPendingWork,
  startStore,
} from '../../dev/testing/testDevice';
import {notificationsApi} from '../api/notifications';
import {languageChanged} from './preferencesSlice';
import {signedOut} from './sessionActions';

const APPOINTMENT = {
  id: 'appointment-1',
  status: 'booked',
  slotStart: '2027-01-12T13:30:00Z',
  branch: {name: 'Del Valle', timeZone: 'America/Mexico_City'},
  reminders: [
    {
      id: 'reminder-1',
      event: 'reminder_fasting',
      dueAt: '2027-01-12T01:30:00Z',
    },
  ],
};

async function startWithAppointment() {
  const device = createTestDevice();
  device.server.handle('listAppointments', () => ({items: [APPOINTMENT]}));
  const app = await startStore({isSignedIn: true, device});
  async function getScheduledTitles() {
    await flushPendingWork();
    const reminders = app.services.push.scheduledReminders.getValue();
    return reminders.map(({title}) => title);
  }
  return {...app, getScheduledTitles};
}

it("schedules an appointment's reminder once", async () => {
  const {getScheduledTitles, services} = await startWithAppointment();

  services.push.emit({kind: 'data_changed'});

  expect(await getScheduledTitles()).toEqual(['Empieza tu ayuno']);
});

it('cancels the reminder of an appointment cancelled elsewhere', async () => {
  const {getScheduledTitles, server, services} = await startWithAppointment();
  server.handle('listAppointments', () => ({items: []}));

  services.push.emit({kind: 'data_changed'});

  expect(await getScheduledTitles()).toEqual([]);
});

it('cancels reminders when they are turned off', async () => {
  const {getScheduledTitles, server, store} = await startWithAppointment();

  store.dispatch(
    notificationsApi.endpoints.saveNotificationSettings.initiate({
      notificationSettings: {...server.notifications.settings, reminder: false},
    }),
  );

  expect(await getScheduledTitles()).toEqual([]);
});

it('cancels reminders at sign-out', async () => {
  const {getScheduledTitles, store} = await startWithAppointment();

  store.dispatch(signedOut('requested'));

  expect(await getScheduledTitles()).toEqual([]);
});

it('translates reminders when the language changes', async () => {
  const {getScheduledTitles, store} = await startWithAppointment();

  store.dispatch(languageChanged('en'));

  expect(await getScheduledTitles()).toEqual(['Your fast starts now']);
});
