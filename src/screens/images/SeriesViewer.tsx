import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';

import type {Order, OrderStudy} from '../../api/types.generated';
import {
  Header,
  HeaderAction,
  OfflineBanner,
  Screen,
  useAnnouncement,
  useBottomInset,
} from '../../components';
import {useLanguage} from '../../i18n';
import {useIsOnline} from '../../store/hooks';
import {spacing} from '../../theme';
import {getStudyName} from '../../utils/studyName';
import {joinDetails} from '../../utils/text';
import {buildResultBaseName} from '../results/resultFileName';
import {ImageCarousel} from './ImageCarousel';
import {ImageReport} from './ImageReport';
import {ShareImageAction} from './ShareImageAction';
import {NEUTRAL_TONE} from './toneAdjustment';
import {ToneControls} from './ToneControls';

/** Shows the images of `study`, which has at least one. */
export function SeriesViewer({
  order,
  study,
}: {
  order: Order;
  study: OrderStudy;
}) {
  const {t} = useTranslation();
  const name = getStudyName(study, useLanguage());
  const paddingBottom = useBottomInset();
  const isOnline = useIsOnline();
  const [index, setIndex] = useState(0);
  const [scale, setScale] = useState(1);
  const [tone, setTone] = useState(NEUTRAL_TONE);
  const [isExpanded, setIsExpanded] = useState(false);

  const images = study.imageSeries;
  const image = images[index];
  const subtitle = joinDetails(
    images.length > 1 &&
      t('images.position', {number: index + 1, total: images.length}),
    image.label,
  );
  useAnnouncement(subtitle);
  const baseName = `${buildResultBaseName(order, study)} ${index + 1}`;
  const toneControls = <ToneControls tone={tone} onChange={setTone} />;

  function showImage(nextIndex: number) {
    // The carousel also reports the current index when a pinch interrupts a swipe.
    if (nextIndex !== index) {
      setIndex(nextIndex);
      setScale(1);
    }
  }

  function resetView() {
    setScale(1);
    setTone(NEUTRAL_TONE);
  }

  function toggleExpanded() {
    setScale(1);
    setIsExpanded(!isExpanded);
  }

  return (
    <Screen
      scroll={false}
      background="black"
      header={
        <Header
          transparent
          leading="close"
          title={name}
          subtitle={subtitle || undefined}
          actions={
            <>
              <HeaderAction
                icon="refresh-outline"
                label={t('images.reset')}
                onPress={resetView}
              />
              <ShareImageAction fileKey={image.key} baseName={baseName} />
            </>
          }
        />
      }>
      <View style={styles.images}>
        <ImageCarousel
          images={images}
          index={index}
          onIndexChange={showImage}
          scale={scale}
          onScaleChange={setScale}
          tone={tone}
          isExpanded={isExpanded}
          onToggleExpanded={toggleExpanded}
        />
      </View>
      {isExpanded ? (
        <View style={{paddingBottom}}>{toneControls}</View>
      ) : (
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.details}
          contentContainerStyle={styles.detailsContent}>
          {!isOnline && (
            <View style={styles.banner}>
              <OfflineBanner />
            </View>
          )}
          {toneControls}
          <ImageReport order={order} study={study} image={image} />
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
  images: {flexGrow: 4, flexBasis: 0},
  details: {flexGrow: 3, flexBasis: 0},
  detailsContent: {flexGrow: 1},
});
