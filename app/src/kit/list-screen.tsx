import type { Input, ListName, QueuedName, RowOf } from '@erp/domain/contract';
import { msg } from '@erp/domain/core/text';
import SearchX from 'lucide-react-native/icons/search-x';
import { use, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useList } from '../data/use-read';
import { Button } from '../ui/button';
import { present, type ColumnList, type Sorting } from '../ui/columns';
import { DataList, type DataListProps } from '../ui/data-list';
import { SearchBox } from '../ui/inputs/search-box';
import { Empty, type EmptyProps } from '../ui/states';
import { size, space, themed, useLayout } from '../ui/theme';
import { usePrompts } from '../ui/prompts';
import { leave, UnsavedContext } from './form-screen';
import { NotLoaded } from './loaded';
import { PendingWrites, usePendingWrites } from './pending-writes';
import type { Link } from './routes';
import { ReadContext, Screen, type ScreenProps } from './screen';
import { ScreenAt } from './screen-at';
import { useExportTool, useImportTool } from './sheet-tools';
import { HereContext, useGo } from './use-go';

export const noMatches: EmptyProps = {
  icon: SearchX,
  tone: 'quiet',
  title: msg('Không có kết quả', 'Nothing matches'),
  detail: msg('Hãy thử từ khác hoặc bỏ bớt bộ lọc.', 'Try other words, or fewer filters.'),
};

const useStyles = themed((colors) => ({
  sides: { flex: 1, flexDirection: 'row' },
  pane: { width: size.pane, borderLeftWidth: 1, borderLeftColor: colors.line },
  controls: { gap: space(2), paddingBottom: space(3), paddingHorizontal: space(4) },
  controlsInLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  searchInLine: { flexGrow: 1, flexBasis: 220, maxWidth: 360 },
  filterStrip: { marginHorizontal: -space(4), flexGrow: 0 },
  filters: { paddingHorizontal: space(4), gap: space(2) },
  wrappedFilters: { flexShrink: 1, maxWidth: '100%', gap: space(2) },
  header: { gap: space(3), paddingBottom: space(3) },
}));

interface Props<Name extends ListName, Item>
  extends Pick<ScreenProps, 'title' | 'subtitle' | 'tools' | 'action'>, Pick<DataListProps<Item>, 'wrapRow'> {
  name: Name;
  input?: Input<Name>;
  columns: ColumnList<Item>;
  /** `id`, unless given. */
  keyOf?: (item: Item) => string;
  /** On wide screens it opens in a pane beside the table. */
  open?: (item: Item) => Link | undefined;
  onOpen?: (item: Item) => void;
  /** For a list that has no rows at all. It shows `action` as its button. */
  empty: EmptyProps;
  filters?: ReactNode;
  /** A filter is narrowing the list, so no rows does not mean that there are none. */
  isFiltered?: boolean;
  hasSearch?: boolean;
  /** False where the screen has a fuller export of its own. */
  hasExport?: boolean;
  /** Names the exported file, where the title leaves out a filter. */
  exportTitle?: ScreenProps['title'];
  /** Queued commands whose unsent entries belong at the top. */
  pending?: readonly QueuedName[];
  header?: ReactNode;
}

export const idOf = (item: unknown) => (item as { id: string }).id;

/** A live, searchable, paged list: rows on a phone, a table with a pane on a wide screen. */
export function ListScreen<Name extends ListName>({
  name,
  input,
  columns,
  keyOf = idOf,
  open,
  onOpen,
  empty,
  filters,
  isFiltered,
  hasSearch = true,
  hasExport = true,
  exportTitle,
  tools = [],
  pending = [],
  header,
  wrapRow,
  action,
  ...screen
}: Props<Name, RowOf<Name>>) {
  const styles = useStyles();
  const go = useGo();
  const { hasSidebar, hasTables } = useLayout();
  const here = use(HereContext);
  const [search, setSearch] = useState<string>();
  const [sorting, setSorting] = useState<Sorting>();
  const list = useList(name, { ...input, ...sorting, search } as Input<Name>);
  const exportTool = useExportTool(list.asked, exportTitle ?? screen.title);
  const importTool = useImportTool(name);
  const hasPending = usePendingWrites(pending).length > 0;

  // Remembered, so that the pane stays when acting on its record takes the row out of the list.
  const [opened, setOpened] = useState<RowOf<Name>>();
  const isTable = hasTables && !here?.closePane;
  const selectedKey = isTable ? here?.link.params?.open : undefined;
  const selected =
    selectedKey === undefined
      ? undefined
      : [opened, ...(list.data ?? [])].find((item) => item && keyOf(item) === selectedKey);
  const paneLink = selected && open?.(selected);

  const { confirm } = usePrompts();
  const hasUnsaved = useRef<() => boolean>(undefined);

  async function showInPane(item?: RowOf<Name>) {
    if (hasUnsaved.current?.() && !(await confirm(leave))) return;
    setOpened(item);
    go.setParams({ open: item && keyOf(item) });
  }

  function pressOf(item: RowOf<Name>) {
    const press = go.to(open?.(item));
    const onPress = () => {
      onOpen?.(item);
      if (!isTable || !press.onPress) return press.onPress?.();
      void showInPane(item);
    };
    return (press.onPress ?? onOpen) && { ...press, onPress };
  }

  const isBlank = list.data?.length === 0 && !search && !isFiltered && !hasPending;
  const whenNoRows = !list.data ? (
    <NotLoaded read={list} />
  ) : isBlank ? (
    <Empty action={action} {...empty}>
      {empty.children}
      {importTool && <Button {...importTool} />}
    </Empty>
  ) : hasPending ? undefined : (
    <Empty {...noMatches} />
  );

  return (
    <View style={styles.sides}>
      <ReadContext value={list}>
        <Screen
          {...screen}
          tools={isBlank ? tools : [...tools, importTool, hasExport && exportTool]}
          action={!isBlank && action}
          width="full"
          holdsList
        >
          <View style={[styles.controls, hasSidebar && styles.controlsInLine]}>
            {hasSearch && (
              <View style={hasSidebar && styles.searchInLine}>
                <SearchBox onSearch={setSearch} />
              </View>
            )}
            {filters !== undefined &&
              (hasSidebar ? (
                <View style={styles.wrappedFilters}>{filters}</View>
              ) : (
                <ScrollView
                  horizontal
                  showsHorizontalScrollIndicator={false}
                  style={styles.filterStrip}
                  contentContainerStyle={styles.filters}
                >
                  {filters}
                </ScrollView>
              ))}
          </View>
          <DataList
            items={list.data ?? []}
            question={list.asked?.input}
            columns={present(columns).filter((column) => !paneLink || (column.as !== 'text' && column.as !== 'number'))}
            {...{ keyOf, wrapRow, isTable, selectedKey, sorting }}
            pressOf={open && pressOf}
            onSort={setSorting}
            hasMore={list.hasMore}
            onEndReached={list.loadMore}
            onRowsInView={list.showRows}
            empty={whenNoRows}
            header={
              header || hasPending ? (
                <View style={styles.header}>
                  {header}
                  <PendingWrites names={pending} />
                </View>
              ) : undefined
            }
          />
        </Screen>
      </ReadContext>
      {paneLink && (
        <View style={styles.pane}>
          <UnsavedContext value={hasUnsaved}>
            <ScreenAt key={selectedKey} link={paneLink} closePane={() => void showInPane()} />
          </UnsavedContext>
        </View>
      )}
    </View>
  );
}
