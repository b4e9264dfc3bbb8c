import {mergePreparation} from './preparation';

const noAlcohol = {kind: 'alcohol', title: 'Sin alcohol'} as const;

it('takes the longest fast', () => {
  expect(
    mergePreparation([{fastingHours: 8}, {}, {fastingHours: 12}]).fastingHours,
  ).toBe(12);
});

it('lists a shared step or note once', () => {
  const study = {restrictions: [noAlcohol], preparation: 'Trae tu orden.'};
  expect(mergePreparation([study, study])).toEqual({
    fastingHours: 0,
    restrictions: [noAlcohol],
    notes: ['Trae tu orden.'],
  });
});

it('keeps steps that differ only in their detail', () => {
  const restrictions = [
    {...noAlcohol, detail: '24 horas'},
    {...noAlcohol, detail: '72 horas'},
  ];
  expect(mergePreparation([{restrictions}]).restrictions).toEqual(restrictions);
});
