import {useEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import MapView, {Marker, UrlTile} from 'react-native-maps';

import {
  convertToCamera,
  convertToRegion,
  type Region,
} from '../../components/map/region';
import {findMaxZoom} from '../../components/map/tiles';
import {useTheme} from '../../theme';
import {MARKER_SIZE, type BranchMapProps} from '../branchMap';

const TILE_PIXELS = 512;
const MOVE_DURATION_MS = 250;

export function BranchMap({
  camera,
  size,
  markers,
  onCameraChange,
}: BranchMapProps) {
  const {scheme} = useTheme();
  const mapRef = useRef<MapView>(null);
  const isTouched = useRef(false);
  const isInteractive = onCameraChange !== undefined;
  const tilesUrl = encodeURI(
    `file://${ReactNativeBlobUtil.fs.dirs.MainBundleDir}/map-tiles/${scheme}`,
  );
  const maxTileZoom = findMaxZoom(camera);

  useEffect(() => {
    mapRef.current?.animateToRegion(
      convertToRegion(camera, size),
      MOVE_DURATION_MS,
    );
  }, [camera, size]);

  // MapKit also reports the moves above, and echoing those back would never settle.
  function reportGesture(region: Region) {
    if (isTouched.current) {
      isTouched.current = false;
      onCameraChange?.(convertToCamera(region, size));
    }
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={convertToRegion(camera, size)}
      userInterfaceStyle={scheme}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      pitchEnabled={false}
      rotateEnabled={false}
      onTouchStart={() => (isTouched.current = true)}
      onRegionChangeComplete={reportGesture}>
      {/* On a 3x screen MapKit asks for tiles above the camera's zoom, and `LocalTile` leaves those blank. */}
      <UrlTile
        key={`${scheme}/${maxTileZoom}`}
        urlTemplate={`${tilesUrl}/{z}/{x}/{y}.png`}
        tileSize={TILE_PIXELS}
        maximumNativeZ={maxTileZoom}
        shouldReplaceMapContent
      />
      {markers.map((marker, index) => (
        <Marker
          key={marker.id}
          coordinate={{
            latitude: marker.position.lat,
            longitude: marker.position.lng,
          }}
          centerOffset={{
            x: 0,
            y: marker.anchor === 'bottom' ? -MARKER_SIZE / 2 : 0,
          }}
          zIndex={index}
          accessible
          accessibilityRole={marker.onPress ? 'button' : 'image'}
          accessibilityLabel={marker.label}
          onPress={marker.onPress}>
          {marker.content}
        </Marker>
      ))}
    </MapView>
  );
}
