import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, PixelRatio, Platform, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type {ImageItem} from '../../api/types.generated';
import {joinDetails} from '../../utils/text';
import {getBlendLayers, type ToneAdjustment} from './toneAdjustment';
import {useZoomGesture} from './useZoomGesture';
import {getZoomLimits, NO_ZOOM, type Size} from './zoomGeometry';

/** Android refuses to draw a bitmap above 100 MB, which is 25 million pixels. */
const MAX_ANDROID_PIXEL_COUNT = 24_000_000;
const ACCESSIBILITY_ZOOM_FACTOR = 2;

export interface ZoomableImageProps {
  image: ImageItem;
  viewport: Size;
  tone: ToneAdjustment;
  /** Turning it off returns the image to its fitted size. */
  isZoomed: boolean;
  onScaleSettled: (scale: number) => void;
}

export function ZoomableImage({
  image,
  uri,
  viewport,
  tone,
  isZoomed,
  onScaleSettled,
  onDecodeError,
}: ZoomableImageProps & {uri: string; onDecodeError: () => void}) {
  const {t} = useTranslation();
  const limits = getZoomLimits(image, viewport);
  const {gesture, animatedStyle, isPinching, animateZoom, zoomAboutCenter} =
    useZoomGesture(limits, isZoomed, onScaleSettled);
  useEffect(() => {
    if (!isZoomed) {
      animateZoom(NO_ZOOM);
    }
  }, [isZoomed, animateZoom]);

  // Android has blend modes only from version 10, and iOS has no contrast filter.
  const usesFilter = Platform.OS === 'android';
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={joinDetails(
          t(`images.modalities.${image.modality}`),
          image.label,
        )}
        accessibilityActions={[
          {name: 'zoomIn', label: t('images.zoomIn')},
          {name: 'zoomOut', label: t('images.zoomOut')},
        ]}
        onAccessibilityAction={({nativeEvent}) =>
          zoomAboutCenter(
            ACCESSIBILITY_ZOOM_FACTOR **
              (nativeEvent.actionName === 'zoomIn' ? 1 : -1),
          )
        }
        // A filter rasterizes its view, so it must not go on the view that is scaled.
        style={[
          styles.viewport,
          viewport,
          usesFilter && {
            filter: [{brightness: tone.brightness}, {contrast: tone.contrast}],
          },
        ]}>
        <Animated.View
          aria-hidden
          testID="image-frame"
          style={[limits.frame, animatedStyle]}>
          <Image
            accessibilityIgnoresInvertColors
            source={{uri}}
            resizeMode="contain"
            resizeMethod="resize"
            onError={onDecodeError}
            style={limits.frame}
          />
          {(isZoomed || isPinching) && (
            <FullSizeImage image={image} uri={uri} frame={limits.frame} />
          )}
          {!usesFilter &&
            getBlendLayers(tone).map(({mode, level}) => {
              const channel = Math.round(level * 255);
              const backgroundColor = `rgb(${channel}, ${channel}, ${channel})`;
              return (
                <View
                  key={mode}
                  style={[
                    StyleSheet.absoluteFill,
                    {mixBlendMode: mode, backgroundColor},
                  ]}
                />
              );
            })}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

/**
 * Covers the downsampled image while it is zoomed. iOS decodes an image at its layout size, so this
 * one is laid out at its own pixel size and then scaled down to `frame`.
 */
function FullSizeImage({
  image,
  uri,
  frame,
}: {
  image: Size;
  uri: string;
  frame: Size;
}) {
  const width = image.width / PixelRatio.get();
  const height = image.height / PixelRatio.get();
  return (
    <Image
      testID="full-size-image"
      accessibilityIgnoresInvertColors
      source={{uri}}
      fadeDuration={0}
      resizeMode="contain"
      // With any other method, Android decodes at most 2,048 pixels a side.
      resizeMethod={
        image.width * image.height > MAX_ANDROID_PIXEL_COUNT ? 'resize' : 'none'
      }
      style={[
        styles.fullSize,
        {
          width,
          height,
          left: (frame.width - width) / 2,
          top: (frame.height - height) / 2,
          transform: [{scale: frame.width / width}],
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  viewport: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  fullSize: {position: 'absolute'},
});
