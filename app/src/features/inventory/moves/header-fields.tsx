import type { Input } from '@erp/domain/contract';
import { msg } from '@erp/domain/core/text';
import { purposes, type MoveType } from '@erp/domain/inventory/stock';
import type { FieldPath } from 'react-hook-form';
import { ChoiceField, TextField } from '../../../kit/fields';
import type { Form } from '../../../kit/use-command-form';
import { Group } from '../../../ui/group';
import { PartyField } from '../../parties/party-field';

const m = {
  purpose: msg('Mục đích', 'Purpose'),
  optional: msg('Không bắt buộc', 'Optional'),
  receipt: msg('Người giao hàng', 'Delivered by'),
  issue: msg('Người nhận hàng', 'Received by'),
};

const choices = {
  receipt: { purchase: purposes.purchase.label, opening: purposes.opening.label },
  issue: { ownUse: purposes.ownUse.label, writeOff: purposes.writeOff.label },
};

/** What a voucher of each type starts with. */
export const startingHeaders = {
  receipt: { type: 'receipt', purpose: 'purchase' },
  issue: { type: 'issue', purpose: 'ownUse' },
  count_adjust: { type: 'count_adjust' },
  transfer: { type: 'transfer' },
} as const;

export function HeaderFields<Values extends Input<'stock/move' | 'vouchers/post'>>({
  form,
  type,
}: {
  form: Form<Values>;
  type: MoveType;
}) {
  const bound = (name: 'purpose' | 'supplierId' | 'person' | 'note') => ({ form, name: name as FieldPath<Values> });
  const isPurchase = type === 'receipt' && form.watch(bound('purpose').name) !== 'opening';
  const trade = type === 'receipt' || type === 'issue' ? type : undefined;
  return (
    <Group padded>
      {trade && <ChoiceField {...bound('purpose')} label={m.purpose} options={choices[trade]} />}
      {isPurchase && <PartyField {...bound('supplierId')} kind="supplier" placeholder={m.optional} />}
      {trade && <TextField {...bound('person')} label={m[trade]} placeholder={m.optional} />}
      <TextField {...bound('note')} placeholder={m.optional} />
    </Group>
  );
}
