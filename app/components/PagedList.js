import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { space, useTheme } from '../config/theme';
import EmptyState from './EmptyState';
import ErrorState from './ErrorState';
import Skeleton from './Skeleton';
import useBottomSpace from './useBottomSpace';
import usePullToRefresh from './usePullToRefresh';

const ADD_BUTTON_ROOM = 90;
// Anchored to its first row, a list would hide each new row above it.
const UNANCHORED = { disabled: true };

const Gap = () => <View style={styles.gap} />;
const idOf = item => item.id;

/**
 * An endless list over what `useList` returns, for a `Screen` with `scroll={false}`.
 * `renderItem` takes the item, its index and FlashList's `target`;
 * `empty` is the props of an `EmptyState`.
 */
const PagedList = ({
  list,
  renderItem,
  header,
  empty,
  shape = 'row',
  ...props
}) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { items, isLoading, isFetching, error, hasMore, loadMore, refetch } =
    list;
  const paddingBottom = useBottomSpace() + ADD_BUTTON_ROOM;
  const pull = usePullToRefresh(refetch);

  const placeholder = () => {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (isLoading) return <Skeleton shape={shape} />;
    return <EmptyState title={t('common.noResults')} {...empty} />;
  };

  const footer = () => {
    if (!hasMore || items.length === 0) return null;
    if (error && !isFetching)
      return <ErrorState compact error={error} onRetry={loadMore} />;
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.brand}
        style={styles.more}
      />
    );
  };

  return (
    <FlashList
      data={items}
      keyExtractor={idOf}
      renderItem={({ item, index, target }) => renderItem(item, index, target)}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={
        header ? <View style={styles.header}>{header}</View> : null
      }
      ListEmptyComponent={placeholder()}
      ListFooterComponent={footer()}
      onEndReached={() => hasMore && !error && loadMore()}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={UNANCHORED}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: space.gutter,
        paddingTop: space.md,
        paddingBottom,
      }}
      {...pull}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  gap: { height: 10 },
  header: { gap: space.md, paddingBottom: space.md },
  more: { padding: space.gutter },
});

export default PagedList;
