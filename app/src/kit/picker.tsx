import type { Input, ListName, RowOf } from '@erp/domain/contract';
import { msg } from '@erp/domain/core/text';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState, type ReactNode } from 'react';
import { useList } from '../data/use-read';
import { Button, type Action } from '../ui/button';
import { present, type ColumnList } from '../ui/columns';
import { DataList } from '../ui/data-list';
import { SearchBox } from '../ui/inputs/search-box';
import type { Label } from '../ui/language';
import { Stack } from '../ui/layout';
import { Sheet } from '../ui/sheet';
import { Empty } from '../ui/states';
import { space, useLayout } from '../ui/theme';
import { idOf, noMatches } from './list-screen';
import { NotLoaded } from './loaded';

const nothingYet = { icon: Inbox, title: msg('Chưa có gì để chọn', 'Nothing to choose from yet') };

/** Which records can be picked, and how each is shown. */
export interface Source<Name extends ListName> {
  list: Name;
  input?: Input<Name>;
  columns: ColumnList<RowOf<Name>>;
  /** What picking a row stores. Its `id`, unless given. */
  keyOf?: (row: RowOf<Name>) => string;
}

interface Props<Name extends ListName> {
  title: Label;
  source: Source<Name>;
  onPick: (row: RowOf<Name>) => void;
  onClose: () => void;
  /** A button that closes the list, as to make a new record. */
  extra?: Action | false;
  /** More controls under the search box. */
  children?: ReactNode;
}

export function Picker<Name extends ListName>({
  title,
  source: { list, input, columns, keyOf = idOf },
  onPick,
  onClose,
  extra,
  children,
}: Props<Name>) {
  const [search, setSearch] = useState<string>();
  const rows = useList(list, { ...input, search } as Input<Name>);
  const closingThen = (next?: () => void) => () => {
    onClose();
    next?.();
  };
  return (
    <Sheet title={title} onClose={onClose} holdsList>
      <Stack gap={2} style={{ paddingHorizontal: space(4), paddingBottom: space(3) }}>
        <SearchBox onSearch={setSearch} autoFocus={useLayout().hasSidebar} />
        {extra && <Button {...extra} onPress={closingThen(extra.onPress)} />}
        {children}
      </Stack>
      <DataList
        items={rows.data ?? []}
        question={search}
        columns={present(columns)}
        keyOf={keyOf}
        pressOf={(row) => ({ onPress: closingThen(() => onPick(row)) })}
        onEndReached={rows.loadMore}
        onRowsInView={rows.showRows}
        empty={rows.data ? <Empty {...(search ? noMatches : nothingYet)} /> : <NotLoaded read={rows} />}
      />
    </Sheet>
  );
}
