import {useCallback, useState} from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {
  clampPan,
  getPanLimits,
  NO_ZOOM,
  zoomAboutPoint,
  type Zoom,
  type ZoomLimits,
} from './zoomGeometry';

const DOUBLE_TAP_SCALE = 3;
const MAX_TAP_DISTANCE = 16;
/** A pinch that ends below this scale snaps back, so that swiping works again. */
const MIN_SETTLED_SCALE = 1.05;

/**
 * Pinch, pan and double tap, all on the UI thread. React learns only that a pinch began and, through
 * `onScaleSettled`, where a zoom ended.
 */
export function useZoomGesture(
  limits: ZoomLimits,
  isZoomed: boolean,
  onScaleSettled: (scale: number) => void,
) {
  const [isPinching, setIsPinching] = useState(false);
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const lastFocalPoint = useSharedValue({x: 0, y: 0});

  const getZoom = (): Zoom => {
    'worklet';
    return {scale: scale.get(), x: x.get(), y: y.get()};
  };
  const setZoom = (zoom: Zoom) => {
    'worklet';
    scale.set(zoom.scale);
    x.set(zoom.x);
    y.set(zoom.y);
  };
  const animateZoom = useCallback(
    (zoom: Zoom) => {
      'worklet';
      scale.set(withTiming(zoom.scale));
      x.set(withTiming(zoom.x));
      y.set(withTiming(zoom.y));
    },
    [scale, x, y],
  );
  const settleZoom = (zoom: Zoom) => {
    'worklet';
    const settledZoom = zoom.scale < MIN_SETTLED_SCALE ? NO_ZOOM : zoom;
    animateZoom(settledZoom);
    scheduleOnRN(onScaleSettled, settledZoom.scale);
  };

  const pinch = usePinchGesture({
    testID: 'image-pinch',
    onActivate: ({focalX, focalY}) => {
      lastFocalPoint.set({x: focalX, y: focalY});
      scheduleOnRN(setIsPinching, true);
    },
    onUpdate: ({focalX, focalY, scaleChange, numberOfPointers}) => {
      // When one finger lifts, the focal point jumps to the other.
      if (numberOfPointers < 2) {
        return;
      }
      const focalPoint = {x: focalX, y: focalY};
      const draggedZoom = {
        scale: scale.get(),
        x: x.get() + focalX - lastFocalPoint.get().x,
        y: y.get() + focalY - lastFocalPoint.get().y,
      };
      setZoom(zoomAboutPoint(draggedZoom, scaleChange, focalPoint, limits));
      lastFocalPoint.set(focalPoint);
    },
    onDeactivate: () => {
      settleZoom(getZoom());
      scheduleOnRN(setIsPinching, false);
    },
  });

  const pan = usePanGesture({
    enabled: isZoomed,
    maxPointers: 1,
    onUpdate: ({changeX, changeY}) => {
      setZoom(
        clampPan(
          {scale: scale.get(), x: x.get() + changeX, y: y.get() + changeY},
          limits,
        ),
      );
    },
    onDeactivate: ({velocityX, velocityY, canceled}) => {
      if (!canceled) {
        const max = getPanLimits(scale.get(), limits);
        x.set(withDecay({velocity: velocityX, clamp: [-max.x, max.x]}));
        y.set(withDecay({velocity: velocityY, clamp: [-max.y, max.y]}));
      }
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: event => {
      settleZoom(
        scale.get() > 1
          ? NO_ZOOM
          : zoomAboutPoint(NO_ZOOM, DOUBLE_TAP_SCALE, event, limits),
      );
    },
  });

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: x.get()},
      {translateY: y.get()},
      {scale: scale.get()},
    ],
  }));

  return {
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    animatedStyle,
    isPinching,
    animateZoom,
    zoomAboutCenter(factor: number) {
      const center = {
        x: limits.viewport.width / 2,
        y: limits.viewport.height / 2,
      };
      settleZoom(zoomAboutPoint(getZoom(), factor, center, limits));
    },
  };
}
