import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type LayoutChangeEvent} from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';

import type {ImageItem} from '../../api/types.generated';
import {Badge, IconButton, Row, Text} from '../../components';
import {createStyles, radii, sizes, spacing} from '../../theme';
import {ImageSlide} from './ImageSlide';
import type {ToneAdjustment} from './toneAdjustment';
import type {Size} from './zoomGeometry';

/** Without looping, a window of 2 mounts the current image and one neighbour on each side. */
const RENDER_WINDOW_SIZE = 2;
const MAX_DOT_COUNT = 9;
const SWIPE_THRESHOLD = 12;
/** How long a flick's velocity is projected to choose the nearest image. */
const MOMENTUM_SECONDS = 0.15;

/** Leaves a second finger, and the small movements before it lands, to the pinch. */
function configureSwipe(gesture: CarouselPanGesture) {
  gesture.maxPointers(1).activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]);
}

interface ImageCarouselProps {
  images: ImageItem[];
  index: number;
  onIndexChange: (index: number) => void;
  scale: number;
  onScaleChange: (scale: number) => void;
  tone: ToneAdjustment;
  isExpanded: boolean;
  onToggleExpanded: () => void;
}

export function ImageCarousel({
  images,
  index,
  onIndexChange,
  scale,
  onScaleChange,
  tone,
  isExpanded,
  onToggleExpanded,
}: ImageCarouselProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const carouselRef = useRef<CarouselRef>(null);
  const [viewport, setViewport] = useState<Size>();
  const isZoomed = scale > 1;

  function measureViewport({nativeEvent: {layout}}: LayoutChangeEvent) {
    // A hidden or squeezed screen has no area, and the carousel throws on an `itemSize` of 0.
    if (layout.width > 0 && layout.height > 0) {
      setViewport({width: layout.width, height: layout.height});
    }
  }

  return (
    <View style={styles.fill}>
      <View
        testID="image-viewport"
        style={styles.fill}
        onLayout={measureViewport}>
        {viewport && (
          <View style={styles.overlay}>
            <Carousel
              ref={carouselRef}
              data={images}
              keyExtractor={image => image.key}
              loop={false}
              itemSize={viewport.width}
              style={viewport}
              renderWindowSize={RENDER_WINDOW_SIZE}
              scrollEnabled={!isZoomed && images.length > 1}
              // The default mode returns to the same image after any drag that ends at rest.
              snapMode="nearest"
              snapMomentum={MOMENTUM_SECONDS}
              overscrollEnabled={false}
              onConfigurePanGesture={configureSwipe}
              onSnapToItem={onIndexChange}
              renderItem={({item, index: itemIndex}) => (
                <ImageSlide
                  image={item}
                  viewport={viewport}
                  tone={tone}
                  isCurrent={itemIndex === index}
                  isZoomed={isZoomed && itemIndex === index}
                  onScaleSettled={onScaleChange}
                />
              )}
            />
          </View>
        )}
        {isZoomed && (
          <View style={styles.zoomLevel}>
            <Badge label={t('images.zoomLevel', {scale: scale.toFixed(1)})} />
          </View>
        )}
      </View>
      <Row gap="xs" style={styles.pager}>
        <Row gap="xs" justify="center" style={styles.steps}>
          {images.length > 1 && (
            <>
              <IconButton
                icon="chevron-back"
                label={t('images.previous')}
                disabled={index === 0}
                onPress={() => carouselRef.current?.prev()}
              />
              {images.length > MAX_DOT_COUNT ? (
                <Text aria-hidden variant="label">{`${index + 1} / ${
                  images.length
                }`}</Text>
              ) : (
                images.map(({key}, dotIndex) => (
                  <View
                    key={key}
                    style={[
                      styles.dot,
                      dotIndex === index && styles.currentDot,
                    ]}
                  />
                ))
              )}
              <IconButton
                icon="chevron-forward"
                label={t('images.next')}
                disabled={index === images.length - 1}
                onPress={() => carouselRef.current?.next()}
              />
            </>
          )}
        </Row>
        <IconButton
          icon={isExpanded ? 'contract-outline' : 'expand-outline'}
          label={t(isExpanded ? 'images.collapse' : 'images.expand')}
          color="text"
          onPress={onToggleExpanded}
        />
      </Row>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  fill: {flex: 1},
  // Out of the flow, so that the measured size never props the container open.
  overlay: {position: 'absolute', top: 0, left: 0},
  zoomLevel: {
    position: 'absolute',
    left: spacing.md,
    bottom: spacing.md,
    pointerEvents: 'none',
  },
  pager: {paddingHorizontal: spacing.sm},
  steps: {flex: 1, marginLeft: sizes.touchTarget + spacing.xs},
  dot: {
    width: 6,
    height: 6,
    marginHorizontal: 1,
    borderRadius: radii.full,
    backgroundColor: colors.textSecondary,
  },
  currentDot: {width: 18, backgroundColor: colors.primary},
}));
