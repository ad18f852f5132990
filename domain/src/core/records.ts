/** The kinds of record that a notification, a journal entry or a voucher can point to, and the app can open. */
export const recordTypes = [
  'item',
  'voucher',
  'expiringLots',
  'customer',
  'supplier',
  'order',
  'opportunity',
  'appointment',
  'approval',
  'request',
  'invoice',
  'payment',
  'budget',
  'entry',
  'productionLine',
  'productionOrder',
  'attendance',
  'shift',
  'user',
] as const;
export type RecordType = (typeof recordTypes)[number];
