import type {ReactNode} from 'react';
import type {Coordinates} from './location';

/** The side of every marker's box, in points. */
export const MARKER_SIZE = 44;

/** Web Mercator, from (0, 0) in the north-west to (1, 1) in the south-east. */
export interface WorldPoint {
  x: number;
  y: number;
}

export interface MapCamera extends WorldPoint {
  zoom: number;
}

export interface MapSize {
  width: number;
  height: number;
}

export interface MapMarker {
  id: string;
  position: Coordinates;
  /** The point of the marker's box that lies on `position`. */
  anchor: 'center' | 'bottom';
  label: string;
  onPress?: () => void;
  content: ReactNode;
}

/** A controlled view of the bundled tiles that fills its parent. */
export interface BranchMapProps {
  camera: MapCamera;
  size: MapSize;
  /** Later markers are drawn above earlier ones. */
  markers: MapMarker[];
  /** Called when a gesture ends. Without it the map takes no gestures. */
  onCameraChange?: (camera: MapCamera) => void;
}
