import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Branch} from '../../api/types.generated';
import {
  Badge,
  Button,
  Card,
  Column,
  EmptyState,
  Header,
  ListGroup,
  OfflineBanner,
  QueryContent,
  Row,
  Screen,
  Text,
} from '../../components';
import {openTab} from '../../navigation/navigationRef';
import type {ScreenProps} from '../../navigation/types';
import {useIsOnline} from '../../store/hooks';
import {joinDetails} from '../../utils/text';
import {CATEGORY_ICONS} from '../studies/studyIcons';
import {BranchesSkeleton} from './BranchesSkeleton';
import {CallRow} from './CallRow';
import {formatDistance, type WithDistance} from './distance';
import {MapPanel} from './MapPanel';
import {OpeningStatus} from './OpeningStatus';
import {RouteButtons} from './RouteButtons';
import {useBranches} from './useBranches';
import {WeeklyHoursCard} from './WeeklyHoursCard';

export function BranchDetailScreen({
  navigation,
  route,
}: ScreenProps<'BranchDetail'>) {
  const {t} = useTranslation();
  const catalog = useBranches();
  const isOnline = useIsOnline();
  const {branchId} = route.params;
  const branch = catalog.branches?.find(({id}) => id === branchId);

  return (
    <Screen
      header={<Header title={branch?.name ?? t('branches.detail.title')} />}
      footer={
        branch && (
          <Button
            icon="calendar-outline"
            label={t('branches.detail.book')}
            disabled={!isOnline}
            onPress={() => navigation.navigate('BookAppointment', {branchId})}
          />
        )
      }>
      <QueryContent
        query={{...catalog, data: catalog.branches}}
        skeleton={<BranchesSkeleton />}>
        {() =>
          branch ? (
            <>
              <OfflineBanner lastUpdatedAt={catalog.updatedAt} />
              <BranchDetails branch={branch} />
            </>
          ) : (
            <EmptyState
              icon="location-outline"
              badgeIcon="search"
              title={t('branches.detail.notFoundTitle')}
              message={t('branches.detail.notFoundMessage')}
              action={{
                label: t('branches.noMatches.showAll'),
                onPress: () => openTab('Branches'),
              }}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

function BranchDetails({branch}: {branch: WithDistance<Branch>}) {
  const {t} = useTranslation();
  const branches = useMemo(() => [branch], [branch]);
  const {distanceKm} = branch;
  return (
    <>
      <MapPanel branches={branches} focus={branches} style={styles.map} />
      <Card>
        <Column gap="xs">
          <Text variant="bodyStrong">{branch.address}</Text>
          <Text variant="secondary">
            {joinDetails(
              branch.city,
              distanceKm !== undefined &&
                t('branches.detail.distance', {
                  distance: formatDistance(distanceKm),
                }),
            )}
          </Text>
          <OpeningStatus branch={branch} />
        </Column>
        <RouteButtons branch={branch} />
      </Card>
      <ListGroup>
        <CallRow phone={branch.phone} />
      </ListGroup>
      <WeeklyHoursCard branch={branch} />
      <Card>
        <Text role="heading" variant="heading">
          {t('branches.detail.services')}
        </Text>
        <Row wrap gap="sm">
          {branch.services.map(service => (
            <Badge
              key={service}
              icon={CATEGORY_ICONS[service]}
              label={t(`studies.categories.${service}`)}
            />
          ))}
        </Row>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({map: {height: 180}});
