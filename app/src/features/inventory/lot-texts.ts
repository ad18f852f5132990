import { daysBetween } from '@erp/domain/core/dates';
import { dateText, quantityText } from '@erp/domain/core/format';
import { inEachLanguage, msg, type Text } from '@erp/domain/core/text';
import { expiresOn, isExpired, nameOfLot, nearExpiryUntil, type LotName } from '@erp/domain/inventory/lots';
import Big from 'big.js';
import type { Status } from '../../ui/badge';
import { joined } from '../../ui/language';

const m = {
  expired: msg('Hết hạn', 'Expired'),
  lastDay: msg('Hết hạn hôm nay', 'Last day'),
  daysLeft: msg('Còn {count} ngày', '{count} days left', '1 day left'),
};

export const lotText = (lot: LotName & { expiry?: string | null }): Text =>
  joined(nameOfLot(lot), lot.expiry && expiresOn({ date: dateText(lot.expiry) }));

export const placeText = (place: { locationCode: string | null; warehouseName: string | null }): Text =>
  joined(place.locationCode, place.warehouseName);

export function expiryStatus({ expiry }: { expiry?: string | null }, today: string): Status | false {
  if (!expiry || expiry > nearExpiryUntil(today)) return false;
  if (isExpired({ expiry }, today)) return { tone: 'bad', label: m.expired };
  return { tone: 'warning', label: expiry === today ? m.lastDay : m.daysLeft({ count: daysBetween(today, expiry) }) };
}

export function signedQuantity(qty: Big.BigSource, unit: string): Text {
  const sign = Big(qty).gt(0) ? '+' : Big(qty).lt(0) ? '−' : '';
  return inEachLanguage((language) => sign + quantityText(Big(qty).abs(), unit)[language]);
}
