import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { View, type ViewStyle } from 'react-native';
import { Badge, type Status } from './badge';
import { Divider } from './group';
import { Icon } from './icon';
import { joined, type Label } from './language';
import type { RowProps } from './row';
import { size, space, themed } from './theme';
import { Touchable, type Press } from './touchable';
import { Txt } from './txt';

/** One definition gives both the phone's row and the wide table. */
export type Column<Item> = {
  label: Label;
  /** Its share of the table's width. The title's is 2 and the others' 1, unless given. */
  width?: number;
  /** The list's `sort` value that orders by this column. */
  sort?: string;
} & (
  | {
      /** Its place in the phone's row. `text` and `number` columns show in the full table only. */
      as: 'title' | 'detail' | 'figure' | 'text' | 'number';
      value(item: Item): Label | null | undefined;
      total?(items: readonly Item[]): Label | undefined;
    }
  | { as: 'status'; value(item: Item): Status | false | undefined }
);

/** False leaves a column out, as for a field that the role may not see. */
export type ColumnList<Item> = readonly (Column<Item> | false)[];

export interface Sorting {
  sort?: string;
  descending?: boolean;
}

export const present = <Item,>(columns: ColumnList<Item>) => columns.filter((column) => column !== false);

export function phoneRowOf<Item>(columns: readonly Column<Item>[], item: Item): RowProps {
  const valuesAs = (as: string) =>
    columns.map((column) => (column.as !== 'status' && column.as === as ? column.value(item) : undefined));
  return {
    title: joined(...valuesAs('title')),
    detail: joined(...valuesAs('detail')),
    figure: valuesAs('figure').find(Boolean) ?? undefined,
    status: columns.map((column) => column.as === 'status' && column.value(item)).find(Boolean),
  };
}

const useStyles = themed((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(4),
    minHeight: size.target,
    paddingHorizontal: space(4),
  },
  selected: { backgroundColor: colors.accentSoft },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space(1), minHeight: size.target },
}));

const isFigure = <Item,>({ as }: Column<Item>) => as === 'figure' || as === 'number';

const cellStyle = <Item,>(column: Column<Item>): ViewStyle => ({
  flex: column.width ?? (column.as === 'title' ? 2 : 1),
  minWidth: 0,
  paddingVertical: space(1),
  justifyContent: isFigure(column) ? 'flex-end' : 'flex-start',
});

function Cell<Item>({ column, text, isStrong }: { column: Column<Item>; text?: Label | null; isStrong?: boolean }) {
  return (
    <Txt
      kind={isStrong || column.as === 'title' ? 'label' : 'detail'}
      align={isFigure(column) ? 'right' : undefined}
      lines={2}
      style={isStrong ? { fontWeight: '600' } : undefined}
    >
      {text ?? ''}
    </Txt>
  );
}

export function TableHeading<Item>({
  columns,
  sorting,
  onSort,
}: {
  columns: readonly Column<Item>[];
  sorting?: Sorting;
  onSort?: (sorting: Sorting) => void;
}) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {columns.map((column, index) => {
        const isSorted = column.sort !== undefined && column.sort === sorting?.sort;
        const sorts = column.sort &&
          onSort && {
            fades: true,
            onPress: () => onSort({ sort: column.sort, descending: isSorted && !sorting.descending }),
          };
        const Box = sorts ? Touchable : View;
        return (
          <Box key={index} {...sorts} style={[styles.heading, cellStyle(column)]}>
            <Txt kind="label" color={isSorted ? 'accent' : 'quiet'} align={isFigure(column) ? 'right' : undefined}>
              {column.label}
            </Txt>
            {isSorted && <Icon glyph={sorting.descending ? ArrowDown : ArrowUp} color="accent" size={14} />}
          </Box>
        );
      })}
    </View>
  );
}

export function TableRow<Item>({
  columns,
  item,
  isSelected,
  ...press
}: Press & { columns: readonly Column<Item>[]; item: Item; isSelected?: boolean }) {
  const styles = useStyles();
  const Box = press.onPress ? Touchable : View;
  return (
    <Box {...press} style={[styles.row, isSelected && styles.selected]}>
      <Divider />
      {columns.map((column, index) => {
        const status = column.as === 'status' && column.value(item);
        return (
          <View key={index} style={cellStyle(column)}>
            {column.as === 'status' ? (
              status && <Badge {...status} />
            ) : (
              <Cell column={column} text={column.value(item)} />
            )}
          </View>
        );
      })}
    </Box>
  );
}

export function TableTotals<Item>({
  columns,
  items,
  label,
}: {
  columns: readonly Column<Item>[];
  items: readonly Item[];
  label: Label;
}) {
  const styles = useStyles();
  const totals = columns.map((column) => (column.as === 'status' ? undefined : column.total?.(items)));
  if (!totals.some(Boolean)) return null;
  return (
    <View style={styles.row}>
      <Divider />
      {columns.map((column, index) => (
        <View key={index} style={cellStyle(column)}>
          <Cell column={column} text={index ? totals[index] : label} isStrong />
        </View>
      ))}
    </View>
  );
}
