import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Branch} from '../../../api/types.generated';
import {
  Card,
  EmptyState,
  Icon,
  IconTile,
  List,
  ListRow,
  Notice,
  OfflineBanner,
  QueryContent,
  Screen,
  SearchField,
  Skeleton,
  SkeletonCards,
} from '../../../components';
import {joinDetails} from '../../../utils/text';
import {formatDistance} from '../../branches/distance';
import {LocationNotice} from '../../branches/LocationNotice';
import {useBranchSearch} from '../../branches/useBranchSearch';
import {ChoiceRow} from './ChoiceRow';
import {useProvidingBranches} from './useProvidingBranches';

/** A shorter list fits the screen, so it needs no search. */
const MIN_SEARCHABLE_COUNT = 6;

interface BranchStepProps {
  header: ReactNode;
  studyIds: string[];
  selectedId?: string;
  /** A branch that was chosen earlier and does not provide the studies. */
  refusedBranch?: Branch;
  /** The chosen studies, when they can still be changed. */
  studiesChoice?: {summary: string; onChange: () => void};
  onSelect: (branch: Branch) => void;
}

export function BranchStep({
  header,
  studyIds,
  selectedId,
  refusedBranch,
  studiesChoice,
  onSelect,
}: BranchStepProps) {
  const {t} = useTranslation();
  const {location, lastVisitedId, ...query} = useProvidingBranches(studyIds);
  const [searchText, setSearchText] = useState('');
  const matches = useBranchSearch(query.data, searchText);

  return (
    <Screen header={header} scroll={false}>
      <QueryContent
        query={query}
        skeleton={
          <Skeleton>
            <SkeletonCards count={5} />
          </Skeleton>
        }>
        {branches => (
          <List
            data={matches}
            keyExtractor={branch => branch.id}
            onRefresh={query.refetch}
            header={
              <>
                <OfflineBanner message={t('appointments.booking.offline')} />
                {studiesChoice && (
                  <Card>
                    <ChoiceRow
                      icon="flask-outline"
                      title={studiesChoice.summary}
                      changeLabel={t('appointments.branch.changeStudies')}
                      onChange={studiesChoice.onChange}
                    />
                  </Card>
                )}
                {refusedBranch && branches.length > 0 && (
                  <Notice
                    tone="warning"
                    message={t('appointments.branch.notProvided', {
                      name: refusedBranch.name,
                    })}
                  />
                )}
                {branches.length >= MIN_SEARCHABLE_COUNT && (
                  <SearchField
                    label={t('branches.searchLabel')}
                    placeholder={t('branches.searchPlaceholder')}
                    value={searchText}
                    onChangeText={setSearchText}
                  />
                )}
                {branches.length > 1 && <LocationNotice location={location} />}
              </>
            }
            renderItem={({item}) => (
              <Card style={styles.option}>
                <ListRow
                  leading={<IconTile icon="location-outline" />}
                  trailing={
                    item.id === selectedId ? (
                      <Icon name="checkmark-circle" size={24} color="primary" />
                    ) : undefined
                  }
                  title={joinDetails(
                    item.name,
                    item.id === lastVisitedId &&
                      t('appointments.branch.lastVisited'),
                  )}
                  subtitle={`${item.address}, ${item.city}`}
                  value={
                    item.distanceKm === undefined
                      ? undefined
                      : formatDistance(item.distanceKm)
                  }
                  onPress={() => onSelect(item)}
                />
              </Card>
            )}
            ListEmptyComponent={
              branches.length > 0 ? (
                <EmptyState
                  icon="search-outline"
                  title={t('branches.noMatches.title')}
                  message={t('branches.noMatches.message')}
                />
              ) : (
                <EmptyState
                  icon="location-outline"
                  title={t('appointments.branch.emptyTitle', {
                    count: studyIds.length,
                  })}
                  message={t('appointments.branch.emptyMessage', {
                    count: studyIds.length,
                  })}
                />
              )
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({option: {paddingVertical: 2}});
