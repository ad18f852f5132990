import { msg } from '@erp/domain/core/text';
import { Fragment, useState, type ReactNode } from 'react';
import { Button } from './button';
import { Group } from './group';
import type { Label } from './language';

const more = msg('Xem thêm ({count})', 'Show more ({count})');

const STEP = 50;

interface Props<Item> {
  title?: Label;
  items: readonly Item[];
  rowOf: (item: Item) => ReactNode;
  atFirst?: number;
  footer?: ReactNode;
}

/** A group that shows its first few rows until asked for more, and nothing when it has none. */
export function LongGroup<Item>({ title, items, rowOf, atFirst = 8, footer }: Props<Item>) {
  const [shown, setShown] = useState(atFirst);
  if (!items.length) return null;
  return (
    <Group title={title}>
      {items.slice(0, shown).map((item, index) => (
        <Fragment key={index}>{rowOf(item)}</Fragment>
      ))}
      {items.length > shown && (
        <Button kind="plain" label={more({ count: items.length - shown })} onPress={() => setShown(shown + STEP)} />
      )}
      {footer}
    </Group>
  );
}
