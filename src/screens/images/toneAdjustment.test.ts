import fc from 'fast-check';
import {type BlendLayer, getBlendLayers, NEUTRAL_TONE} from './toneAdjustment';

const clampUnit = (value: number) => Math.min(Math.max(value, 0), 1);

/** The formulas of the W3C Compositing and Blending specification. */
function applyLayer(backdrop: number, {mode, level}: BlendLayer) {
  return clampUnit(
    {
      multiply: backdrop * level,
      screen: backdrop + level - backdrop * level,
      'color-dodge': backdrop / (1 - level),
      'color-burn': 1 - (1 - backdrop) / level,
    }[mode],
  );
}

describe('getBlendLayers', () => {
  it('adds no layer for the neutral tone', () => {
    expect(getBlendLayers(NEUTRAL_TONE)).toEqual([]);
  });

  it('matches the brightness and contrast filters that Android applies', () => {
    const multiplier = fc.double({min: 0.4, max: 2.5, noNaN: true});
    const level = fc.double({min: 0, max: 1, noNaN: true});
    fc.assert(
      fc.property(
        multiplier,
        multiplier,
        level,
        (brightness, contrast, input) => {
          const expected = clampUnit(
            (input * brightness - 0.5) * contrast + 0.5,
          );

          const actual = getBlendLayers({brightness, contrast}).reduce(
            applyLayer,
            input,
          );

          expect(actual).toBeCloseTo(expected, 6);
        },
      ),
      {seed: 1},
    );
  });
});
