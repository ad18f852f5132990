import type { Output, QueryName } from '@erp/domain/contract';
import { indexById } from '@erp/domain/core/collections';
import { Refusal } from '@erp/domain/core/refusal';
import type { Ctx } from '../context';
import type { UseCase } from '../handlers';

type Identified = { id: string };

/** Those of the records that the caller may see, in any order. It may leave out what only a screen shows. */
type Many<Whole> = (ctx: Ctx, ids: string[]) => Promise<(Partial<Whole> & Identified)[]>;

export type Getter = ((ctx: Ctx, input: Identified) => Promise<Identified>) & { many?: Many<unknown> };

/** A query of one record, with the way to read a page of them in a few statements. */
export const withMany = <Name extends QueryName>(one: UseCase<Name>, many: Many<Output<Name>>): UseCase<Name> =>
  Object.assign(one, { many });

/** Whether an error only says that something is not the caller's to see. */
export const isWithheld = (error: unknown) => error instanceof Refusal && [403, 404].includes(error.status);

export function unlessWithheld(error: unknown): undefined {
  if (!isWithheld(error)) throw error;
}

export async function manyRecords(ctx: Ctx, getter: Getter, ids: string[]): Promise<Identified[]> {
  const read = await (getter.many?.(ctx, ids) ??
    Promise.all(ids.map((id) => getter(ctx, { id }).catch(unlessWithheld))));
  const records = indexById(read.flatMap((record) => record ?? []));
  return ids.flatMap((id) => records.get(id) ?? []);
}
