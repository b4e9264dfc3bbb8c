import type {OrderInput} from '../src/api/types.generated';
import {expect, test} from './support';
import {ACCESS_CODE, publishOrder} from './support/orders';

function buildGlucoseOrder(
  date: string,
  valueText: string,
): Partial<OrderInput> {
  const values = [
    {
      analyteCode: 'GLU',
      name: 'Glucosa',
      valueText,
      unit: 'mg/dL',
      referenceRange: '70 a 99',
    },
  ];
  return {date, studies: [{studyId: 'glucosa', status: 'validated', values}]};
}

test('a value leads to its history, and a past value to its result', async ({
  app,
  page,
  account,
}) => {
  await publishOrder(
    account.patient,
    buildGlucoseOrder('2025-04-06T14:00:00Z', '97'),
  );
  const order = await publishOrder(
    account.patient,
    buildGlucoseOrder('2025-10-14T14:00:00Z', '108'),
  );
  await app.launchAs(account);
  await app.openScreen('ResultDetail', {orderId: order.id});
  await page.getByRole('tab', {name: 'Valores'}).click();

  await app.getButton('Glucosa, 108 mg/dL, Alto, Referencia: 70 a 99').click();

  await expect(app.getByText('11 mg/dL más que el 6 abr 2025')).toBeVisible();
  await expect(
    page.getByRole('img', {name: /^Gráfica de 2 resultados/}),
  ).toBeVisible();

  await app.getButton(/^6 de abril de 2025, 97 mg\/dL, En rango/).click();
  await page.getByRole('tab', {name: 'Valores'}).click();
  await expect(app.getByText('1 valor en rango')).toBeVisible();
});

test('a guest sees the values but no history', async ({app, page, account}) => {
  const order = await publishOrder(
    account.patient,
    buildGlucoseOrder('2025-10-14T14:00:00Z', '108'),
  );
  await app.launch();
  await app.getButton('Consultar resultados con folio').click();
  await app.getField('Folio').fill(order.folio);
  await app.getField('Código de acceso').fill(ACCESS_CODE);
  await app.getButton('Ver resultados').click();

  await page.getByRole('tab', {name: 'Valores'}).click();

  await expect(page.getByRole('group', {name: /^Glucosa, 108/})).toBeVisible();
  await expect(app.getButton(/^Glucosa, 108/)).toHaveCount(0);
});
