import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { StyleSheet, View, type ViewStyle } from 'react-native';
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
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(1),
    minHeight: size.target,
    marginVertical: 0,
    paddingVertical: space(1),
  },
  figureHeading: { justifyContent: 'flex-end' },
}));

type Shape = Pick<Column<never>, 'as' | 'width'>;

/** What one row shows in one column. */
type Content = Shape & { text?: Label | null; status?: Status | false };

export const cellsOf = <Item,>(columns: readonly Column<Item>[], item: Item): Content[] =>
  columns.map((column) => ({
    as: column.as,
    width: column.width,
    ...(column.as === 'status' ? { status: column.value(item) } : { text: column.value(item) }),
  }));

const isFigure = ({ as }: Shape) => as === 'figure' || as === 'number';

const cellStyles = new Map<number, ViewStyle>();

/** Made once for each width, since the web version works out a plain style object anew for every cell. */
function cellStyle({ as, width: flex = as === 'title' ? 2 : 1 }: Shape) {
  if (!cellStyles.has(flex))
    cellStyles.set(
      flex,
      StyleSheet.create({
        cell: { flexGrow: flex, flexShrink: 1, flexBasis: 0, minWidth: 0, marginVertical: space(1) },
      }).cell,
    );
  return cellStyles.get(flex);
}

function Cell({ text, status, isStrong, ...column }: Content & { isStrong?: boolean }) {
  if (!text) return <View style={cellStyle(column)}>{status && <Badge {...status} />}</View>;
  return (
    <Txt
      kind={isStrong || column.as === 'title' ? 'label' : 'detail'}
      align={isFigure(column) ? 'right' : undefined}
      lines={2}
      style={[cellStyle(column), isStrong && { fontWeight: '600' }]}
    >
      {text}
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
          <Box
            key={index}
            {...sorts}
            style={[cellStyle(column), styles.heading, isFigure(column) && styles.figureHeading]}
          >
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

export function TableRow({ cells, isSelected, ...press }: Press & { cells: Content[]; isSelected?: boolean }) {
  const styles = useStyles();
  const Box = press.onPress ? Touchable : View;
  return (
    <Box {...press} style={[styles.row, isSelected && styles.selected]}>
      <Divider />
      {cells.map((cell, index) => (
        <Cell key={index} {...cell} />
      ))}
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
        <Cell key={index} as={column.as} width={column.width} text={index ? totals[index] : label} isStrong />
      ))}
    </View>
  );
}
