import {fieldLimits} from '../api/constraints.generated';
import type {PurchaseItemInput, Study} from '../api/types.generated';
import {parseCentavos} from './money';

export const MAX_QUANTITY = fieldLimits.PurchaseItemInput.quantity.maximum;
export const MAX_LINE_COUNT = fieldLimits.PurchaseInput.items.maxItems;

/** Identifies a line of the cart. */
export interface CartLineKey {
  studyId: string;
  /** null is the account holder, who has no ID while still a visitor. */
  forPersonId: string | null;
}

export interface CartLine extends CartLineKey {
  quantity: number;
}

/** A line with the name and price that the patient saw, so that the cart needs no catalog. */
export interface CartItem extends CartLine {
  name: string;
  englishName?: string;
  unitPriceMXN: string;
}

export function createCartItem(
  study: Study,
  forPersonId: string | null = null,
  quantity = 1,
): CartItem {
  return {
    studyId: study.id,
    forPersonId,
    quantity,
    name: study.name,
    englishName: study.english?.name,
    unitPriceMXN: study.priceMXN,
  };
}

export function isSameLine(first: CartLineKey, second: CartLineKey): boolean {
  return (
    first.studyId === second.studyId && first.forPersonId === second.forPersonId
  );
}

/** Returns a React key for the line of a cart or a purchase. */
export function getLineKey({studyId, forPersonId}: CartLineKey): string {
  return `${studyId}/${forPersonId}`;
}

export function getTotalCentavos(
  items: readonly Pick<CartItem, 'unitPriceMXN' | 'quantity'>[],
): number {
  return items.reduce(
    (total, item) => total + parseCentavos(item.unitPriceMXN) * item.quantity,
    0,
  );
}

/** Joins the items that share a study and a person, up to `MAX_QUANTITY`. */
export function mergeItems(items: readonly CartItem[]): CartItem[] {
  const merged: CartItem[] = [];
  for (const item of items) {
    const existing = merged.find(other => isSameLine(other, item));
    if (existing) {
      existing.quantity += item.quantity;
    } else {
      merged.push({...item});
    }
  }
  return merged.map(item => ({
    ...item,
    quantity: Math.min(item.quantity, MAX_QUANTITY),
  }));
}

/** Moves each study's lines next to its first one. */
export function groupByStudy(items: readonly CartItem[]): CartItem[] {
  const studyIds = new Set(items.map(item => item.studyId));
  return [...studyIds].flatMap(studyId =>
    items.filter(item => item.studyId === studyId),
  );
}

/** Takes the quantities of `lines` out of `items`, and leaves everything else. */
export function subtractLines(
  items: readonly CartItem[],
  lines: readonly CartLine[],
): CartItem[] {
  return items
    .map(item => {
      const paidLine = lines.find(line => isSameLine(line, item));
      return {...item, quantity: item.quantity - (paidLine?.quantity ?? 0)};
    })
    .filter(item => item.quantity > 0);
}

export function toPurchaseItems(
  items: readonly CartItem[],
  patientId: string,
): PurchaseItemInput[] {
  return items.map(({studyId, forPersonId, quantity, unitPriceMXN}) => ({
    studyId,
    forPersonId: forPersonId ?? patientId,
    quantity,
    unitPriceMXN,
  }));
}

export function toCartLines(
  items: readonly PurchaseItemInput[],
  patientId: string | undefined,
): CartLine[] {
  return items.map(({studyId, forPersonId, quantity}) => ({
    studyId,
    forPersonId: forPersonId === patientId ? null : forPersonId,
    quantity,
  }));
}

export function hasSameLines(
  first: readonly CartLine[],
  second: readonly CartLine[],
): boolean {
  return (
    first.length === second.length &&
    first.every(line =>
      second.some(
        other => isSameLine(line, other) && line.quantity === other.quantity,
      ),
    )
  );
}
