import { quantityText } from '@erp/domain/core/format';
import { msg } from '@erp/domain/core/text';
import { itemLabel } from '@erp/domain/inventory/items';
import { nameOfLot } from '@erp/domain/inventory/lots';
import Big from 'big.js';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormScreen } from '../../../kit/form-screen';
import { Picker } from '../../../kit/picker';
import type { Form } from '../../../kit/use-command-form';
import { useFormat } from '../../../kit/use-format';
import { Button } from '../../../ui/button';
import { Group } from '../../../ui/group';
import { joined, words, type Label } from '../../../ui/language';
import { Row } from '../../../ui/row';
import { useNewItem } from '../items/use-new-item';
import { itemSource, stockWords } from '../labels';
import { lotText } from '../lot-texts';
import { LineFields } from '../moves/line-fields';
import { ScannedLocation } from '../moves/scanned-location';
import { varianceStatus } from '../moves/variance';
import { Scanner } from '../scanner';
import { useScanning } from '../use-scanning';
import type { BuiltLine, LineBuilder } from './use-line-builder';

const m = {
  find: msg('Tìm mặt hàng', 'Find an item'),
  add: msg('Thêm vào phiếu', 'Add to voucher'),
  update: msg('Cập nhật dòng', 'Update line'),
  remove: msg('Xóa dòng này', 'Remove this line'),
  lines: msg('{count} dòng', '{count} lines', '1 line'),
  tapToEdit: msg('Chạm vào dòng để sửa số lượng, lô, vị trí.', 'Tap a line to change its quantity, lot or location.'),
};

function LineRow({ builder, line }: { builder: LineBuilder; line: BuiltLine }) {
  const { countedQty, bookQty } = line;
  const item = builder.items[line.itemId];
  const unit = item?.unit ?? '';
  const places = [line.locationId, line.toLocationId].flatMap(
    (id) => builder.locations.find((each) => each.id === id)?.code ?? [],
  );
  return (
    <Row
      title={item?.name ?? itemLabel}
      detail={joined(nameOfLot(line) ? lotText(line) : item?.sku, places.join(' → '), useFormat().money(line.unitCost))}
      figure={quantityText(countedQty ?? line.qty ?? 0, unit)}
      status={!!countedQty && !!bookQty && varianceStatus(Big(countedQty).minus(bookQty), unit)}
      onPress={item && (() => builder.edit(line, item))}
    />
  );
}

interface Props<Values extends FieldValues> {
  builder: LineBuilder;
  form: Form<Values>;
  title: Label;
  subtitle?: Label;
  action: Label;
  /** The document's own fields, under its lines. */
  children?: ReactNode;
}

/** A document built by scanning. While a line is open, the main action keeps that line instead of posting. */
export function BuiltLines<Values extends FieldValues>({ builder, form, action, children, ...screen }: Props<Values>) {
  const { editing, lines, type } = builder;
  const scanning = useScanning(builder);
  const newItem = useNewItem();
  const [isPicking, setPicking] = useState(false);
  return (
    <FormScreen
      {...screen}
      form={editing ? { ...form, submit: builder.form.submit } : form}
      action={editing ? (editing.replaces ? m.update : m.add) : action}
    >
      <Scanner
        onScan={async (code) => (await scanning.onScan(code)) && !editing}
        isCompact={!!editing || lines.length > 0}
        takesKeys={!editing}
      />
      {scanning.outcome}
      {editing ? (
        <>
          <Group title={editing.item.name} action={{ label: words.cancel, onPress: builder.close }} padded>
            <LineFields
              key={editing.round}
              form={builder.form}
              type={type}
              item={editing.item}
              scannedPack={editing.pack}
            />
          </Group>
          {editing.replaces && <Button kind="danger" label={m.remove} onPress={builder.remove} />}
        </>
      ) : (
        <>
          <Button icon={Search} label={m.find} onPress={() => setPicking(true)} />
          <ScannedLocation location={builder.location} onClear={builder.forgetLocation} />
          {lines.length > 0 && (
            <Group title={m.lines({ count: lines.length })} footnote={m.tapToEdit}>
              {lines.map((line, index) => (
                <LineRow key={lines.length - index} builder={builder} line={line} />
              ))}
            </Group>
          )}
          {children}
        </>
      )}
      {isPicking && (
        <Picker
          title={stockWords.items}
          source={itemSource}
          extra={type === 'receipt' && newItem.offer(builder.pick)}
          onPick={builder.pick}
          onClose={() => setPicking(false)}
        />
      )}
      {newItem.sheet}
    </FormScreen>
  );
}
