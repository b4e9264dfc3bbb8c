import type {Purchase, PurchaseItem} from '../../../api/types.generated';

/** The units of one purchase that one person can still book. */
export interface PrepaidVisit {
  purchase: Purchase;
  forPersonId: string;
  /** One item for each study. */
  items: PurchaseItem[];
}

const getExpiry = ({expiresAt = ''}: Purchase) => Date.parse(expiresAt);

/** Returns what can be booked with `paidPurchases`, the purchase that expires first at the front. */
export function listPrepaidVisits(paidPurchases: Purchase[]): PrepaidVisit[] {
  return [...paidPurchases]
    .sort((a, b) => getExpiry(a) - getExpiry(b))
    .flatMap(splitByPerson);
}

function splitByPerson(purchase: Purchase): PrepaidVisit[] {
  const items = purchase.items.filter(item => item.bookableUnitCount > 0);
  const personIds = new Set(items.map(item => item.forPersonId));
  return [...personIds].map(forPersonId => {
    const personItems = items.filter(item => item.forPersonId === forPersonId);
    const itemsByStudy = new Map(personItems.map(item => [item.studyId, item]));
    return {purchase, forPersonId, items: [...itemsByStudy.values()]};
  });
}

export function listStudyIds(visit: PrepaidVisit): string[] {
  return visit.items.map(item => item.studyId);
}

/** Returns the purchases that pay for every one of `studyIds`, `preferredId` first. */
export function listPayingPurchases(
  personVisits: PrepaidVisit[],
  studyIds: string[],
  preferredId?: string,
): Purchase[] {
  const getRank = ({id}: Purchase) => (id === preferredId ? 0 : 1);
  return personVisits
    .filter(visit => studyIds.every(id => listStudyIds(visit).includes(id)))
    .map(visit => visit.purchase)
    .sort((a, b) => getRank(a) - getRank(b));
}

export function findPurchaseValidAt(purchases: Purchase[], slotStart: string) {
  return purchases.find(
    purchase => Date.parse(slotStart) <= getExpiry(purchase),
  );
}

export function getLatestExpiry(purchases: Purchase[]): string | undefined {
  return [...purchases].sort((a, b) => getExpiry(b) - getExpiry(a))[0]
    ?.expiresAt;
}
