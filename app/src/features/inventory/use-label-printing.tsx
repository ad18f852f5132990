import type { Input } from '@erp/domain/contract';
import { msg } from '@erp/domain/core/text';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { useDownload } from '../../kit/use-command';
import { Button } from '../../ui/button';
import { Chips } from '../../ui/inputs/choices';
import { Field } from '../../ui/inputs/field';
import { NumberBox } from '../../ui/inputs/number-box';
import { Sheet } from '../../ui/sheet';

type Order = Input<'labels/pdf'>;

const m = {
  labels: msg('In tem QR', 'QR labels'),
  what: msg('In tem cho', 'Label'),
  copies: msg('Số bản mỗi tem', 'Copies of each'),
  paper: msg('Khổ giấy', 'Paper'),
  make: msg('Tạo file PDF', 'Make the PDF'),
};
const papers = { sheet: msg('A4, 24 tem', 'A4 sheet of 24'), roll: msg('Cuộn 70 × 40 mm', 'Roll, 70 × 40 mm') };
const itemOrLots = {
  item: msg('Mặt hàng', 'The item'),
  lots: msg('Từng lô, sê-ri đang tồn', 'Each lot or serial in stock'),
};

/** A screen's tool for printing labels, and the sheet that it opens. */
export function useLabelPrinting(subject: Order, offersLots = false) {
  const download = useDownload('labels/pdf');
  const [order, setOrder] = useState<Order>();
  const close = () => setOrder(undefined);

  function print(chosen: Order) {
    close();
    download.run(chosen);
  }

  return {
    tool: {
      label: m.labels,
      icon: QrCode,
      isBusy: download.isBusy,
      onPress: () => setOrder({ ...subject, copies: 1, paper: 'sheet' }),
    },
    sheet: order && (
      <Sheet title={m.labels} onClose={close}>
        {offersLots && (
          <Field label={m.what}>
            <Chips<Order['of']>
              label={m.what}
              options={itemOrLots}
              value={order.of}
              onChange={(of) => setOrder({ ...order, of })}
            />
          </Field>
        )}
        <Field label={m.paper}>
          <Chips
            label={m.paper}
            options={papers}
            value={order.paper}
            onChange={(paper) => setOrder({ ...order, paper })}
          />
        </Field>
        <NumberBox
          label={m.copies}
          value={order.copies}
          onChange={(copies) => setOrder({ ...order, copies: copies ?? undefined })}
        />
        <Button kind="main" label={m.make} onPress={() => print(order)} />
      </Sheet>
    ),
  };
}
