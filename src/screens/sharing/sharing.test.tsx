import {fireEvent, screen} from '@testing-library/react-native';

import {MATEO} from '../../../dev/api/account';
import {buildOrderStudy} from '../../../dev/api/orders';
import {pressButton, setIsConnected} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';
import type {TestDevice} from '../../../dev/testing/testDevice';
import type {AccessLogEntry, DoctorLink} from '../../api/types.generated';
import {i18n} from '../../i18n';
import {navigationRef} from '../../navigation/navigationRef';

const CREATE_LABEL = 'Crear y compartir enlace';
const ACTIVE_LINK: DoctorLink = {
  id: 'link-1',
  status: 'active',
  studyIds: ['quimica-sanguinea'],
  createdAt: '2027-01-10T18:00:00Z',
  expiresAt: '2027-01-17T18:00:00Z',
  openingCount: 2,
  lastOpenedAt: '2027-01-10T20:30:00Z',
};

function openLinks(arrange?: (device: TestDevice) => unknown) {
  return renderApp({
    isSignedIn: true,
    screen: 'DoctorLinks',
    params: {orderId: 'order-1'},
    arrange(device) {
      device.server.orders.publishOrder();
      arrange?.(device);
    },
  });
}

const addActiveLink = ({server}: TestDevice) =>
  server.results.doctorLinks.push({...ACTIVE_LINK});

describe('DoctorLinks', () => {
  it('shares a link for the chosen time, in a message that names no study', async () => {
    const {services} = await openLinks();

    fireEvent.press(screen.getByRole('radio', {name: '30 días'}));
    await pressButton(CREATE_LABEL);

    expect(services.files.shareOffer.getValue()).toEqual({
      text: 'Le comparto estos resultados de laboratorio. El enlace vence el 10 de febrero de 2027: https://aclara.test/r/link-1',
    });
  });

  it('names the dependent whose results it shares', async () => {
    await openLinks(({server}) =>
      server.orders.publishOrder({
        forPersonId: MATEO.id,
        personName: MATEO.fullName,
      }),
    );

    expect(
      screen.getByText('Comparte los resultados de Mateo'),
    ).toBeOnTheScreen();
  });

  it('shares a new link again without creating another', async () => {
    const {server, services} = await openLinks();
    await pressButton(CREATE_LABEL);
    services.files.shareOffer.setValue(null);

    await pressButton('Compartir');

    expect(services.files.shareOffer.getValue()).toEqual({
      text: expect.stringContaining('/r/link-1'),
    });
    expect(server.results.doctorLinks).toHaveLength(1);
  });

  it('shares nothing when the server refuses', async () => {
    const {server, services} = await openLinks();
    server.failNext('createDoctorLink', 'doctor_link_limit_reached');

    await pressButton(CREATE_LABEL);

    expect(services.files.shareOffer.getValue()).toBeNull();
    expect(
      screen.getByText(i18n.t('errors.codes.doctor_link_limit_reached')),
    ).toBeOnTheScreen();
  });

  it('says when a link was opened', async () => {
    await openLinks(addActiveLink);

    expect(
      screen.getByText('Abierto 2 veces, la última el 10 ene 2027, 12:30'),
    ).toBeOnTheScreen();
  });

  it('lists the links on retry after an error', async () => {
    await openLinks(device => {
      addActiveLink(device);
      device.server.failNext('listDoctorLinks', 'internal_error');
    });

    await pressButton('Reintentar');

    expect(screen.getByText('Activo')).toBeOnTheScreen();
  });

  it('revokes a link after a confirmation', async () => {
    await openLinks(addActiveLink);

    await pressButton(/^Desactivar el enlace/);
    fireEvent.press(screen.getAllByText('Desactivar').pop()!);

    expect(await screen.findByText('Desactivado')).toBeOnTheScreen();
  });

  it('keeps a link when the confirmation is cancelled', async () => {
    const {server} = await openLinks(addActiveLink);

    await pressButton(/^Desactivar el enlace/);
    await pressButton('Cancelar');

    expect(server.getRequests('revokeDoctorLink')).toEqual([]);
  });

  it('offers no link while no study is ready', async () => {
    await openLinks(({server}) =>
      server.orders.publishOrder({
        studies: [buildOrderStudy({status: 'in_process'})],
      }),
    );

    expect(
      screen.getByText(/cuando haya un resultado listo/),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: CREATE_LABEL})).toBeNull();
  });

  it('disables creating a link while offline', async () => {
    const {services} = await openLinks();

    await setIsConnected({services}, false);

    expect(screen.getByRole('button', {name: CREATE_LABEL})).toBeDisabled();
  });
});

describe('AccessLog', () => {
  function openAccessLog(...viewers: AccessLogEntry['viewer'][]) {
    const entries = viewers.map(viewer => ({
      id: viewer,
      orderId: 'order-1',
      folio: 'H4T8R2WN6C',
      personName: 'Ana Ramírez Soto',
      viewer,
      openedAt: '2027-01-11T14:30:00Z',
    }));
    return renderApp({
      isSignedIn: true,
      screen: 'AccessLog',
      arrange: ({server}) => server.results.accessLog.push(...entries),
    });
  }

  it('says who opened which order, and when', async () => {
    await openAccessLog('guest');

    expect(
      screen.getByRole('button', {name: /Alguien con folio y código/}),
    ).toHaveTextContent(/Hoy, 6:30Ana · H4T8R 2WN6C/);
  });

  it('leads from an opening by link to where it can be revoked', async () => {
    await openAccessLog('doctor_link');

    await pressButton(/Alguien con tu enlace/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'DoctorLinks',
      params: {orderId: 'order-1'},
    });
  });

  it('explains an empty log', async () => {
    await openAccessLog();

    expect(
      screen.getByText('Nadie ha abierto tus resultados'),
    ).toBeOnTheScreen();
  });
});
