import type {
  BillingDetails,
  Invoice,
  PaymentFailureReason,
  Purchase,
  PurchaseItem,
  PurchaseItemInput,
} from '../../src/api/types.generated';
import {createCartItem, getTotalCentavos} from '../../src/utils/cart';
import {toDecimalAmount} from '../../src/utils/money';
import {ANA} from './auth';
import {createStudies} from './catalogData';
import {ProblemError} from './problem';
import type {FakeApiServer} from './server';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const getTimeIn = (delayMs: number) =>
  new Date(Date.now() + delayMs).toISOString();

export function buildCartItem(
  studyId: string,
  quantity = 1,
  forPersonId: string | null = null,
) {
  const study = createStudies().find(({id}) => id === studyId)!;
  return createCartItem(study, forPersonId, quantity);
}

/** Returns one unused glucose test for Ana, with `overrides`. */
export function buildPurchaseItem(
  overrides: Partial<PurchaseItem> = {},
): PurchaseItem {
  const quantity = overrides.quantity ?? 1;
  return {
    studyId: 'glucosa',
    name: 'Glucosa en sangre',
    forPersonId: ANA.id,
    personName: 'Ana Ramírez Soto',
    quantity,
    unitPriceMXN: '95.00',
    remainingUnitCount: quantity,
    bookableUnitCount: quantity,
    ...overrides,
  };
}

/** Returns a purchase that was paid just now, with `overrides`. */
export function buildPurchase(overrides: Partial<Purchase> = {}): Purchase {
  const items = overrides.items ?? [buildPurchaseItem()];
  return {
    id: 'purchase-1',
    folio: 'K7M2P9XQ4D',
    items,
    totalMXN: toDecimalAmount(getTotalCentavos(items)),
    status: 'paid',
    wantsInvoice: false,
    isRefundDue: false,
    createdAt: getTimeIn(0),
    paidAt: getTimeIn(0),
    expiresAt: getTimeIn(90 * DAY_MS),
    ...overrides,
  };
}

function buildPendingPurchase(id: string, items: PurchaseItemInput[]) {
  return buildPurchase({
    id,
    items: items.map(item =>
      buildPurchaseItem({...item, remainingUnitCount: 0, bookableUnitCount: 0}),
    ),
    status: 'pending',
    paymentUrl: `https://pay.example/${id}`,
    paymentDeadline: getTimeIn(15 * MINUTE_MS),
    paidAt: undefined,
    expiresAt: undefined,
  });
}

function settlePurchase(purchase: Purchase, outcome: Partial<Purchase>) {
  const closedPage = {paymentUrl: undefined, paymentDeadline: undefined};
  Object.assign(purchase, closedPage, outcome);
}

/** Registers the area's routes, and returns the data that tests arrange and inspect. */
export function registerPurchasesRoutes(server: FakeApiServer) {
  /** Newest first. */
  const purchases: Purchase[] = [];
  const invoices: Invoice[] = [];
  const saved: {billingDetails?: BillingDetails} = {};
  const purchasesByKey = new Map<string, Purchase>();

  server.handle('createPurchase', ({params, body}) => {
    const idempotencyKey = params['Idempotency-Key'];
    const existing = purchasesByKey.get(idempotencyKey);
    if (existing) {
      return existing;
    }
    const id = `purchase-${purchases.length + 1}`;
    const purchase = buildPendingPurchase(id, body.items);
    purchase.wantsInvoice = body.wantsInvoice;
    saved.billingDetails = body.billingDetails ?? saved.billingDetails;
    purchasesByKey.set(idempotencyKey, purchase);
    purchases.unshift(purchase);
    return purchase;
  });
  server.handle('getPurchase', ({params}) => {
    const purchase = purchases.find(({id}) => id === params.purchaseId);
    if (!purchase) {
      throw new ProblemError('not_found');
    }
    return purchase;
  });
  server.handle('listPurchases', () => ({items: purchases}));
  server.handle('getSavedBillingDetails', () => saved);
  server.handle('listInvoices', ({params: {orderId}}) => ({
    items: invoices.filter(invoice => !orderId || invoice.orderId === orderId),
  }));

  return {
    purchases,
    invoices,
    saved,
    approvePayment(purchase = purchases[0]) {
      settlePurchase(purchase, {
        status: 'paid',
        failureReason: undefined,
        paidAt: getTimeIn(0),
        expiresAt: getTimeIn(90 * DAY_MS),
        items: purchase.items.map(item => ({
          ...item,
          remainingUnitCount: item.quantity,
          bookableUnitCount: item.quantity,
        })),
      });
    },
    failPayment(failureReason: PaymentFailureReason, purchase = purchases[0]) {
      settlePurchase(purchase, {status: 'failed', failureReason});
    },
  };
}
