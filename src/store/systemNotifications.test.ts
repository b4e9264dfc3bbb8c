import {buildReminders, pickNotificationsToAlert} from './systemNotifications';

const ALL_ENABLED = {
  status: true,
  resultReady: true,
  reminder: true,
  payment: true,
};

const buildNotification = (id, overrides = {}) => ({
  id,
  type: 'result_ready',
  event: 'result_ready',
  targetRef: `order-${id}`,
  read: false,
  ...overrides,
});

const pickIds = (inbox, settings = ALL_ENABLED) =>
  pickNotificationsToAlert(inbox, [], settings).map(({id}) => id);

describe('pickNotificationsToAlert', () => {
  it('skips a notification that was read on another device', () => {
    expect(pickIds([buildNotification('1', {read: true})])).toEqual([]);
  });

  it('skips a reminder, which the device schedules itself', () => {
    expect(pickIds([buildNotification('1', {type: 'reminder'})])).toEqual([]);
  });

  it('skips a type that is turned off', () => {
    const inbox = [
      buildNotification('2'),
      buildNotification('1', {type: 'status'}),
    ];

    expect(pickIds(inbox, {...ALL_ENABLED, resultReady: false})).toEqual(['1']);
  });

  it('alerts once for several studies of one order', () => {
    const inbox = ['2', '1'].map(id =>
      buildNotification(id, {targetRef: 'order'}),
    );

    expect(pickIds(inbox)).toEqual(['2']);
  });

  it('alerts only the three newest after a long absence', () => {
    const inbox = ['5', '4', '3', '2', '1'].map(id => buildNotification(id));

    expect(pickIds(inbox)).toEqual(['5', '4', '3']);
  });
});

describe('buildReminders', () => {
  const buildAppointment = dueTimes => ({
    id: 'appointment-1',
    slotStart: '2027-01-12T13:30:00Z',
    branch: {name: 'Del Valle', timeZone: 'America/Mexico_City'},
    reminders: dueTimes.map(dueAt => ({
      id: dueAt,
      event: 'reminder_two_hours_before',
      dueAt,
    })),
  });

  it("gives the time in the branch's zone", () => {
    const appointment = buildAppointment(['2027-01-12T11:30:00Z']);

    const [reminder] = buildReminders([appointment], 'es', Date.now());

    expect(reminder.body).toContain('7:30 · Sucursal Del Valle');
  });

  it('drops a reminder whose time has passed', () => {
    const appointment = buildAppointment(['2027-01-11T13:30:00Z']);

    expect(buildReminders([appointment], 'es', Date.now())).toEqual([]);
  });

  it('keeps the 60 soonest, within the limit of iOS', () => {
    const dueTimes = Array.from({length: 70}, (_, index) =>
      new Date(Date.now() + (index + 1) * 60_000).toISOString(),
    );
    const appointment = buildAppointment([...dueTimes].reverse());

    const reminders = buildReminders([appointment], 'es', Date.now());

    expect(reminders.map(({dueAt}) => dueAt)).toEqual(dueTimes.slice(0, 60));
  });
});
