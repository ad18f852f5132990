import { quantityText } from '@erp/domain/core/format';
import { quantity } from '@erp/domain/core/schemas';
import { msg, type Text } from '@erp/domain/core/text';
import { quantityKey, type DraftLine } from '@erp/domain/inventory/draft-lines';
import type { MoveType } from '@erp/domain/inventory/stock';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';

export const moveIcons = {
  receipt: ArrowDownToLine,
  issue: ArrowUpFromLine,
  count_adjust: ClipboardCheck,
  transfer: ArrowLeftRight,
};

export const moveVerbs: Record<MoveType, Text> = {
  receipt: msg('Nhập', 'Receive'),
  issue: msg('Xuất', 'Issue'),
  count_adjust: msg('Kiểm kê', 'Count'),
  transfer: msg('Chuyển', 'Transfer'),
};

export const voucherTitles: Record<MoveType, Text> = {
  receipt: msg('Phiếu nhập', 'New receipt'),
  issue: msg('Phiếu xuất', 'New issue'),
  count_adjust: msg('Phiếu kiểm kê', 'New count'),
  transfer: msg('Phiếu chuyển', 'New transfer'),
};

const sentences = {
  receipt: msg('Nhập {quantity}', 'Receive {quantity}'),
  issue: msg('Xuất {quantity}', 'Issue {quantity}'),
  count_adjust: msg('Ghi số đếm {quantity}', 'Count as {quantity}'),
  transfer: msg('Chuyển {quantity}', 'Transfer {quantity}'),
};

/** "Issue 3 box", once the line has a quantity. */
export function moveSentence(type: MoveType, line: DraftLine, unit: string): Text | undefined {
  const valid = quantity.safeParse(line[quantityKey(type)]).data;
  return valid === undefined ? undefined : sentences[type]({ quantity: quantityText(valid, unit) });
}
