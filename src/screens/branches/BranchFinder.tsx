import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';

import type {Branch} from '../../api/types.generated';
import {
  EmptyState,
  List,
  OfflineBanner,
  type SearchListProps,
} from '../../components';
import {useScrollToTopOnChange} from '../../components/useScrollToTopOnChange';
import {useIsOnline} from '../../store/hooks';
import {spacing, useIsLargeText} from '../../theme';
import {BranchCard} from './BranchCard';
import type {WithDistance} from './distance';
import {LocationNotice} from './LocationNotice';
import {chooseMapFocus} from './mapFocus';
import {MapPanel} from './MapPanel';
import {useBranchSearch} from './useBranchSearch';
import type {useDeviceLocation} from './useDeviceLocation';

/** The map's height as a fraction of the window's. */
const MAP_HEIGHT_RATIO = 0.26;

interface BranchFinderProps extends SearchListProps<WithDistance<Branch>> {
  location: ReturnType<typeof useDeviceLocation>;
}

/** The map above the list. A pin and its card select each other. */
export function BranchFinder({
  items: branches,
  location,
  searchText,
  updatedAt,
  onClearSearch,
  onRefresh,
}: BranchFinderProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const {height} = useWindowDimensions();
  // A pinned map would leave large text too little room for the list.
  const isMapPinned = !useIsLargeText();
  const listRef = useScrollToTopOnChange<Branch>(searchText);
  // An object, so that choosing the same branch again centers the map again.
  const [selection, setSelection] = useState<{
    branchId: string;
    searchText: string;
  }>();

  const matches = useBranchSearch(branches, searchText);
  const currentSelection =
    selection?.searchText === searchText ? selection : undefined;
  const selectedId = currentSelection?.branchId;
  const focus = useMemo(() => {
    const selected = matches.filter(
      ({id}) => id === currentSelection?.branchId,
    );
    return selected.length > 0
      ? selected
      : chooseMapFocus(matches, location.position);
  }, [currentSelection, location.position, matches]);

  const openBranch = useCallback(
    (branchId: string) => navigation.navigate('BranchDetail', {branchId}),
    [navigation],
  );
  const showOnMap = useCallback(
    (branchId: string) => {
      setSelection({branchId, searchText});
      if (!isMapPinned) {
        listRef.current?.scrollToTop({animated: true});
      }
    },
    [isMapPinned, listRef, searchText],
  );

  function selectPin(branchId: string) {
    setSelection({branchId, searchText});
    listRef.current?.scrollToIndex({
      index: matches.findIndex(branch => branch.id === branchId),
      animated: true,
    });
  }

  if (matches.length === 0) {
    return (
      <EmptyState
        icon="map-outline"
        badgeIcon="search"
        title={t('branches.noMatches.title')}
        message={t('branches.noMatches.message')}
        action={{
          label: t('branches.noMatches.showAll'),
          onPress: onClearSearch,
        }}
      />
    );
  }
  const hasListHeader =
    !isMapPinned || !isOnline || location.status !== 'located';
  const map = (
    <MapPanel
      branches={matches}
      focus={focus}
      selectedId={selectedId}
      position={location.position}
      onSelect={selectPin}
      style={[
        isMapPinned && styles.pinnedMap,
        {height: height * MAP_HEIGHT_RATIO},
      ]}
    />
  );
  return (
    <>
      {isMapPinned && map}
      <List
        ref={listRef}
        data={matches}
        keyExtractor={branch => branch.id}
        renderItem={({item}) => (
          <BranchCard
            branch={item}
            isSelected={item.id === selectedId}
            onOpen={openBranch}
            onShowOnMap={showOnMap}
          />
        )}
        onRefresh={onRefresh}
        contentContainerStyle={isMapPinned ? styles.listBelowMap : styles.list}
        header={
          hasListHeader && (
            <>
              <OfflineBanner lastUpdatedAt={updatedAt} />
              {!isMapPinned && map}
              <LocationNotice location={location} />
            </>
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  pinnedMap: {margin: spacing.lg, marginBottom: spacing.md},
  list: {padding: spacing.lg},
  listBelowMap: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
});
