import {useDeferredValue, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import {EmptyState, type EmptyStateProps} from './EmptyState';
import {LargeHeader} from './Header';
import {QueryContent, type QueryState} from './QueryContent';
import {Screen} from './Screen';
import {SearchField} from './SearchField';

/** What a `SearchScreen` passes to its list. */
export interface SearchListProps<Item> {
  /** Every item, at least one. The list applies `searchText`. */
  items: Item[];
  searchText: string;
  updatedAt?: number;
  onClearSearch: () => void;
  onRefresh: () => unknown;
}

interface SearchScreenProps<Item> {
  title: string;
  actions?: ReactNode;
  hasBackButton?: boolean;
  searchLabel: string;
  searchPlaceholder: string;
  query: QueryState<Item[]> & {updatedAt?: number};
  skeleton: ReactNode;
  /** Shown when the lab has published no item. */
  emptyState: Pick<EmptyStateProps, 'icon' | 'title' | 'message'>;
  children: (listProps: SearchListProps<Item>) => ReactNode;
}

/** A list that the lab publishes, below a header with a search field. */
export function SearchScreen<Item>({
  title,
  actions,
  hasBackButton,
  searchLabel,
  searchPlaceholder,
  query,
  skeleton,
  emptyState,
  children,
}: SearchScreenProps<Item>) {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);

  return (
    <Screen
      scroll={false}
      header={
        <LargeHeader
          title={title}
          actions={actions}
          hasBackButton={hasBackButton}>
          <View style={hasBackButton && styles.belowTitle}>
            <SearchField
              label={searchLabel}
              placeholder={searchPlaceholder}
              value={searchText}
              onChangeText={setSearchText}
            />
          </View>
        </LargeHeader>
      }>
      <QueryContent query={query} skeleton={skeleton}>
        {items =>
          items.length === 0 ? (
            <EmptyState
              {...emptyState}
              badgeIcon="time"
              action={{label: t('common.retry'), onPress: query.refetch}}
            />
          ) : (
            children({
              items,
              searchText: deferredSearchText,
              updatedAt: query.updatedAt,
              onClearSearch: () => setSearchText(''),
              onRefresh: query.refetch,
            })
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({belowTitle: {marginTop: spacing.sm}});
