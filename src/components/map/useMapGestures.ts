import {useEffect} from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import {useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import type {BranchMapProps} from '../../services/branchMap';
import {getWorldSize} from './projection';

const MOVE_DURATION_MS = 250;
/** A longer move jumps, since the tiles along the way are not mounted. */
const MAX_ANIMATED_ZOOM_CHANGE = 2;

/** Returns a camera that follows `camera`, and that pan and pinch move on the UI thread. */
export function useMapGestures({camera, size, onCameraChange}: BranchMapProps) {
  const liveCamera = useSharedValue(camera);
  const {width, height} = size;

  useEffect(() => {
    const {x, y, zoom} = liveCamera.get();
    const distance =
      Math.hypot(camera.x - x, camera.y - y) * getWorldSize(camera.zoom);
    const isNear =
      distance < width &&
      Math.abs(camera.zoom - zoom) <= MAX_ANIMATED_ZOOM_CHANGE;
    liveCamera.set(
      isNear ? withTiming({...camera}, {duration: MOVE_DURATION_MS}) : camera,
    );
  }, [camera, liveCamera, width]);

  const commitCamera = () => {
    'worklet';
    if (onCameraChange) {
      scheduleOnRN(onCameraChange, liveCamera.get());
    }
  };
  const enabled = onCameraChange !== undefined;

  const pan = usePanGesture({
    enabled,
    averageTouches: true,
    onUpdate: ({changeX, changeY}) => {
      'worklet';
      const {x, y, zoom} = liveCamera.get();
      const worldSize = getWorldSize(zoom);
      liveCamera.set({
        x: x - changeX / worldSize,
        y: y - changeY / worldSize,
        zoom,
      });
    },
    onDeactivate: commitCamera,
  });
  const pinch = usePinchGesture({
    enabled,
    onUpdate: ({scaleChange, focalX, focalY}) => {
      'worklet';
      const {x, y, zoom} = liveCamera.get();
      // This shift keeps the point between the fingers in place.
      const shift = (1 - 1 / scaleChange) / getWorldSize(zoom);
      liveCamera.set({
        x: x + (focalX - width / 2) * shift,
        y: y + (focalY - height / 2) * shift,
        zoom: zoom + Math.log2(scaleChange),
      });
    },
    onDeactivate: commitCamera,
  });

  return {liveCamera, gesture: useSimultaneousGestures(pan, pinch)};
}
