import {findBirthDateError, getAge} from './birthDate';

const TODAY = '2027-01-11';

describe('findBirthDateError', () => {
  it.each([
    ['1968-03-01', undefined],
    [TODAY, undefined],
    [' ', 'missing'],
    ['31/02/1990', 'invalid'],
    ['2027-01-12', 'future'],
    ['1078-03-01', 'tooEarly'],
  ])('maps %p to %p', (value, expected) => {
    expect(findBirthDateError(value, TODAY)).toBe(expected);
  });
});

describe('getAge', () => {
  it.each([
    ['2019-01-11', 8],
    ['2019-01-12', 7],
    ['2026-12-31', 0],
  ])('counts the completed years since %s', (birthDate, expected) => {
    expect(getAge(birthDate, TODAY)).toBe(expected);
  });
});
