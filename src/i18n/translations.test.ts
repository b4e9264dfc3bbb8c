import {en} from './en';
import {es} from './es';

/** Lists each key path, followed by the placeholders that its text uses. */
function listKeys(value: unknown, path = ''): string[] {
  if (typeof value === 'string') {
    // A singular form may spell out its count.
    const placeholders = (value.match(/{{\w+/g) ?? []).filter(
      placeholder => placeholder !== '{{count',
    );
    return [[path, ...[...new Set(placeholders)].sort()].join(' ')];
  }
  return Object.entries(value as object).flatMap(([key, child]) =>
    listKeys(child, `${path}.${key}`),
  );
}

it('has the same keys and placeholders in Spanish and English', () => {
  expect(listKeys(en).sort()).toEqual(listKeys(es).sort());
});
