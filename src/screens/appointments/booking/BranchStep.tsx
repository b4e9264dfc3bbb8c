import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Branch} from '../../../api/types.generated';
import {
  Card,
  EmptyState,
  List,
  Notice,
  OfflineBanner,
  QueryContent,
  Screen,
  SearchField,
  Skeleton,
  SkeletonCards,
} from '../../../components';
import {useIsLargeText} from '../../../theme';
import {LocationNotice} from '../../branches/LocationNotice';
import {useBranchSearch} from '../../branches/useBranchSearch';
import {BranchOption} from './BranchOption';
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
  studiesChoice?: {title: string; detail?: string; onChange: () => void};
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
  // With large text, the card follows the branches, which it would push off the screen.
  const isLargeText = useIsLargeText();
  const studiesCard = studiesChoice && (
    <Card>
      <ChoiceRow
        icon="flask-outline"
        changeLabel={t('appointments.branch.changeStudies')}
        {...studiesChoice}
      />
    </Card>
  );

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
            footer={isLargeText && studiesCard}
            header={
              <>
                <OfflineBanner message={t('appointments.booking.offline')} />
                {!isLargeText && studiesCard}
                {refusedBranch && branches.length > 0 && (
                  <Notice
                    tone="warning"
                    message={t('appointments.branch.notProvided', {
                      name: refusedBranch.name,
                      count: studyIds.length,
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
              <BranchOption
                branch={item}
                isSelected={item.id === selectedId}
                isLastVisited={item.id === lastVisitedId}
                onPress={() => onSelect(item)}
              />
            )}
            ListEmptyComponent={
              branches.length > 0 ? (
                <EmptyState
                  icon="search-outline"
                  title={t('branches.noMatches.title')}
                  message={t('branches.noMatches.message')}
                  action={{
                    label: t('branches.noMatches.showAll'),
                    onPress: () => setSearchText(''),
                  }}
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
                  action={
                    studiesChoice && {
                      label: t('appointments.branch.changeStudies'),
                      onPress: studiesChoice.onChange,
                    }
                  }
                />
              )
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
