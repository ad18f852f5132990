import { adminFeature, auditFeature } from '../features/admin/feature';
import { approvalsFeature } from '../features/approvals/feature';
import { attendanceFeature } from '../features/attendance/feature';
import { requestsFeature } from '../features/requests/feature';
import { productionFeature } from '../features/production/feature';
import { financeFeature } from '../features/finance/feature';
import { homeFeature, moreFeature } from '../features/home/feature';
import { identityFeature } from '../features/identity/feature';
import { importsFeature } from '../features/imports/feature';
import { inventoryFeature } from '../features/inventory/feature';
import { notificationsFeature } from '../features/notifications/feature';
import { offlineFeature } from '../features/offline/feature';
import { partiesFeature } from '../features/parties/feature';
import { ledgerFeature } from '../features/ledger/feature';
import { reportsFeature } from '../features/reports/feature';
import { salesFeature } from '../features/sales/feature';
import type { Feature } from '../kit/routes';

/** In the order of their menu entries. */
const all: Feature[] = [
  homeFeature,
  adminFeature,
  approvalsFeature,
  attendanceFeature,
  moreFeature,
  notificationsFeature,
  requestsFeature,
  offlineFeature,
  salesFeature,
  inventoryFeature,
  productionFeature,
  reportsFeature,
  financeFeature,
  ledgerFeature,
  partiesFeature,
  identityFeature,
  importsFeature,
  auditFeature,
];

export const features: Required<Feature> = {
  screens: all.flatMap((feature) => feature.screens),
  menu: all.flatMap((feature) => feature.menu ?? []),
  slots: all.flatMap((feature) => feature.slots ?? []),
  records: Object.fromEntries(all.flatMap((feature) => Object.entries(feature.records ?? {}))),
};
