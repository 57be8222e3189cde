import { useScrollToTop } from 'expo-router';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { FlatList, RefreshControl } from 'react-native';

import type { QueryState } from '@/hooks/queryState';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useTheme } from '@/hooks/useTheme';

import { buildBlockItem, type ListItem } from './listItems';
import { QueryContent } from './QueryContent';
import { Screen, type ScreenFrameProps } from './Screen';
import { Column } from './Stack';

export interface ListScreenProps extends ScreenFrameProps {
  /** Scrolls with the list, above its items. */
  children?: ReactNode;
  query: QueryState;
  items: ListItem[];
  /** Shown when `query` has loaded and there are no `items`. */
  empty?: ReactNode;
  onEndReached?: () => void;
}

/** A virtualized screen with pull-to-refresh, and its loading, error and empty states. */
export function ListScreen({
  children,
  query,
  items,
  empty,
  onEndReached,
  ...frame
}: ListScreenProps): ReactElement {
  const { colors } = useTheme();
  const refresh = usePullToRefresh();
  const listRef = useRef<FlatList<ListItem>>(null);
  useScrollToTop(listRef);
  const hasContent = !query.isLoading && !query.isError && items.length > 0;

  return (
    <Screen {...frame}>
      {(contentStyle) => (
        <FlatList
          ref={listRef}
          data={
            hasContent ? items : [buildBlockItem('state', <QueryContent query={query}>{empty}</QueryContent>)]
          }
          keyExtractor={(item) => item.key}
          renderItem={({ item }) => item.render()}
          ListHeaderComponent={<Column gap="md">{children}</Column>}
          refreshControl={
            <RefreshControl {...refresh} tintColor={colors.primary} colors={[colors.primary]} />
          }
          onEndReached={onEndReached}
          windowSize={7}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          // Every item brings its own top margin.
          contentContainerStyle={[contentStyle, !children && { paddingTop: 0 }]}
        />
      )}
    </Screen>
  );
}
