import {randomInt, randomUUID} from 'node:crypto';

import type {Page} from '@playwright/test';

import {TEST_CARDS} from '../../dev/preview/testCards';
import type {
  InvoiceInput,
  Purchase,
  Study,
  StudyInput,
  Voucher,
} from '../../src/api/types.generated';
import {labClient, type Account} from './apiClient';
import {uploadFile, uploadReport} from './orders';
import type {PreviewApp} from './previewApp';

/** The text of the PDF that `publishInvoice` uploads. */
export const INVOICE_TEXT = 'Factura de prueba';

export interface PurchaseLine {
  studyId: string;
  /** The account holder when absent. */
  forPersonId?: string;
  quantity?: number;
}

/** Starts a checkout at the catalog's prices, and submits no card. */
export async function createPendingPurchase(
  {api, patient}: Account,
  lines: PurchaseLine[],
): Promise<Purchase> {
  const studies = await api.request<Study[]>('GET', '/studies');
  const items = lines.map(line => ({
    forPersonId: patient.id,
    quantity: 1,
    unitPriceMXN: studies.find(({id}) => id === line.studyId)?.priceMXN,
    ...line,
  }));
  return api.request('POST', '/purchases', {items, wantsInvoice: false});
}

/** Buys `lines` with a test card, and returns the purchase as it then stands. */
export async function createPurchase(
  account: Account,
  lines: PurchaseLine[],
  card: keyof typeof TEST_CARDS,
): Promise<Purchase> {
  const {id, paymentUrl} = await createPendingPurchase(account, lines);
  await fetch(paymentUrl!, {
    method: 'POST',
    body: new URLSearchParams({
      number: TEST_CARDS[card].number,
      expiry: '12/99',
      securityCode: '123',
    }),
  });
  return account.api.request('GET', `/purchases/${id}`);
}

export function createPaidPurchase(account: Account, lines: PurchaseLine[]) {
  return createPurchase(account, lines, 'approved');
}

/** Publishes an invoice. `overrides` names its `patientId`, `purchaseId` or `orderId`. */
export async function publishInvoice(overrides: Partial<InvoiceInput>) {
  const xml = Buffer.from('<?xml version="1.0"?><Comprobante Version="4.0"/>');
  const invoice: InvoiceInput = {
    folio: `A-${randomInt(10_000, 100_000)}`,
    uuidFiscal: randomUUID(),
    totalMXN: '575.00',
    issuedAt: new Date().toISOString(),
    pdfKey: await uploadReport(INVOICE_TEXT),
    xmlKey: await uploadFile('application/xml', xml),
    ...overrides,
  };
  await labClient.request('PUT', `/lab/invoices/${randomUUID()}`, invoice);
  return invoice;
}

/** Publishes a study that no other test uses. Inactive, it leaves the shared catalog. */
export function publishTestStudy(id: string, priceMXN: string, active = true) {
  const study: StudyInput = {
    name: 'Zinc de prueba',
    category: 'blood',
    description: '',
    sampleType: 'Sangre',
    turnaroundDays: 1,
    requiresAppointment: false,
    priceMXN,
    active,
  };
  return labClient.request('PUT', `/lab/studies/${id}`, study);
}

export async function redeemUnits(folio: string, unitCount: number) {
  const path = `/lab/vouchers/${folio}`;
  const {units} = await labClient.request<Voucher>('GET', path);
  await labClient.request('POST', `${path}/redemptions`, {
    branchId: 'del-valle',
    unitIds: units.slice(-unitCount).map(unit => unit.id),
  });
}

/** Adds each study from its own screen, then opens the cart. */
export async function fillCart(app: PreviewApp, ...studyIds: string[]) {
  for (const studyId of studyIds) {
    await app.openScreen('StudyDetail', {studyId});
    await app.getButton('Agregar al carrito').click();
    await app.openTab('Studies');
  }
  await app.getButton(/^Carrito/).click();
}

/** Types the invoice data as a patient would, leaving its normalization to the server. */
export async function fillBillingDetails(app: PreviewApp, page: Page) {
  await app.getField('RFC').fill('tove 850615-ab1');
  await app.getField('Nombre o razón social').fill('Elena Torres Vega');
  await app.getField('Código postal fiscal').fill('03100');
  await app.getButton(/^Régimen fiscal/).click();
  await page.getByRole('radio', {name: /^605/}).click();
}

export function getCardPage(page: Page) {
  return page.frameLocator('[data-testid=in-app-browser]');
}

export async function submitCard(page: Page, card: keyof typeof TEST_CARDS) {
  const cardPage = getCardPage(page);
  await cardPage.getByLabel('Número de tarjeta').fill(TEST_CARDS[card].number);
  await cardPage.getByLabel('Vencimiento').fill('12/99');
  await cardPage.getByLabel('CVV').fill('123');
  await cardPage.getByRole('button', {name: /^Pagar/}).click();
}
