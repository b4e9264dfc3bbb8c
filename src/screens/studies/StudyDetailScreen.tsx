import {useTranslation} from 'react-i18next';

import type {Study} from '../../api/types.generated';
import {
  Button,
  ButtonRow,
  Card,
  EmptyState,
  Header,
  LargeHeader,
  Notice,
  OfflineBanner,
  QueryContent,
  Screen,
  Skeleton,
  SkeletonCards,
  Text,
} from '../../components';
import {openTab} from '../../navigation/navigationRef';
import type {ScreenProps} from '../../navigation/types';
import {useIsOnline} from '../../store/hooks';
import {useIsLargeText} from '../../theme';
import {formatMoney} from '../../utils/money';
import {CartButton} from '../checkout/CartButton';
import {useAddToCart} from '../checkout/useAddToCart';
import {PackageContents} from './PackageContents';
import {PreparationCard} from './PreparationCard';
import {StudyFacts} from './StudyFacts';
import {useStudies} from './useStudies';

export function StudyDetailScreen({
  navigation,
  route,
}: ScreenProps<'StudyDetail'>) {
  const {t} = useTranslation();
  const catalog = useStudies();
  const addToCart = useAddToCart();
  const isOnline = useIsOnline();
  // A tall header and a stacked footer would leave large text no room to scroll.
  const isLargeText = useIsLargeText();
  const study = catalog.studiesById.get(route.params.studyId);

  if (!study) {
    return <MissingStudyScreen catalog={catalog} />;
  }
  const header = isLargeText ? (
    <Header
      title={t(`studies.categories.${study.category}`)}
      actions={<CartButton />}
    />
  ) : (
    <StudyHeader study={study} />
  );
  const isPackage = study.category === 'packages';
  const description = study.description !== '' && (
    <Card>
      <Text role="heading" variant="heading">
        {t(isPackage ? 'studies.detail.aboutPackage' : 'studies.detail.about')}
      </Text>
      <Text>{study.description}</Text>
    </Card>
  );
  return (
    <Screen
      header={header}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('appointments.book')}
            disabled={!isOnline}
            onPress={() =>
              navigation.navigate('BookAppointment', {studyIds: [study.id]})
            }
          />
          <Button
            label={t('studies.detail.addToCart')}
            onPress={() => addToCart(study)}
          />
        </ButtonRow>
      }>
      <OfflineBanner lastUpdatedAt={catalog.updatedAt} />
      {isLargeText && (
        <Card>
          <Text role="heading" variant="heading">
            {study.name}
          </Text>
          <Text weight="bold">{formatMoney(study.priceMXN)} MXN</Text>
        </Card>
      )}
      <StudyFacts study={study} />
      {study.requiresAppointment && (
        <Notice
          icon="calendar-outline"
          title={t('studies.requiresAppointment')}
          message={t('studies.detail.appointmentNotice')}
        />
      )}
      {/* A package is chosen for its contents, so they precede its long preparation. */}
      {isPackage && description}
      <PackageContents study={study} studiesById={catalog.studiesById} />
      <PreparationCard studies={[study]} />
      {!isPackage && description}
    </Screen>
  );
}

function StudyHeader({study}: {study: Study}) {
  const {t} = useTranslation();
  return (
    <LargeHeader
      hasBackButton
      overline={t(`studies.categories.${study.category}`)}
      title={study.name}
      actions={<CartButton />}>
      <Text variant="heading" color="onHeader">
        {formatMoney(study.priceMXN)}{' '}
        <Text variant="label" color="onHeader">
          MXN
        </Text>
      </Text>
    </LargeHeader>
  );
}

function MissingStudyScreen({
  catalog,
}: {
  catalog: ReturnType<typeof useStudies>;
}) {
  const {t} = useTranslation();
  return (
    <Screen header={<Header title={t('studies.detail.title')} />}>
      <QueryContent
        query={{...catalog, data: catalog.studies}}
        skeleton={
          <Skeleton>
            <SkeletonCards count={3} leading="none" />
          </Skeleton>
        }>
        {() => (
          <EmptyState
            icon="flask-outline"
            badgeIcon="search"
            title={t('studies.detail.notFoundTitle')}
            message={t('studies.detail.notFoundMessage')}
            action={{
              label: t('studies.noMatches.showAll'),
              onPress: () => openTab('Studies'),
            }}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
