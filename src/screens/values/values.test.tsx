import {fireEvent, screen} from '@testing-library/react-native';

import {ANA} from '../../../dev/api/auth';
import {buildOrderStudy} from '../../../dev/api/orders';
import {buildPoint, buildTextValue, buildValue} from '../../../dev/api/results';
import {setIsConnected} from '../../../dev/testing/interactions';
import {advanceTime, renderApp} from '../../../dev/testing/renderApp';
import type {AnalyteSeries, ResultValue} from '../../api/types.generated';

const HISTORY_PARAMS = {personId: ANA.id, analyteCode: 'GLU'};

async function openValues(values: ResultValue[]) {
  const app = await renderApp({
    isSignedIn: true,
    screen: 'ResultDetail',
    params: {orderId: 'order-1'},
    arrange: ({server}) =>
      server.orders.publishOrder({studies: [buildOrderStudy({values})]}),
  });
  fireEvent.press(screen.getByRole('tab', {name: 'Valores'}));
  return app;
}

function openHistory(...series: AnalyteSeries[]) {
  return renderApp({
    isSignedIn: true,
    screen: 'AnalyteHistory',
    params: HISTORY_PARAMS,
    arrange: ({server}) => server.results.analyteSeries.push(...series),
  });
}

describe('ResultValues', () => {
  it('reads each value to a screen reader, out of range first', async () => {
    await openValues([
      buildValue({
        name: 'Creatinina',
        valueText: '0.50',
        referenceRange: '0.50-1.10',
      }),
      buildValue({valueText: '108', flag: 'high'}),
    ]);

    const rows = screen.getAllByRole('button', {name: /Referencia/});

    expect(rows[0]).toHaveAccessibleName(
      'Glucosa, 108 mg/dL, Alto, Referencia: 70-99',
    );
    expect(rows[1]).toHaveAccessibleName(
      'Creatinina, 0.50 mg/dL, En rango, Referencia: 0.50-1.10',
    );
    expect(screen.getByText('1 de 2 valores fuera de rango')).toBeOnTheScreen();
  });

  it('never calls a value without a flag in range', async () => {
    await openValues([
      buildTextValue('Nitritos', 'Negativo'),
      buildTextValue('Leucocitos', '4'),
    ]);

    expect(screen.getByText('2 valores')).toBeOnTheScreen();
    expect(screen.queryByText(/en rango/i)).toBeNull();
    expect(
      screen.queryByTestId('range-bar', {includeHiddenElements: true}),
    ).toBeNull();
  });

  it('calls the branch about a critical value', async () => {
    const {services} = await openValues([
      buildValue({valueText: '38', flag: 'critical_low'}),
    ]);
    const dialPhone = jest.spyOn(services.browser, 'dialPhone');

    fireEvent.press(screen.getByRole('button', {name: 'Llamar a Del Valle'}));
    await advanceTime();

    expect(dialPhone).toHaveBeenCalledWith('+525550001000');
  });

  it('shows the number of the branch on a device that cannot dial', async () => {
    const {services} = await openValues([
      buildValue({valueText: '38', flag: 'critical_low'}),
    ]);
    jest
      .spyOn(services.browser, 'dialPhone')
      .mockRejectedValue(new Error('no dialer'));

    fireEvent.press(screen.getByRole('button', {name: 'Llamar a Del Valle'}));

    expect(await screen.findByText(/Marca al 55 5000 1000/)).toBeOnTheScreen();
  });

  it('offers no call for a value that is only high', async () => {
    await openValues([buildValue({valueText: '108', flag: 'high'})]);

    expect(screen.queryByRole('button', {name: /Llamar/})).toBeNull();
  });

  it('opens the history of the pressed analyte for the person of the order', async () => {
    const {server} = await openValues([buildValue()]);

    fireEvent.press(screen.getByRole('button', {name: /^Glucosa/}));
    await advanceTime();

    expect(server.getRequests('getAnalyteHistory')).toMatchObject([
      {params: HISTORY_PARAMS},
    ]);
  });
});

describe('AnalyteHistory', () => {
  it('shows the change, the chart and the same data as a list', async () => {
    await openHistory({
      unit: 'mg/dL',
      points: [
        buildPoint('2027-01-11', buildValue({valueText: '108', flag: 'high'})),
        buildPoint('2026-10-14', buildValue({valueText: '113', flag: 'high'})),
      ],
    });

    expect(
      screen.getByText('5 mg/dL menos que el 14 oct 2026'),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('img', {name: /^Gráfica de 2 resultados/}),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {
        name: /^14 de octubre de 2026, 113 mg\/dL, Alto/,
      }),
    ).toBeOnTheScreen();
  });

  it('never compares values in different units', async () => {
    await openHistory(
      {
        unit: 'mmol/L',
        points: [
          buildPoint(
            '2027-01-11',
            buildValue({valueText: '5.5', unit: 'mmol/L'}),
          ),
        ],
      },
      {
        unit: 'mg/dL',
        points: [buildPoint('2026-10-14', buildValue({valueText: '99'}))],
      },
    );

    expect(screen.getByText('Historial en mmol/L')).toBeOnTheScreen();
    expect(screen.getByText('Historial en mg/dL')).toBeOnTheScreen();
    expect(screen.getByText('Último en mg/dL · Ana')).toBeOnTheScreen();
    expect(screen.queryByRole('img', {name: /Gráfica/})).toBeNull();
  });

  it('says when it was last updated while offline', async () => {
    const app = await openHistory({
      points: [buildPoint('2027-01-11', buildValue())],
    });

    await setIsConnected(app, false);

    expect(screen.getByText(/^Última actualización/)).toBeOnTheScreen();
  });

  it('explains an empty history', async () => {
    await openHistory();

    expect(screen.getByText('Aún no hay historial')).toBeOnTheScreen();
  });

  it('asks a visitor to sign in and requests nothing', async () => {
    const {server} = await renderApp({
      screen: 'AnalyteHistory',
      params: HISTORY_PARAMS,
    });

    expect(
      screen.getByRole('button', {name: 'Iniciar sesión'}),
    ).toBeOnTheScreen();
    expect(server.getRequests('getAnalyteHistory')).toEqual([]);
  });
});
