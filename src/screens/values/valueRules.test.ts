import {buildPoint, buildTextValue, buildValue} from '../../../dev/api/results';
import {dropOverlappingLabels, layOutChart} from './chartLayout';
import {layOutRangeBar} from './rangeBarLayout';
import {getDifference, sortBySeverity} from './valueRules';

const UPPER_LIMIT_ONLY = {
  referenceRange: '<150',
  rangeLow: undefined,
  rangeHigh: {value: 150, text: '150'},
};
const NO_RANGE = {
  referenceRange: undefined,
  rangeLow: undefined,
  rangeHigh: undefined,
  flag: undefined,
};

describe('sortBySeverity', () => {
  it('puts critical values first, then those out of range, then the rest in order', () => {
    const flags = [
      'normal',
      undefined,
      'low',
      'critical_high',
      'abnormal',
    ] as const;

    const actual = sortBySeverity(flags.map(flag => buildValue({flag})));

    expect(actual.map(({flag}) => flag)).toEqual([
      'critical_high',
      'low',
      'abnormal',
      'normal',
      undefined,
    ]);
  });
});

describe('getDifference', () => {
  it('has no floating-point noise', () => {
    expect(
      getDifference(
        buildValue({valueText: '0.82'}),
        buildValue({valueText: '1.1'}),
      ),
    ).toBe(-0.28);
  });

  it('is undefined for a bound', () => {
    expect(
      getDifference(buildValue({isInexact: true}), buildValue()),
    ).toBeUndefined();
  });
});

describe('layOutRangeBar', () => {
  it('places a value in proportion to its band', () => {
    const actual = layOutRangeBar(buildValue({valueText: '84.5'}))!;

    expect(actual.marker).toBeCloseTo((actual.bandStart + actual.bandEnd) / 2);
  });

  it.each(['150', '180'])(
    'ends the band of <150 at 150, with %s past it',
    valueText => {
      const actual = layOutRangeBar(
        buildValue({...UPPER_LIMIT_ONLY, valueText, flag: 'high'}),
      )!;

      expect(actual.bandStart).toBe(0);
      expect(actual.labels).toEqual([{position: actual.bandEnd, text: '<150'}]);
      expect(actual.marker).toBeGreaterThan(actual.bandEnd);
    },
  );

  it('keeps a value of 0 on the bar, below the band', () => {
    const actual = layOutRangeBar(buildValue({valueText: '0', flag: 'low'}))!;

    expect(actual.marker).toBeGreaterThan(0);
    expect(actual.marker).toBeLessThan(actual.bandStart);
  });

  it('draws no marker for a bound that may lie on either side', () => {
    const actual = layOutRangeBar(
      buildValue({
        valueText: '<80',
        numericValue: 80,
        isInexact: true,
        flag: undefined,
      }),
    );

    expect(actual).toMatchObject({marker: undefined});
  });

  it('draws no bar without a range', () => {
    expect(
      layOutRangeBar(buildValue({...NO_RANGE, valueText: '4'})),
    ).toBeUndefined();
  });

  it('draws no bar for text', () => {
    expect(
      layOutRangeBar(buildTextValue('Nitritos', 'Negativo')),
    ).toBeUndefined();
  });

  it('stays finite when the range has no width', () => {
    const zero = {value: 0, text: '0'};

    const actual = layOutRangeBar(
      buildValue({valueText: '0', rangeLow: zero, rangeHigh: zero}),
    )!;

    expect(actual.marker).toBe(actual.bandStart);
  });
});

describe('layOutChart', () => {
  const area = {left: 0, right: 100, top: 0, bottom: 100};

  it('spaces points by the time between them', () => {
    const points = ['2027-01-11', '2027-01-02', '2027-01-01'].map(day =>
      buildPoint(day, buildValue()),
    );

    const actual = layOutChart(points, area, 0);

    expect(actual.points.map(({x}) => x)).toEqual([0, 10, 100]);
  });

  it('draws one band while the range stays the same', () => {
    const points = ['2027-01-11', '2027-01-01'].map(day =>
      buildPoint(day, buildValue()),
    );

    expect(layOutChart(points, area, 0).bands).toEqual([
      {left: 0, right: 100, top: 8, bottom: 92},
    ]);
  });

  it('gives each range its own band, and none to a value without one', () => {
    const points = [
      buildPoint('2027-01-21', buildValue(UPPER_LIMIT_ONLY)),
      buildPoint('2027-01-11', buildValue(NO_RANGE)),
      buildPoint('2027-01-01', buildValue()),
    ];

    expect(layOutChart(points, area, 0).bands).toMatchObject([
      {left: 0, right: 25},
      {left: 75, right: 100, bottom: 100},
    ]);
  });

  it('plots neither a bound nor text', () => {
    const points = [
      buildValue(),
      buildValue({isInexact: true}),
      buildTextValue('Glucosa', 'Negativo'),
    ].map(value => buildPoint('2027-01-11', value));

    expect(layOutChart(points, area, 0).points).toMatchObject([
      {x: 50, point: points[0]},
    ]);
  });

  it('keeps the newest of two labels that would overlap', () => {
    expect(dropOverlappingLabels([0, 60, 90, 100], x => x, 30)).toEqual([
      0, 60, 100,
    ]);
  });
});
