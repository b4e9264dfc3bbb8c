import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {
  EmptyState,
  Header,
  Screen,
  Skeleton,
  SkeletonBlock,
} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {ThemeProvider} from '../../theme';
import {OrderContent} from '../results/OrderContent';
import {useOrder} from '../results/useOrder';
import {SeriesViewer} from './SeriesViewer';

export function ImageViewerScreen({route}: ScreenProps<'ImageViewer'>) {
  const query = useOrder(route.params.orderId);
  const {order} = query;
  const study = order?.studies.find(
    ({studyId}) => studyId === route.params.studyId,
  );

  return (
    <ThemeProvider scheme="dark">
      {order && study?.imageSeries.length ? (
        // A correction replaces the series, so the viewer starts over.
        <SeriesViewer key={study.correctedAt} order={order} study={study} />
      ) : (
        <Placeholder query={query} />
      )}
    </ThemeProvider>
  );
}

function Placeholder({query}: {query: ReturnType<typeof useOrder>}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      background="black"
      header={<Header transparent leading="close" title={t('images.title')} />}>
      <OrderContent
        query={query}
        skeleton={
          <Skeleton>
            <SkeletonBlock height={360} />
            <SkeletonBlock width="40%" height={18} />
            <SkeletonBlock />
            <SkeletonBlock width="80%" />
          </Skeleton>
        }>
        {() => (
          <EmptyState
            icon="images-outline"
            title={t('images.emptyTitle')}
            message={t('images.emptyMessage')}
            action={{
              label: t('common.back'),
              onPress: () => navigation.goBack(),
            }}
          />
        )}
      </OrderContent>
    </Screen>
  );
}
