import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, Icon, Text} from '../../components';
import {createStyles, radii, spacing} from '../../theme';
import {useImageData} from './useImageData';
import {ZoomableImage, type ZoomableImageProps} from './ZoomableImage';

const MIN_VISIBLE_PERCENT = 4;

export function ImageSlide({
  isCurrent,
  ...props
}: ZoomableImageProps & {isCurrent: boolean}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {data, retry, reportFailure} = useImageData(props.image.key);

  return (
    <View style={[styles.slide, props.viewport]}>
      {data.status === 'loaded' && (
        <ZoomableImage
          {...props}
          uri={data.uri}
          onDecodeError={reportFailure}
        />
      )}
      {data.status === 'loading' && (
        <Progress percent={Math.round(data.progress * 100)} />
      )}
      {data.status === 'failed' && (
        <>
          <Icon name="image-outline" size={36} color="textSecondary" />
          <Text align="center" maxFontSizeMultiplier={1.5}>
            {t('images.loadFailed')}
          </Text>
          <Button
            size="small"
            variant="secondary"
            label={t('common.retry')}
            onPress={retry}
            disabled={!isCurrent}
          />
        </>
      )}
    </View>
  );
}

function Progress({percent}: {percent: number}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('images.loading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.slide}>
      <View style={styles.track}>
        <View
          style={[
            styles.fill,
            {width: `${Math.max(percent, MIN_VISIBLE_PERCENT)}%`},
          ]}
        />
      </View>
      <Text variant="secondary">{t('images.loading')}</Text>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  slide: {alignItems: 'center', justifyContent: 'center', gap: spacing.md},
  track: {
    width: 160,
    height: 4,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  fill: {
    height: '100%',
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
}));
