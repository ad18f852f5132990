import { use, useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useClient, useMember } from '../data/use-client';
import { hrefOf } from './routes';
import { ReadContext } from './screen';
import { HereContext } from './use-go';

const CARRIED_FOR_MS = 30_000;
const carried = new Map<string, { typed: FieldValues; until: number }>();

export const changesTo = (initial: FieldValues, values: FieldValues): FieldValues =>
  Object.fromEntries(
    Object.entries(values).filter(([key, value]) => JSON.stringify(value) !== JSON.stringify(initial[key])),
  );

/** A change of rights empties the cache, and a form is made anew once its record is back. This takes its input along. */
export function useCarriedInput<Values extends FieldValues>(
  { getValues, reset }: UseFormReturn<Values>,
  name: string,
  initial: FieldValues,
): void {
  const { queries } = useClient().cache;
  const link = use(HereContext)?.link;
  const recordKey = use(ReadContext)?.queryKey;
  const key = [useMember().user.id, name, link && hrefOf(link)].join(' ');

  useEffect(() => {
    const earlier = carried.get(key);
    carried.delete(key);
    if (earlier && earlier.until > Date.now()) reset({ ...getValues(), ...earlier.typed }, { keepDefaultValues: true });
    return () => {
      if (recordKey && queries.getQueryData(recordKey) === undefined)
        carried.set(key, { typed: changesTo(initial, getValues()), until: Date.now() + CARRIED_FOR_MS });
    };
  }, [queries, recordKey, key, initial, getValues, reset]);
}
