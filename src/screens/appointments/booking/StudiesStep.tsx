import {useCallback, useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {fieldLimits} from '../../../api/constraints.generated';
import {
  Button,
  EmptyState,
  List,
  OfflineBanner,
  QueryContent,
  Screen,
  SearchField,
  SectionTitle,
  Skeleton,
  SkeletonCards,
  Text,
} from '../../../components';
import {joinDetails} from '../../../utils/text';
import {PersonPicker} from '../../account/PersonPicker';
import {useStudies, useStudySearch} from '../../studies/useStudies';
import {PrepaidVisitList} from '../PrepaidVisitList';
import {listStudyIds} from '../rules/prepayment';
import {StudyOption} from './StudyOption';
import type {BookingFlow} from './useBookingFlow';

const MAX_STUDY_COUNT = fieldLimits.AppointmentInput.studyIds.maxItems;

interface StudiesStepProps {
  header: ReactNode;
  flow: BookingFlow;
}

export function StudiesStep({header, flow}: StudiesStepProps) {
  const {t} = useTranslation();
  const catalog = useStudies();
  const [searchText, setSearchText] = useState('');
  const matches = useStudySearch(catalog.studies, searchText);
  const [studyIds, setStudyIds] = useState(() =>
    flow.draft.studyIds.filter(id => catalog.studiesById.has(id)),
  );
  // Studies chosen earlier lead the list, and a tap moves no row.
  const earlierIds = flow.draft.studyIds;
  const rows = useMemo(
    () => [
      ...matches.filter(({id}) => earlierIds.includes(id)),
      ...matches.filter(({id}) => !earlierIds.includes(id)),
    ],
    [earlierIds, matches],
  );
  const toggleStudy = useCallback(
    (studyId: string, isSelected: boolean) =>
      setStudyIds(current =>
        isSelected
          ? [...current, studyId]
          : current.filter(id => id !== studyId),
      ),
    [],
  );
  const paidIds = flow.personVisits.flatMap(listStudyIds);
  const isOverLimit = studyIds.length > MAX_STUDY_COUNT;

  return (
    <Screen
      header={header}
      scroll={false}
      footer={
        <>
          <Text
            variant="secondary"
            maxFontSizeMultiplier={1.3}
            numberOfLines={2}>
            {isOverLimit
              ? t('appointments.studies.limit', {count: MAX_STUDY_COUNT})
              : joinDetails(
                  studyIds.length > 1 &&
                    t('studies.studyCount', {count: studyIds.length}),
                  studyIds.map(flow.findStudyName).join(', '),
                ) || t('appointments.studies.noneSelected')}
          </Text>
          <Button
            label={t('common.continue')}
            disabled={studyIds.length === 0 || isOverLimit}
            onPress={() => flow.continueWith({studyIds})}
          />
        </>
      }>
      <QueryContent
        query={{...catalog, data: catalog.studies}}
        skeleton={
          <Skeleton>
            <SkeletonCards count={6} leading="none" />
          </Skeleton>
        }>
        {() => (
          <List
            data={rows}
            keyExtractor={study => study.id}
            header={
              <>
                <OfflineBanner message={t('appointments.booking.offline')} />
                <SearchField
                  label={t('studies.searchLabel')}
                  placeholder={t('studies.searchPlaceholder')}
                  value={searchText}
                  onChangeText={setSearchText}
                />
                {!searchText && (
                  <PrepaidVisitList
                    title={t('appointments.studies.purchases')}
                    visits={flow.prepaidVisits}
                    onSelect={visit =>
                      flow.continueWith({
                        studyIds: listStudyIds(visit),
                        forPersonId: visit.forPersonId,
                        purchaseId: visit.purchase.id,
                      })
                    }
                  />
                )}
                <SectionTitle
                  title={t('studies.title')}
                  trailing={
                    <PersonPicker
                      value={flow.draft.forPersonId}
                      onChange={forPersonId => flow.updateDraft({forPersonId})}
                    />
                  }
                />
              </>
            }
            renderItem={({item}) => (
              <StudyOption
                study={item}
                isPaid={paidIds.includes(item.id)}
                isSelected={studyIds.includes(item.id)}
                onToggle={toggleStudy}
              />
            )}
            ListEmptyComponent={
              <EmptyState
                icon="search-outline"
                title={t('studies.noMatches.title')}
                message={t('studies.noMatches.message')}
                action={{
                  variant: 'secondary',
                  label: t('studies.noMatches.showAll'),
                  onPress: () => setSearchText(''),
                }}
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
