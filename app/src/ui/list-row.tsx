import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, useCallback, useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { cellsOf, phoneRowOf, TableRow, type Column } from './columns';
import { Row } from './row';
import type { Press } from './touchable';

export interface ListRowProps<Item> {
  columns: readonly Column<Item>[];
  pressOf?: (item: Item) => Press | undefined;
  /** Wraps each row, as to make it swipe. */
  wrapRow?: (row: ReactElement, item: Item) => ReactNode;
  isTable?: boolean;
}

const hasSameContent = (before: object, now: object) => replaceEqualDeep(before, now) === before;

const SteadyRow = memo(Row, hasSameContent);
const SteadyTableRow = memo(TableRow, hasSameContent);

/** Screens declare their columns and presses anew each time they draw. This draws again only if it would look different. */
export function ListRow<Item>({
  item,
  columns,
  pressOf,
  wrapRow,
  isTable,
  isSelected,
}: ListRowProps<Item> & { item: Item; isSelected: boolean }) {
  const given = pressOf?.(item);
  const latest = useRef(given);
  useLayoutEffect(() => void (latest.current = given));
  const onPress = useCallback(() => latest.current?.onPress?.(), []);
  const press = given?.onPress && { ...given, onPress };

  const row = isTable ? (
    <SteadyTableRow cells={cellsOf(columns, item)} isSelected={isSelected} {...press} />
  ) : (
    <SteadyRow {...phoneRowOf(columns, item)} {...press} />
  );
  return wrapRow ? wrapRow(row, item) : row;
}
