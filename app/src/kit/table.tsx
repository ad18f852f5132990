import { use, type ComponentProps } from 'react';
import { cellsOf, phoneRowOf, present, TableHeading, TableRow, TableTotals, type ColumnList } from '../ui/columns';
import { Group } from '../ui/group';
import { words } from '../ui/language';
import { Fact, Row } from '../ui/row';
import { useLayout } from '../ui/theme';
import type { Press } from '../ui/touchable';
import { useTopFirst } from '../ui/use-top-first';
import { HereContext } from './use-go';

const ROWS_AT_FIRST = 20;

interface Props<Item> extends Pick<ComponentProps<typeof Group>, 'title' | 'action' | 'footnote'> {
  items: readonly Item[];
  columns: ColumnList<Item>;
  pressOf?: (item: Item) => Press;
}

/** Up to a few hundred rows inside a screen: rows on a phone, a table where there is room. More take a `ListScreen`. */
export function Table<Item>({ items, columns: all, pressOf, ...group }: Props<Item>) {
  const isInPane = use(HereContext)?.closePane !== undefined;
  const columns = present(all);
  const shown = useTopFirst(items, ROWS_AT_FIRST);
  if (useLayout().hasTables && !isInPane) {
    return (
      <Group {...group}>
        <TableHeading columns={columns} />
        {shown.map((item, index) => (
          <TableRow key={index} cells={cellsOf(columns, item)} {...pressOf?.(item)} />
        ))}
        <TableTotals columns={columns} items={items} label={words.total} />
      </Group>
    );
  }
  return (
    <Group {...group}>
      {shown.map((item, index) => (
        <Row key={index} {...phoneRowOf(columns, item)} {...pressOf?.(item)} />
      ))}
      <Fact
        isStrong
        label={words.total}
        value={columns.map((column) => (column.as === 'figure' ? column.total?.(items) : undefined)).find(Boolean)}
      />
    </Group>
  );
}
