import type { Input } from '@erp/domain/contract';
import type { DraftLine } from '@erp/domain/inventory/draft-lines';
import type { Item } from '@erp/domain/inventory/items';
import type { MoveType } from '@erp/domain/inventory/stock';
import type { Form } from '../../../kit/use-command-form';

export type LineForm = Form<Input<'stock/move'>>;

export interface LineProps {
  form: LineForm;
  type: MoveType;
  item: Item;
}

type Place = Pick<DraftLine, 'locationId' | 'lotNo' | 'serialNo' | 'expiry'>;

/** Empties what the place leaves out. A form takes null for that, and would refill an undefined from its defaults. */
export function setPlace(setValue: LineForm['setValue'], place: Place): void {
  for (const key of ['locationId', 'lotNo', 'serialNo', 'expiry'] as const) {
    setValue(key, (place[key] ?? null) as string | undefined);
  }
}
