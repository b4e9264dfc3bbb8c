import {act, fireEvent, screen} from '@testing-library/react-native';

import {SIGN_IN_CODE} from '../../../dev/api/auth';
import {
  fillField,
  getButton,
  pressButton,
  setIsConnected,
} from '../../../dev/testing/interactions';
import {advanceTime, renderApp} from '../../../dev/testing/renderApp';
import type {TestDevice} from '../../../dev/testing/testDevice';
import type {Notification} from '../../api/types.generated';
import {navigationRef} from '../../navigation/navigationRef';

function renderInbox(...notifications: Partial<Notification>[]) {
  return renderApp({
    isSignedIn: true,
    screen: 'Notifications',
    arrange: ({server}) =>
      notifications.forEach(server.notifications.addNotification),
  });
}

describe('inbox', () => {
  it.each([
    ['result_ready', 'ResultDetail', {orderId: 'target', studyId: 'glucosa'}],
    ['result_withdrawn', 'OrderDetail', {orderId: 'target'}],
    ['reminder_fasting', 'AppointmentDetail', {appointmentId: 'target'}],
    ['payment_confirmed', 'Voucher', {purchaseId: 'target'}],
  ])('opens %s in %s', async (event, name, params) => {
    await renderInbox({event, targetRef: 'target', studyId: 'glucosa'});

    await pressButton(/Sin leer/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({name, params});
  });

  it('marks only the opened notification as read', async () => {
    const {server} = await renderInbox({}, {event: 'in_process'});

    await pressButton(/Tu estudio está en proceso/);

    const readFlags = server.notifications.inbox.map(({read}) => read);
    expect(readFlags).toEqual([true, false]);
  });

  it('marks every notification as read', async () => {
    await renderInbox({}, {});

    await pressButton('Marcar como leídas');

    expect(screen.queryAllByRole('button', {name: /Sin leer/})).toEqual([]);
  });

  it('says that an empty inbox is offline', async () => {
    const app = await renderInbox();

    await setIsConnected(app, false);

    expect(screen.getByText('Sin conexión')).toBeOnTheScreen();
  });

  it('shows the unread count on the bell', async () => {
    await renderApp({
      isSignedIn: true,
      screen: 'Results',
      arrange: ({server}) => server.notifications.addNotification(),
    });

    expect(getButton('Notificaciones, 1 sin leer')).toBeOnTheScreen();
  });
});

describe('a pressed system notification', () => {
  const PRESS = {
    kind: 'notification_pressed',
    subject: {id: 'id-1', event: 'in_process', targetRef: 'order-1'},
  };

  /** Delivers the press as the phone does at a cold start: to the first handler. */
  function launchFromPress({services: {push}}: TestDevice) {
    const subscribe = push.onMessage.bind(push);
    jest.spyOn(push, 'onMessage').mockImplementationOnce(handler => {
      handler(PRESS);
      return subscribe(handler);
    });
  }

  it('opens its screen from a cold start', async () => {
    await renderApp({isSignedIn: true, arrange: launchFromPress});

    expect(navigationRef.getCurrentRoute().name).toBe('OrderDetail');
  });

  it('opens its screen after a sign-in', async () => {
    await renderApp({arrange: launchFromPress});

    await fillField('Correo electrónico', 'ana@example.com');
    await pressButton('Enviar código');
    await fillField('Código de 6 dígitos', SIGN_IN_CODE);
    await advanceTime();
    await advanceTime();

    const screenNames = navigationRef
      .getRootState()
      .routes.map(({name}) => name);
    expect(screenNames).toEqual(['Home', 'OrderDetail']);
  });
});

describe('settings', () => {
  const getPaymentSwitch = () => screen.getByRole('switch', {name: 'Pagos'});
  const renderSettings = (arrange?: (device: TestDevice) => void) =>
    renderApp({isSignedIn: true, screen: 'NotificationSettings', arrange});

  it('saves a switch', async () => {
    const {server} = await renderSettings();

    fireEvent(getPaymentSwitch(), 'valueChange', false);
    await advanceTime();

    expect(server.notifications.settings.payment).toBe(false);
  });

  it('moves the switch back when saving fails', async () => {
    const {server} = await renderSettings();
    server.failNext('saveNotificationSettings', 'internal_error');

    fireEvent(getPaymentSwitch(), 'valueChange', false);
    await advanceTime();

    expect(getPaymentSwitch()).toBeChecked();
  });

  it('drops the permission notice once the phone allows alerts', async () => {
    const {services} = await renderSettings(device =>
      device.services.push.permission.setValue('denied'),
    );
    const notice = screen.getByText('Abrir ajustes del teléfono');

    services.push.permission.setValue('granted');
    act(() => services.appState.visibility.setValue('foreground'));
    await advanceTime();

    expect(notice).not.toBeOnTheScreen();
  });
});
