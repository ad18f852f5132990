import { operationOf, type Input, type Output, type QueryName } from '@erp/domain/contract';
import type { ReactNode } from 'react';
import { useRead } from '../data/use-read';
import { Loaded } from './loaded';

interface Props<Name extends QueryName> {
  /** The record's `get`. */
  name: Name;
  id?: string;
  children(record?: Output<Name>): ReactNode;
}

/** Draws a form at once for a new record, or when the one with this id has loaded. */
export function NewOrExisting<Name extends QueryName>({ name, id, children }: Props<Name>) {
  const read = useRead(name, id ? ({ id } as Input<Name>) : undefined);
  if (!id) return children();
  return (
    <Loaded read={read} title={operationOf(name).title} width="form">
      {children}
    </Loaded>
  );
}
