import {act, fireEvent, screen} from '@testing-library/react-native';

import {buildOrderStudy} from '../../../dev/api/orders';
import {pressButton, setIsConnected} from '../../../dev/testing/interactions';
import {advanceTime, renderApp} from '../../../dev/testing/renderApp';
import type {TestDevice} from '../../../dev/testing/testDevice';
import type {OrderStudy, ResultValue} from '../../api/types.generated';
import {navigationRef} from '../../navigation/navigationRef';

const FILE_NAME = 'Ana-2027-01-11-Quimica-sanguinea.pdf';
const GLUCOSE: ResultValue = {
  analyteCode: '2345-7',
  name: 'Glucosa',
  valueText: '108',
};
const LIPIDS = buildOrderStudy({
  studyId: 'perfil-lipidos',
  name: 'Perfil de lípidos',
});

interface ResultOptions {
  studies?: OrderStudy[];
  studyId?: string;
  arrange?: (device: TestDevice) => unknown;
}

async function renderResult({
  studies = [buildOrderStudy()],
  studyId,
  arrange,
}: ResultOptions = {}) {
  const app = await renderApp({
    isSignedIn: true,
    screen: 'ResultDetail',
    params: {orderId: 'order-1', studyId},
    arrange: device => {
      device.server.orders.publishOrder({studies});
      arrange?.(device);
    },
  });
  await advanceTime();
  return app;
}

describe('Result Detail', () => {
  it('opens the PDF of the given study with two API calls from a cold start', async () => {
    const {server} = await renderResult({
      studies: [buildOrderStudy(), LIPIDS],
      studyId: LIPIDS.studyId,
    });

    expect(
      screen.getByLabelText('Informe PDF de Perfil de lípidos'),
    ).toBeOnTheScreen();
    expect(server.getRequests('getOrder')).toHaveLength(1);
    expect(
      server.getRequests('getFileLink').map(({params}) => params.key),
    ).toEqual([LIPIDS.resultFileKey]);
  });

  it('opens the first ready study when none is given', async () => {
    await renderResult({
      studies: [buildOrderStudy({status: 'in_process'}), LIPIDS],
    });

    expect(
      screen.getByLabelText('Informe PDF de Perfil de lípidos'),
    ).toBeOnTheScreen();
  });

  it('switches to the timeline of a study that is not ready', async () => {
    await renderResult({
      studies: [buildOrderStudy({status: 'in_process'}), LIPIDS],
    });

    fireEvent.press(screen.getByRole('radio', {name: 'Química sanguínea'}));
    await advanceTime();

    expect(screen.getByLabelText(/^En proceso, paso actual/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Compartir'})).toBeNull();
  });

  it('saves the PDF under the name of the person, date and study', async () => {
    const {services} = await renderResult();

    await pressButton('Descargar');

    expect(services.files.savedFiles.getValue()).toMatchObject([
      {name: FILE_NAME},
    ]);
  });

  it('says when the PDF could not be saved', async () => {
    const {services} = await renderResult();
    jest
      .spyOn(services.files, 'saveFile')
      .mockRejectedValue(new Error('disk full'));

    await pressButton('Descargar');

    expect(
      screen.getByText(/^No pudimos guardar el archivo/),
    ).toBeOnTheScreen();
  });

  it('offers the PDF to the share sheet', async () => {
    const {services} = await renderResult();

    await pressButton('Compartir');

    expect(services.files.shareOffer.getValue()).toMatchObject({
      file: {name: FILE_NAME},
    });
  });

  it('deletes the PDF when the screen closes', async () => {
    const {services} = await renderResult();
    expect(services.files.temporaryFiles.size).toBe(1);

    await pressButton('Regresar');

    expect(services.files.temporaryFiles.size).toBe(0);
  });

  it('has no tabs when the lab sent no values', async () => {
    await renderResult();

    expect(screen.queryByRole('tab', {name: 'Valores'})).toBeNull();
  });

  it('shows the values in the second tab', async () => {
    await renderResult({studies: [buildOrderStudy({values: [GLUCOSE]})]});

    fireEvent.press(screen.getByRole('tab', {name: 'Valores'}));

    expect(screen.getByText('Glucosa')).toBeOnTheScreen();
    expect(screen.queryByTestId('pdf-view')).toBeNull();
  });

  it('offers to call the branch about a critical value, above the PDF', async () => {
    const {services} = await renderResult({
      studies: [
        buildOrderStudy({values: [{...GLUCOSE, flag: 'critical_high'}]}),
      ],
    });

    await pressButton('Llamar a la sucursal');

    expect(services.browser.externalUrls.getValue()).toEqual([
      'tel:+525550001000',
    ]);
  });

  it('opens the images of an imaging study', async () => {
    await renderResult({
      studies: [
        buildOrderStudy({
          imageSeries: [
            {key: 'image', modality: 'xray', width: 10, height: 10},
          ],
        }),
      ],
    });

    await pressButton(/Ver imágenes/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'ImageViewer',
      params: {orderId: 'order-1', studyId: 'quimica-sanguinea'},
    });
  });

  it('labels a correction with its date', async () => {
    await renderResult({
      studies: [buildOrderStudy({correctedAt: '2027-01-11T14:50:00Z'})],
    });

    expect(screen.getByText('Corregido el 11 ene 2027')).toBeOnTheScreen();
  });

  it('removes the PDF from the screen and the device when the result is withdrawn', async () => {
    const {server, services} = await renderResult();

    server.orders.publishOrder({
      studies: [buildOrderStudy({status: 'withdrawn'})],
    });
    act(() => services.push.emit({kind: 'data_changed'}));

    expect(
      await screen.findByText('Retiramos este resultado'),
    ).toBeOnTheScreen();
    expect(services.files.temporaryFiles.size).toBe(0);
  });

  it('reloads the order when its file is gone', async () => {
    const {server} = await renderResult({studies: [buildOrderStudy(), LIPIDS]});
    server.files.deleteFile(LIPIDS.resultFileKey!);
    server.orders.publishOrder({
      studies: [buildOrderStudy(), {...LIPIDS, resultFileKey: 'corrected-pdf'}],
    });

    fireEvent.press(screen.getByRole('radio', {name: 'Perfil de lípidos'}));
    await advanceTime();

    expect(
      await screen.findByLabelText('Informe PDF de Perfil de lípidos'),
    ).toBeOnTheScreen();
  });

  it('downloads the PDF on retry after an error', async () => {
    await renderResult({
      arrange: ({server}) => server.failNext('getFileLink', 'internal_error'),
    });

    await pressButton('Reintentar');

    expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
  });

  it('downloads the PDF by itself when the connection returns', async () => {
    const {services} = await renderResult({
      arrange: ({server}) => server.failNext('getFileLink', 'offline'),
    });

    await setIsConnected({services}, false);
    await setIsConnected({services}, true);

    expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
  });
});
