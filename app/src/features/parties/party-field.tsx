import { partyLabels, type PartyKind } from '@erp/domain/parties/entities';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useMember } from '../../data/use-client';
import { useField, type Binding } from '../../kit/fields';
import { PickBox } from '../../kit/pick-field';
import type { Label } from '../../ui/language';
import { NewPartySheet } from './new-party-sheet';
import { partyKinds, partySource } from './party-kinds';

interface Props {
  kind: PartyKind;
  placeholder?: Label;
  onPick?: () => void;
}

/** Picks a customer or a supplier, or adds a new one without leaving the form. */
export function PartyField<Values extends FieldValues>({ form, name, kind, ...props }: Binding<Values> & Props) {
  const mayAdd = useMember().mayCall(`${kind}s/save`);
  const field = useField({ form, name, label: partyLabels[kind] });
  const [isAdding, setAdding] = useState(false);
  if (!field) return null;
  const choose = (id: string) => {
    field.onChange(id);
    props.onPick?.();
  };
  return (
    <>
      <PickBox
        {...props}
        {...field}
        value={field.value as string | null}
        source={partySource(kind)}
        extra={mayAdd && { label: partyKinds[kind].add, icon: Plus, onPress: () => setAdding(true) }}
      />
      {isAdding && <NewPartySheet kind={kind} onAdded={choose} onClose={() => setAdding(false)} />}
    </>
  );
}
