import { msg } from '@erp/domain/core/text';
import { memo, useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, View, type ViewToken } from 'react-native';
import { TableHeading, TableTotals, type Sorting } from './columns';
import { words } from './language';
import { ListRow, type ListRowProps } from './list-row';
import { radius, space, themed } from './theme';

/** Long enough for a tap or a swipe to land on the row that it began on. */
const HOLD_AFTER_TOUCH_MS = 400;

const totalSoFar = msg('Tổng {count} dòng đầu', 'Total of the first {count}');

const useStyles = themed((colors) => ({
  list: { flex: 1 },
  content: { paddingHorizontal: space(4), paddingBottom: space(6) },
  pinned: { paddingHorizontal: space(4) },
  item: { backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radius.group, borderTopRightRadius: radius.group, overflow: 'hidden' },
  last: { borderBottomLeftRadius: radius.group, borderBottomRightRadius: radius.group, overflow: 'hidden' },
  hidesDivider: { marginTop: -1 },
}));

/** Holds live updates back while a finger is down, so that no row moves under it. */
function useSteadyItems<Item>(items: readonly Item[]) {
  const [held, setHeld] = useState<readonly Item[]>();
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);
  const release = () => void (timer.current = setTimeout(() => setHeld(undefined), HOLD_AFTER_TOUCH_MS));
  const hold = () => {
    clearTimeout(timer.current);
    setHeld(held ?? items);
  };
  return { steady: held ?? items, touches: { onTouchStart: hold, onTouchEnd: release, onTouchCancel: release } };
}

/** FlatList refuses a listener that changes, so this one stays and calls the latest. */
function useViewListener(onRowsInView: DataListProps<never>['onRowsInView']) {
  const latest = useRef(onRowsInView);
  useEffect(() => void (latest.current = onRowsInView));
  return useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
    const indexes = viewableItems.flatMap(({ index }) => index ?? []);
    if (indexes.length) latest.current?.(Math.min(...indexes), Math.max(...indexes));
  }, []);
}

interface PlaceProps<Item> extends ListRowProps<Item> {
  item: Item;
  isSelected: boolean;
  isTop: boolean;
  isLast: boolean;
  totals?: ReactElement | false;
}

function Place<Item>({ isTop, isLast, totals, ...row }: PlaceProps<Item>) {
  const styles = useStyles();
  return (
    <View style={[styles.item, isTop && styles.first, isLast && styles.last]}>
      {isTop ? (
        <View style={styles.hidesDivider}>
          <ListRow {...row} />
        </View>
      ) : (
        <ListRow {...row} />
      )}
      {totals}
    </View>
  );
}

/** FlatList asks for every mounted row each time that it adds a few. */
const SteadyPlace = memo(Place) as typeof Place;

export interface DataListProps<Item> extends ListRowProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** What the rows answer, such as a search and an order. When it changes, the list returns to its top. */
  question?: unknown;
  selectedKey?: string;
  sorting?: Sorting;
  onSort?: (sorting: Sorting) => void;
  hasMore?: boolean;
  onEndReached?: () => void;
  onRowsInView?: (first: number, last: number) => void;
  header?: ReactElement;
  empty?: ReactElement;
}

export function DataList<Item>({
  items,
  columns,
  keyOf,
  pressOf,
  wrapRow,
  isTable,
  question,
  selectedKey,
  sorting,
  onSort,
  hasMore,
  onEndReached,
  onRowsInView,
  header,
  empty,
}: DataListProps<Item>) {
  const styles = useStyles();
  const { steady, touches } = useSteadyItems(items);
  const list = useRef<FlatList<Item>>(null);
  const answered = useRef(question);
  useEffect(() => {
    if (answered.current !== question) list.current?.scrollToOffset({ offset: 0, animated: false });
    answered.current = question;
  }, [question]);

  const renderItem = useCallback(
    ({ item, index }: { item: Item; index: number }) => {
      const isLast = index === steady.length - 1;
      const totals = isTable && isLast && (
        <TableTotals
          columns={columns}
          items={steady}
          label={hasMore ? totalSoFar({ count: steady.length }) : words.total}
        />
      );
      return (
        <SteadyPlace
          {...{ item, columns, pressOf, wrapRow, isTable, isLast, totals }}
          isTop={!isTable && index === 0}
          isSelected={keyOf(item) === selectedKey}
        />
      );
    },
    [steady, columns, keyOf, pressOf, wrapRow, isTable, selectedKey, hasMore],
  );

  return (
    <View style={styles.list} {...touches}>
      {isTable && (
        <View style={styles.pinned}>
          {header}
          {steady.length > 0 && (
            <View style={[styles.item, styles.first]}>
              <TableHeading columns={columns} sorting={sorting} onSort={onSort} />
            </View>
          )}
        </View>
      )}
      <FlatList
        ref={list}
        data={steady}
        keyExtractor={keyOf}
        renderItem={renderItem}
        initialNumToRender={isTable ? 16 : 10}
        maxToRenderPerBatch={6}
        updateCellsBatchingPeriod={30}
        windowSize={5}
        onViewableItemsChanged={useViewListener(onRowsInView)}
        onEndReached={onEndReached}
        onEndReachedThreshold={2}
        keyboardShouldPersistTaps="handled"
        tabIndex={pressOf ? undefined : 0}
        ListHeaderComponent={isTable ? undefined : header}
        ListEmptyComponent={empty}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}
