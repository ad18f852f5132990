import { msg } from '@erp/domain/core/text';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { phoneRowOf, TableHeading, TableRow, TableTotals, type Column, type Sorting } from './columns';
import { words } from './language';
import { Row } from './row';
import { radius, space, themed } from './theme';
import type { Press } from './touchable';

/** Long enough for a tap or a swipe to land on the row that it began on. */
const HOLD_AFTER_TOUCH_MS = 400;

const totalSoFar = msg('Tổng {count} dòng đầu', 'Total of the first {count}');

const useStyles = themed((colors) => ({
  list: { flex: 1 },
  content: { paddingHorizontal: space(4), paddingBottom: space(6) },
  pinned: { paddingHorizontal: space(4) },
  item: { backgroundColor: colors.surface, overflow: 'hidden' },
  first: { borderTopLeftRadius: radius.group, borderTopRightRadius: radius.group },
  last: { borderBottomLeftRadius: radius.group, borderBottomRightRadius: radius.group },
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

export interface DataListProps<Item> {
  items: readonly Item[];
  columns: readonly Column<Item>[];
  keyOf: (item: Item) => string;
  pressOf?: (item: Item) => Press | undefined;
  /** Wraps each row, as to make it swipe. */
  wrapRow?: (row: ReactElement, item: Item) => ReactNode;
  isTable?: boolean;
  selectedKey?: string;
  sorting?: Sorting;
  onSort?: (sorting: Sorting) => void;
  hasMore?: boolean;
  onEndReached?: () => void;
  header?: ReactElement;
  empty?: ReactElement;
}

export function DataList<Item>({
  items,
  columns,
  keyOf,
  pressOf,
  wrapRow = (row) => row,
  isTable,
  selectedKey,
  sorting,
  onSort,
  hasMore,
  onEndReached,
  header,
  empty,
}: DataListProps<Item>) {
  const styles = useStyles();
  const { steady, touches } = useSteadyItems(items);

  function renderItem({ item, index }: { item: Item; index: number }) {
    const isLast = index === steady.length - 1;
    const press = pressOf?.(item);
    const row = isTable ? (
      <TableRow columns={columns} item={item} isSelected={keyOf(item) === selectedKey} {...press} />
    ) : (
      <Row {...phoneRowOf(columns, item)} {...press} />
    );
    return (
      <View style={[styles.item, !isTable && index === 0 && styles.first, isLast && styles.last]}>
        <View style={!isTable && index === 0 && styles.hidesDivider}>{wrapRow(row, item)}</View>
        {isTable && isLast && (
          <TableTotals
            columns={columns}
            items={steady}
            label={hasMore ? totalSoFar({ count: steady.length }) : words.total}
          />
        )}
      </View>
    );
  }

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
        data={steady}
        keyExtractor={keyOf}
        renderItem={renderItem}
        initialNumToRender={20}
        windowSize={7}
        onEndReached={onEndReached}
        onEndReachedThreshold={1.5}
        keyboardShouldPersistTaps="handled"
        tabIndex={pressOf ? undefined : 0}
        ListHeaderComponent={isTable ? undefined : header}
        ListEmptyComponent={empty}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}
