import type {ResultValueInput} from '../../src/api/types.generated';
import {captureScreen, expect, test} from '../support';
import {publishOrder} from '../support/orders';

const GLUCOSE = {
  analyteCode: 'GLU',
  name: 'Glucosa',
  unit: 'mg/dL',
  referenceRange: '70-99',
};
const UNUSUAL_VALUES: ResultValueInput[] = [
  {
    analyteCode: 'NIT',
    name: 'Nitritos',
    valueText: 'Negativo',
    referenceRange: 'Negativo',
  },
  {
    analyteCode: 'TG',
    name: 'Triglicéridos',
    valueText: '150',
    unit: 'mg/dL',
    referenceRange: '<150',
  },
  {
    analyteCode: 'PCR',
    name: 'Proteína C reactiva de alta sensibilidad en suero',
    valueText: '<5',
    unit: 'mg/L',
    referenceRange: '2–10',
  },
  {
    analyteCode: 'HDL',
    name: 'Colesterol HDL',
    valueText: '58',
    unit: 'mg/dL',
    referenceRange: 'mayor a 40',
  },
  {
    analyteCode: 'FER',
    name: 'Ferritina',
    valueText: '>1000',
    unit: 'ng/mL',
    referenceRange: '0–1000',
  },
  {
    analyteCode: 'SED',
    name: 'Sedimento',
    valueText: 'Escasas células epiteliales y cristales de oxalato de calcio',
  },
];

function buildStudies(values: ResultValueInput[]) {
  return [{studyId: 'quimica-sanguinea', status: 'validated' as const, values}];
}

test('values and history', async ({app, page, sampleAccount}) => {
  await app.launchAs(sampleAccount);
  await app.openScreen('ResultDetail', {
    orderId: 'sample-today',
    studyId: 'quimica-sanguinea',
  });
  await page.getByRole('tab', {name: 'Valores'}).click();
  await captureScreen(page, 'values-list');

  await app.getButton(/^Glucosa,/).click();
  await expect(page.getByRole('img', {name: /^Gráfica/})).toBeVisible();
  await captureScreen(page, 'values-history');
  await app.setOffline(true);
  await captureScreen(page, 'values-history-offline');
  await app.setOffline(false);
  await captureScreen(
    page,
    'values-history-list',
    app.getButton(/, 97 mg\/dL/),
  );

  await app.openScreen('ResultDetail', {orderId: 'sample-critical'});
  await page.getByRole('tab', {name: 'Valores'}).click();
  await captureScreen(page, 'values-critical');

  await app.openScreen('ResultDetail', {orderId: 'sample-corrected'});
  await page.getByRole('tab', {name: 'Valores'}).click();
  await captureScreen(page, 'values-corrected');
});

test('unusual values and several units', async ({app, page, account}) => {
  const order = await publishOrder(account.patient, {
    studies: buildStudies(UNUSUAL_VALUES),
  });
  for (const [date, value] of [
    ['2024-02-01', {valueText: '99'}],
    ['2024-03-01', {valueText: '112'}],
    ['2025-01-15', {valueText: '104', referenceRange: '74-106'}],
    [
      '2023-06-01',
      {valueText: '5.5', unit: 'mmol/L', referenceRange: '3.9-5.5'},
    ],
  ] as const) {
    await publishOrder(account.patient, {
      date: `${date}T14:00:00Z`,
      studies: buildStudies([{...GLUCOSE, ...value}]),
    });
  }
  await app.launchAs(account);
  await app.openScreen('ResultDetail', {orderId: order.id});
  await page.getByRole('tab', {name: 'Valores'}).click();
  await captureScreen(page, 'values-unusual');

  await app.getButton(/^Triglicéridos,/).click();
  await expect(app.getByText(/^Con tu siguiente resultado/)).toBeVisible();
  await captureScreen(page, 'values-history-single');

  await app.openScreen('AnalyteHistory', {
    personId: account.patient.id,
    analyteCode: 'GLU',
  });
  await expect(app.getByText('Historial en mmol/L')).toBeVisible();
  await captureScreen(page, 'values-history-units');
});

test('history states', async ({app, page, account}) => {
  const openHistory = (analyteCode: string) =>
    app.openScreen('AnalyteHistory', {
      personId: account.patient.id,
      analyteCode,
    });
  await app.launchAsVisitor();
  await openHistory('GLU');
  await captureScreen(page, 'values-history-signed-out');

  await app.launchAs(account);
  await openHistory('empty');
  await expect(app.getByText('Aún no hay historial')).toBeVisible();
  await captureScreen(page, 'values-history-empty');

  await app.failRequests('/analyte-history');
  await openHistory('error');
  await expect(app.getButton('Reintentar')).toBeVisible();
  await captureScreen(page, 'values-history-error');

  await app.holdRequests('/analyte-history');
  await openHistory('loading');
  await captureScreen(page, 'values-history-loading');
});
