import { itemDraft, trackingLabels, type Item } from '@erp/domain/inventory/items';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useMember } from '../../../data/use-client';
import { ChoiceField } from '../../../kit/fields';
import { FormSheet } from '../../../kit/form-screen';
import { useCommandForm } from '../../../kit/use-command-form';
import type { Action } from '../../../ui/button';
import { stockWords } from '../labels';
import { NameFields } from './name-fields';

type OnAdded = (item: Item) => void;

function NewItemSheet({ onAdded, onClose }: { onAdded: OnAdded; onClose: () => void }) {
  const form = useCommandForm('items/save', {
    schema: itemDraft,
    initial: { tracking: 'none', vatRate: useMember().company.defaultVatRate },
    onDone({ result }) {
      onClose();
      if (result) onAdded(result);
    },
  });
  return (
    <FormSheet form={form} title={stockWords.addItem} action={stockWords.saveItem} onClose={onClose}>
      <NameFields form={form} autoFocus />
      <ChoiceField form={form} name="tracking" options={trackingLabels} />
    </FormSheet>
  );
}

/** Lets a list of items add a missing one without leaving its form. Draw `sheet`, and put an `offer` in the list. */
export function useNewItem() {
  const mayAdd = useMember().mayCall('items/save');
  const [adding, setAdding] = useState<{ onAdded: OnAdded }>();
  return {
    sheet: adding && <NewItemSheet {...adding} onClose={() => setAdding(undefined)} />,
    offer: (onAdded: OnAdded): Action | false =>
      mayAdd && { label: stockWords.addItem, icon: Plus, onPress: () => setAdding({ onAdded }) },
  };
}
