import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {useEffect, useState, type ReactNode, type Ref} from 'react';
import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../theme';
import {NextPageStatus, type Paging} from './NextPageStatus';
import {IsScrollingScreenContext} from './Screen';
import {useBottomInset} from './useBottomInset';
import {useRefreshControl} from './useRefreshControl';

interface ListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  ref?: Ref<FlashListRef<Item>>;
  header?: ReactNode;
  footer?: ReactNode;
  onRefresh?: () => unknown;
  /** An infinite query, whose next page loads at the end of the list. */
  paging?: Paging;
  hasFloatingButton?: boolean;
}

/** A virtualized list of cards, for a `Screen` with `scroll={false}`. */
export function List<Item>({
  header,
  footer,
  onRefresh,
  paging,
  hasFloatingButton,
  ...props
}: ListProps<Item>) {
  const refreshControl = useRefreshControl(onRefresh);
  const requestNextPage = useNextPageRequest(paging);
  const paddingBottom =
    useBottomInset() + (hasFloatingButton ? sizes.control + spacing.xl : 0);

  return (
    <IsScrollingScreenContext value={true}>
      <FlashList
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        // FlashList would otherwise scroll past rows that are added at the top.
        maintainVisibleContentPosition={{disabled: true}}
        refreshControl={refreshControl}
        onEndReached={paging && requestNextPage}
        contentContainerStyle={styles.content}
        ItemSeparatorComponent={Separator}
        ListHeaderComponent={
          header ? <View style={styles.header}>{header}</View> : null
        }
        ListFooterComponent={
          <View style={[styles.footer, {paddingBottom}]}>
            {paging && <NextPageStatus paging={paging} />}
            {footer}
          </View>
        }
        {...props}
      />
    </IsScrollingScreenContext>
  );
}

/** RTK Query ignores `fetchNextPage` during a refresh, so the request waits for it to end. */
function useNextPageRequest(paging: Paging | undefined) {
  const [isRequested, setIsRequested] = useState(false);
  useEffect(() => {
    if (isRequested && paging && !paging.isFetching) {
      setIsRequested(false);
      if (paging.hasNextPage) {
        paging.fetchNextPage();
      }
    }
  }, [isRequested, paging]);
  return () => setIsRequested(!paging?.isFetchingNextPage);
}

function Separator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: {padding: spacing.lg},
  header: {gap: spacing.md, paddingBottom: spacing.md},
  footer: {gap: spacing.md, paddingTop: spacing.md},
  separator: {height: spacing.md},
});
