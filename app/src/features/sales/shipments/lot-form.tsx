import type { Output } from '@erp/domain/contract';
import { manages } from '@erp/domain/core/access';
import { dateText } from '@erp/domain/core/format';
import { byId, id as anId, note, quantity } from '@erp/domain/core/schemas';
import { msg } from '@erp/domain/core/text';
import { failsWith } from '@erp/domain/core/validation';
import { expiresOn, nameOfLot, totalOf } from '@erp/domain/inventory/lots';
import type { ShipmentType } from '@erp/domain/sales/shares';
import type { LotPlan } from '@erp/domain/sales/shipments';
import { useController, type FieldError } from 'react-hook-form';
import * as z from 'zod';
import { useMember } from '../../../data/use-client';
import { useRead } from '../../../data/use-read';
import { TextField } from '../../../kit/fields';
import { FormScreen } from '../../../kit/form-screen';
import { Loaded } from '../../../kit/loaded';
import { useCommandForm } from '../../../kit/use-command-form';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { Badge } from '../../../ui/badge';
import { Group } from '../../../ui/group';
import { TickBox } from '../../../ui/inputs/choices';
import { DecimalBox } from '../../../ui/inputs/number-box';
import { joined, words } from '../../../ui/language';
import { Stack } from '../../../ui/layout';
import { Txt } from '../../../ui/txt';

const m = {
  nothing: msg('Hãy nhập số lượng cho ít nhất một dòng', 'Enter a quantity on at least one line'),
  location: msg('Vị trí {code}', 'Location {code}'),
  noStock: msg('Chưa có hàng trong kho', 'None in stock yet'),
  expired: msg('Đã hết hạn: cần quản lý kho và lý do', 'Expired: takes an inventory manager and a reason'),
  override: msg('Lý do giao hàng hết hạn', 'Reason for delivering expired goods'),
};

const kinds = {
  delivery: {
    command: 'orders/deliver',
    title: msg('Giao hàng', 'Deliver'),
    left: msg('Cần giao {qty}', '{qty} to deliver'),
    holds: msg('có {qty}', '{qty} there'),
    all: msg('Giao toàn bộ', 'Deliver all'),
    part: msg('Giao một phần', 'Deliver this part'),
  },
  return: {
    command: 'orders/return',
    title: msg('Nhận trả hàng', 'Return goods'),
    left: msg('Khách đang giữ {qty}', 'The customer has {qty}'),
    holds: msg('đã giao {qty}', '{qty} delivered'),
    all: msg('Nhập lại toàn bộ và giảm nợ', 'Restock and credit all'),
    part: msg('Nhập lại kho và giảm nợ', 'Restock and credit'),
  },
} as const;

const pick = z.object({ itemId: anId, lotId: anId, qty: quantity });
const isTaken = ({ qty }: { qty: string }) => Number(qty) > 0;
const schema = byId.extend({
  lines: z.array(pick).refine((lines) => lines.some(isTaken), failsWith(m.nothing)),
  overrideReason: note.optional(),
  note: note.optional(),
});

type Lot = LotPlan['lots'][number];
type Props = { id: string; type: ShipmentType };

function LotInput({
  lot,
  unit,
  type,
  ...input
}: {
  lot: Lot;
  unit: string;
  type: ShipmentType;
  value: string | undefined;
  error?: string;
  onChange(qty: string | null): void;
}) {
  const format = useFormat();
  const isExpired = type === 'delivery' && lot.expired;
  const place = m.location({ code: lot.locationCode });
  const name = nameOfLot(lot);
  const field = {
    label: name ?? place,
    hint: joined(
      isExpired && m.expired,
      name && place,
      lot.expiry && expiresOn({ date: dateText(lot.expiry) }),
      !lot.serialNo && kinds[type].holds({ qty: format.quantity(lot.qty, unit) }),
    ),
    isDisabled: !useMember().may(manages('inventory')) && isExpired && !input.value,
  };
  return lot.serialNo ? (
    <TickBox {...field} value={input.value === '1'} onChange={(isTicked) => input.onChange(isTicked ? '1' : null)} />
  ) : (
    <DecimalBox {...field} {...input} unit={unit} placeholder="0" />
  );
}

function LotForm({ id, type, plan }: Props & { plan: Output<'orders/planLots'> }) {
  const format = useFormat();
  const kind = kinds[type];
  const lots = plan.items.flatMap(({ itemId, lots }) => lots.map((lot) => ({ ...lot, itemId })));
  const lotOf = ({ lotId }: { lotId?: string }) => lots.find((lot) => lot.lotId === lotId);
  // A return's input is a delivery's without the override, so one form serves both.
  const form = useCommandForm(kind.command as 'orders/deliver', {
    schema,
    initial: {
      id,
      lines: lots.map(({ itemId, lotId, suggested }) => ({ itemId, lotId, qty: suggested })).filter(isTaken),
    },
    // A lot that has been emptied since the form opened is no longer on the screen.
    prepare: (input) => ({ ...input, lines: input.lines?.filter((line) => isTaken(line) && lotOf(line)) }),
    summary: () => plan.number,
    onDone: useGo().back,
  });
  const { field, fieldState } = useController({ control: form.control, name: 'lines' });
  const lines = field.value ?? [];
  const errors = fieldState.error as { qty?: FieldError }[] | undefined;
  const taken = lines.filter((line) => pick.safeParse(line).success && isTaken(line) && lotOf(line));
  const isAll = plan.items.every(({ itemId, left }) =>
    totalOf(taken.filter((line) => line.itemId === itemId)).eq(left),
  );

  const inputOf = (itemId: string, { lotId }: Lot) => {
    const index = lines.findIndex((line) => line.lotId === lotId);
    const others = lines.filter((line) => line.lotId !== lotId);
    return {
      value: lines[index]?.qty,
      error: errors?.[index]?.qty?.message,
      onChange: (qty: string | null) => field.onChange(qty ? [...others, { itemId, lotId, qty }] : others),
    };
  };

  return (
    <FormScreen
      form={form}
      title={kind.title}
      subtitle={joined(plan.number, plan.customerName)}
      action={isAll ? kind.all : kind.part}
    >
      {plan.items.map(({ itemId, itemName, unit, left, lots }) => (
        <Group key={itemId} padded>
          <Stack>
            <Txt kind="strong" isHeading>
              {itemName}
            </Txt>
            <Txt color="quiet">{kind.left({ qty: format.quantity(left, unit) })}</Txt>
          </Stack>
          {!lots.length && <Badge tone="warning" label={m.noStock} />}
          {lots.map((lot) => (
            <LotInput key={lot.lotId} {...{ lot, unit, type }} {...inputOf(itemId, lot)} />
          ))}
        </Group>
      ))}
      <Group padded>
        {type === 'delivery' && taken.some((line) => lotOf(line)?.expired) && (
          <TextField form={form} name="overrideReason" label={m.override} />
        )}
        <TextField form={form} name="note" label={words.note} />
      </Group>
    </FormScreen>
  );
}

export function LotFormScreen(props: Props) {
  return (
    <Loaded read={useRead('orders/planLots', props)} title={kinds[props.type].title} width="form">
      {(plan) => <LotForm key={plan.items.map((item) => item.left).join()} {...props} plan={plan} />}
    </Loaded>
  );
}
