import {useNavigation} from '@react-navigation/native';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {AnalytePoint, AnalyteSeries} from '../../api/types.generated';
import {useGetAnalyteHistoryQuery} from '../../api/values';
import {
  Card,
  Column,
  EmptyState,
  Header,
  ListGroup,
  Notice,
  OfflineBanner,
  QueryContent,
  Row,
  Screen,
  SectionTitle,
  SignedOutState,
  Skeleton,
  SkeletonBlock,
  SkeletonCards,
  Text,
  Touchable,
} from '../../components';
import {openTab} from '../../navigation/navigationRef';
import type {ScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';
import {selectIsSignedIn} from '../../store/sessionSlice';
import {sizes, spacing} from '../../theme';
import {joinDetails} from '../../utils/text';
import {useDateFormat} from '../../utils/useDateFormat';
import {usePeople} from '../account/usePeople';
import {describeValue} from './describeValue';
import {FlagBadge} from './FlagBadge';
import {SeriesCard} from './SeriesCard';
import {ValueFigure} from './ValueFigure';

export function AnalyteHistoryScreen({route}: ScreenProps<'AnalyteHistory'>) {
  const {t} = useTranslation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const query = useGetAnalyteHistoryQuery(route.params, {
    skip: !isSignedIn,
    refetchOnMountOrArgChange: true,
  });
  const person = usePeople().findPerson(route.params.personId);
  const name = query.currentData?.series[0]?.points[0]?.value.name;

  return (
    <Screen
      header={<Header title={name ?? t('values.history.title')} />}
      onRefresh={isSignedIn ? query.refetch : undefined}>
      {isSignedIn ? (
        <QueryContent
          query={{...query, data: query.currentData}}
          skeleton={<HistorySkeleton />}>
          {({series}) => (
            <>
              <OfflineBanner lastUpdatedAt={query.fulfilledTimeStamp} />
              <History series={series} personName={person?.firstName} />
            </>
          )}
        </QueryContent>
      ) : (
        <SignedOutState
          icon="analytics-outline"
          title={t('values.history.signedOutTitle')}
          message={t('values.history.signedOutMessage')}
        />
      )}
    </Screen>
  );
}

function History({
  series,
  personName,
}: {
  series: AnalyteSeries[];
  personName?: string;
}) {
  const {t} = useTranslation();
  const hasSeveralUnits = series.length > 1;
  if (series.length === 0) {
    return (
      <EmptyState
        icon="analytics-outline"
        title={t('values.history.emptyTitle')}
        message={t('values.history.emptyMessage')}
        action={{
          label: t('values.history.openResults'),
          onPress: () => openTab('Results'),
        }}
      />
    );
  }
  return (
    <>
      {hasSeveralUnits && <Notice message={t('values.history.severalUnits')} />}
      {series.map(({unit, points}) => (
        <Fragment key={unit ?? ''}>
          <SeriesCard
            points={points}
            caption={joinDetails(
              hasSeveralUnits && unit
                ? t('values.history.latestInUnit', {unit})
                : t('values.history.latest'),
              personName,
            )}
          />
          <SectionTitle
            title={
              hasSeveralUnits && unit
                ? t('values.history.titleInUnit', {unit})
                : t('values.history.title')
            }
          />
          <ListGroup>
            {points.map((point, index) => (
              <HistoryRow key={index} point={point} />
            ))}
          </ListGroup>
        </Fragment>
      ))}
    </>
  );
}

function HistoryRow({point}: {point: AnalytePoint}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDate} = useDateFormat();
  const {orderId, studyId, date, timeZone, value} = point;
  return (
    <Touchable
      aria-label={describeValue(
        t,
        formatDate(date, 'longDate', timeZone),
        value,
      )}
      accessibilityHint={t('values.history.openHint')}
      onPress={() => navigation.navigate('ResultDetail', {orderId, studyId})}
      style={styles.row}>
      <Row wrap gap="sm" stackOnLargeText>
        <Column fill>
          <Text>{formatDate(date, 'date', timeZone)}</Text>
        </Column>
        <ValueFigure value={value} variant="bodyStrong" />
        {value.flag && (
          <Row justify="flex-end" style={styles.flag}>
            <FlagBadge value={value} />
          </Row>
        )}
      </Row>
    </Touchable>
  );
}

function HistorySkeleton() {
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock width="45%" />
        <SkeletonBlock width="30%" height={36} />
        <SkeletonBlock height={210} />
      </Card>
      <SkeletonCards count={3} leading="none" />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    minHeight: sizes.control,
    paddingVertical: spacing.md,
  },
  // A common width keeps the figures of all rows aligned.
  flag: {minWidth: 90},
});
