export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` move the image's centre away from the viewport's, in points. */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export interface ZoomLimits {
  viewport: Size;
  /** The image's size at scale 1. */
  frame: Size;
  maxScale: number;
}

export const NO_ZOOM: Zoom = {scale: 1, x: 0, y: 0};
const SMALLEST_MAX_SCALE = 4;

/** Fits `image` in `viewport`, and allows zooming until one pixel covers one point. */
export function getZoomLimits(image: Size, viewport: Size): ZoomLimits {
  const fitScale = Math.min(
    viewport.width / image.width,
    viewport.height / image.height,
  );
  return {
    viewport,
    frame: {width: image.width * fitScale, height: image.height * fitScale},
    maxScale: Math.max(SMALLEST_MAX_SCALE, 1 / fitScale),
  };
}

/** Returns how far the image can move before an edge leaves the viewport's edge. */
export function getPanLimits(scale: number, {frame, viewport}: ZoomLimits) {
  'worklet';
  return {
    x: Math.max(0, (frame.width * scale - viewport.width) / 2),
    y: Math.max(0, (frame.height * scale - viewport.height) / 2),
  };
}

export function clampPan({scale, x, y}: Zoom, limits: ZoomLimits): Zoom {
  'worklet';
  const max = getPanLimits(scale, limits);
  return {
    scale,
    x: Math.min(Math.max(x, -max.x), max.x),
    y: Math.min(Math.max(y, -max.y), max.y),
  };
}

/** Multiplies the scale by `factor`, keeping the image still under `focalPoint` in the viewport. */
export function zoomAboutPoint(
  zoom: Zoom,
  factor: number,
  focalPoint: {x: number; y: number},
  limits: ZoomLimits,
): Zoom {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * factor, 1), limits.maxScale);
  const appliedFactor = scale / zoom.scale;
  const offsetX = focalPoint.x - limits.viewport.width / 2;
  const offsetY = focalPoint.y - limits.viewport.height / 2;
  return clampPan(
    {
      scale,
      x: offsetX + (zoom.x - offsetX) * appliedFactor,
      y: offsetY + (zoom.y - offsetY) * appliedFactor,
    },
    limits,
  );
}
