/** Multipliers as in CSS filters: 1 changes nothing. */
export interface ToneAdjustment {
  brightness: number;
  contrast: number;
}

export const NEUTRAL_TONE: ToneAdjustment = {brightness: 1, contrast: 1};

export interface BlendLayer {
  mode: 'multiply' | 'color-dodge' | 'screen' | 'color-burn';
  /** The layer's uniform grey, from 0 to 1. */
  level: number;
}

/**
 * Expresses `tone` as grey layers to blend over an image, for iOS, whose `filter` style has no
 * contrast. Contrast about mid-grey equals a gain about black followed by a gain about white.
 */
export function getBlendLayers({
  brightness,
  contrast,
}: ToneAdjustment): BlendLayer[] {
  const gainAboutWhite = (1 + contrast) / 2;
  const gainAboutBlack = (brightness * contrast) / gainAboutWhite;
  const layers: BlendLayer[] = [];
  if (gainAboutBlack < 1) {
    layers.push({mode: 'multiply', level: gainAboutBlack});
  } else if (gainAboutBlack > 1) {
    layers.push({mode: 'color-dodge', level: 1 - 1 / gainAboutBlack});
  }
  if (gainAboutWhite < 1) {
    layers.push({mode: 'screen', level: 1 - gainAboutWhite});
  } else if (gainAboutWhite > 1) {
    layers.push({mode: 'color-burn', level: 1 / gainAboutWhite});
  }
  return layers;
}
