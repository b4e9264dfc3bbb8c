import type {AnalytePoint} from '../../api/types.generated';
import {getExactNumber} from './valueRules';

export interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface PlottedPoint {
  point: AnalytePoint;
  x: number;
  y: number;
}

/** The reference range that applied from `left` to `right`. */
export type Band = PlotArea;

export interface ChartLayout {
  /** Oldest first. */
  points: PlottedPoint[];
  bands: Band[];
  /** The limits of the newest range. */
  limits: {y: number; text: string}[];
}

const VERTICAL_PADDING_SHARE = 0.08;

export function listPlottablePoints(points: AnalytePoint[]) {
  return points.filter(({value}) => getExactNumber(value) !== undefined);
}

function createScale(values: number[], start: number, end: number) {
  const min = Math.min(...values);
  const span = Math.max(...values) - min;
  return (value: number) =>
    start + (end - start) * (span === 0 ? 0.5 : (value - min) / span);
}

/**
 * Plots `newestFirst` on a true time axis, `inset` away from the sides of `area`. Each value gets
 * its own band, because a range changes with age or with the lab's method.
 */
export function layOutChart(
  newestFirst: AnalytePoint[],
  area: PlotArea,
  inset: number,
): ChartLayout {
  const oldestFirst = listPlottablePoints(newestFirst).reverse();
  const verticalPadding = (area.bottom - area.top) * VERTICAL_PADDING_SHARE;
  const scaleX = createScale(
    oldestFirst.map(({date}) => Date.parse(date)),
    area.left + inset,
    area.right - inset,
  );
  const scaleY = createScale(
    oldestFirst
      .flatMap(({value}) => [
        value.numericValue,
        value.rangeLow?.value,
        value.rangeHigh?.value,
      ])
      .filter(number => number !== undefined),
    area.bottom - verticalPadding,
    area.top + verticalPadding,
  );
  const points = oldestFirst.map(point => ({
    point,
    x: scaleX(Date.parse(point.date)),
    y: scaleY(point.value.numericValue ?? 0),
  }));

  const bands: Band[] = [];
  points.forEach(({point: {value}, x}, index) => {
    if (!value.rangeLow && !value.rangeHigh) {
      return;
    }
    const previous = points[index - 1];
    const next = points[index + 1];
    const band = {
      left: previous ? (previous.x + x) / 2 : area.left,
      right: next ? (x + next.x) / 2 : area.right,
      top: value.rangeHigh ? scaleY(value.rangeHigh.value) : area.top,
      bottom: value.rangeLow ? scaleY(value.rangeLow.value) : area.bottom,
    };
    const lastBand = bands[bands.length - 1];
    if (
      lastBand?.right === band.left &&
      lastBand.top === band.top &&
      lastBand.bottom === band.bottom
    ) {
      lastBand.right = band.right;
    } else {
      bands.push(band);
    }
  });

  const newestValue = oldestFirst[oldestFirst.length - 1]?.value;
  const limits = [newestValue?.rangeHigh, newestValue?.rangeLow]
    .filter(limit => limit !== undefined)
    .map(({value, text}) => ({y: scaleY(value), text}));
  return {points, bands, limits};
}

/** Keeps the items whose labels, `minDistance` long, do not overlap. The last one always stays. */
export function dropOverlappingLabels<Item>(
  items: Item[],
  getPosition: (item: Item) => number,
  minDistance: number,
): Item[] {
  return items.reduceRight<Item[]>((kept, item) => {
    const [next] = kept;
    const hasRoom =
      !next || Math.abs(getPosition(next) - getPosition(item)) >= minDistance;
    return hasRoom ? [item, ...kept] : kept;
  }, []);
}
