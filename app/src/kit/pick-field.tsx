import { isQueryName, type Input, type ListName, type QueryName, type RowOf } from '@erp/domain/contract';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useMember } from '../data/use-client';
import { useList, useRead } from '../data/use-read';
import { Button, type Action } from '../ui/button';
import { phoneRowOf, present } from '../ui/columns';
import { Opener } from '../ui/inputs/choices';
import type { InputProps } from '../ui/inputs/field';
import { words, type Label } from '../ui/language';
import { useField, type Binding } from './fields';
import { idOf } from './list-screen';
import { Picker, type Source } from './picker';

interface Props<Name extends ListName> {
  source: Source<Name>;
  hint?: Label;
  /** What no choice means. Giving it also lets a choice be cleared. */
  placeholder?: Label;
  onPick?: (row: RowOf<Name>) => void;
  /** A button in the list, as to make a new record. */
  extra?: Action | false;
}

/** Finds the row of a value that was not picked here: by its area's `get` where there is one, else in its list. */
function useRowOf<Name extends ListName>({ list, input, keyOf }: Source<Name>, key: string | undefined) {
  const { mayCall } = useMember();
  const getter = list.replace(/\/list$/, '/get');
  const hasGetter = !keyOf && getter !== list && isQueryName(getter) && mayCall(getter);
  const record = useRead(getter as QueryName, key && hasGetter ? { id: key } : undefined);
  const rows = useList(list, key && !hasGetter ? ({ ...input, limit: 200 } as Input<Name>) : undefined);
  return (record.data as RowOf<Name> | undefined) ?? rows.data?.find((row) => (keyOf ?? idOf)(row) === key);
}

/** One record, chosen from a searchable list. */
export function PickBox<Name extends ListName>({
  source,
  value,
  onChange,
  onPick,
  extra,
  label,
  hint,
  error,
  isDisabled,
  placeholder,
}: Props<Name> & InputProps<string>) {
  const { keyOf = idOf } = source;
  const [isOpen, setOpen] = useState(false);
  const [picked, setPicked] = useState<RowOf<Name>>();
  const known = picked && keyOf(picked) === value ? picked : undefined;
  const row = useRowOf(source, known ? undefined : (value ?? undefined)) ?? known;

  function clear() {
    setOpen(false);
    onChange(null);
  }

  function pick(chosen: RowOf<Name>) {
    setPicked(chosen);
    onChange(keyOf(chosen));
    onPick?.(chosen);
  }

  return (
    <>
      <Opener
        {...{ label, hint, error, isDisabled, placeholder }}
        chosen={value ? (row ? phoneRowOf(present(source.columns), row).title : '…') : undefined}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Picker title={label} source={source} onPick={pick} onClose={() => setOpen(false)} extra={extra}>
          {placeholder !== undefined && !!value && <Button label={words.clear} onPress={clear} />}
        </Picker>
      )}
    </>
  );
}

export function PickField<Values extends FieldValues, Name extends ListName>({
  form,
  name,
  label,
  ...props
}: Binding<Values> & Props<Name>) {
  const field = useField({ form, name, label });
  return field && <PickBox {...props} {...field} value={field.value as string | null} />;
}
