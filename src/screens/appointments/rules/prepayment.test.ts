import {buildPurchase, buildPurchaseItem} from '../../../../dev/api/purchases';
import {
  findPurchaseValidAt,
  listPayingPurchases,
  listPrepaidVisits,
  listStudyIds,
} from './prepayment';

const sooner = buildPurchase({id: 'sooner', expiresAt: '2027-01-20T00:00:00Z'});
const later = buildPurchase({id: 'later', expiresAt: '2027-03-20T00:00:00Z'});
const visits = listPrepaidVisits([later, sooner]);

it('lists one visit for each person with bookable units', () => {
  const items = [
    buildPurchaseItem({forPersonId: 'ana'}),
    buildPurchaseItem({forPersonId: 'ana'}),
    buildPurchaseItem({forPersonId: 'mateo', studyId: 'perfil-lipidos'}),
    buildPurchaseItem({forPersonId: 'lucia', bookableUnitCount: 0}),
  ];

  const actual = listPrepaidVisits([buildPurchase({items})]);

  expect(actual.map(visit => [visit.forPersonId, listStudyIds(visit)])).toEqual(
    [
      ['ana', ['glucosa']],
      ['mateo', ['perfil-lipidos']],
    ],
  );
});

it('spends the purchase that expires first', () => {
  expect(listPayingPurchases(visits, ['glucosa'])).toEqual([sooner, later]);
});

it('prefers the purchase that the patient chose', () => {
  expect(listPayingPurchases(visits, ['glucosa'], 'later')).toEqual([
    later,
    sooner,
  ]);
});

it('ignores a purchase that lacks one of the studies', () => {
  expect(listPayingPurchases(visits, ['glucosa', 'perfil-lipidos'])).toEqual(
    [],
  );
});

it('skips a purchase that expires before the slot', () => {
  expect(findPurchaseValidAt([sooner, later], '2027-01-20T00:15:00Z')).toBe(
    later,
  );
});
