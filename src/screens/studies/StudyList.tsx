import {useNavigation, useScrollToTop} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {enumValues} from '../../api/constraints.generated';
import type {Study, StudyCategory} from '../../api/types.generated';
import {
  ChipRow,
  EmptyState,
  List,
  OfflineBanner,
  type SearchListProps,
} from '../../components';
import {useScrollToTopOnChange} from '../../components/useScrollToTopOnChange';
import {StudyCard} from './StudyCard';
import {useStudySearch} from './useStudies';

export function StudyList({
  items: studies,
  searchText,
  updatedAt,
  onClearSearch,
  onRefresh,
}: SearchListProps<Study>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [category, setCategory] = useState<StudyCategory>();
  const matches = useStudySearch(studies, searchText);
  const visibleStudies = useMemo(
    () => matches.filter(study => !category || study.category === category),
    [category, matches],
  );
  const listRef = useScrollToTopOnChange<Study>(searchText);
  useScrollToTop(listRef);
  const openStudy = useCallback(
    (studyId: string) => navigation.navigate('StudyDetail', {studyId}),
    [navigation],
  );

  const emptyState =
    category && matches.length > 0 ? (
      <EmptyState
        icon="search-outline"
        title={t('studies.noMatches.title')}
        message={t('studies.noMatches.categoryMessage', {
          category: t(`studies.categories.${category}`),
        })}
        action={{
          label: t('studies.noMatches.searchAllCategories'),
          onPress: () => setCategory(undefined),
        }}
      />
    ) : (
      <EmptyState
        icon="search-outline"
        title={t('studies.noMatches.title')}
        message={t('studies.noMatches.message')}
        action={{
          label: t('studies.noMatches.showAll'),
          onPress() {
            setCategory(undefined);
            onClearSearch();
          },
        }}
      />
    );

  return (
    <List
      ref={listRef}
      data={visibleStudies}
      keyExtractor={study => study.id}
      renderItem={({item}) => <StudyCard study={item} onPress={openStudy} />}
      onRefresh={onRefresh}
      ListEmptyComponent={emptyState}
      header={
        <>
          <OfflineBanner lastUpdatedAt={updatedAt} />
          <ChipRow
            label={t('studies.categoryFilter')}
            options={[
              {value: undefined, label: t('common.all')},
              ...enumValues.StudyCategory.map(value => ({
                value,
                label: t(`studies.categories.${value}`),
              })),
            ]}
            value={category}
            onChange={setCategory}
          />
        </>
      }
    />
  );
}
