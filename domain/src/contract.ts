import type * as z from 'zod';
import type { Operation } from './core/operation';
import type { Page } from './core/schemas';
import { adminContract } from './admin/contract';
import { approvalsContract } from './approvals/contract';
import { calendarContract } from './calendar/contract';
import { requestsContract } from './requests/contract';
import { filesContract } from './files/contract';
import { attendanceContract } from './attendance/contract';
import { productionContract } from './production/contract';
import { ledgerContract } from './ledger/contract';
import { reportsContract } from './reports/contract';
import { financeContract } from './finance/contract';
import { identityContract } from './identity/contract';
import { exportsContract } from './exports/contract';
import { importsContract } from './imports/contract';
import { inventoryContract } from './inventory/contract';
import { notificationsContract } from './notifications/contract';
import { offlineContract } from './offline/contract';
import { partiesContract } from './parties/contract';
import { salesContract } from './sales/contract';
import { setupContract } from './setup/contract';

/** Every operation, by its path. Routes, subscriptions, the API description, the client and forms all follow from it. */
export const contract = {
  ...adminContract,
  ...approvalsContract,
  ...calendarContract,
  ...requestsContract,
  ...filesContract,
  ...attendanceContract,
  ...productionContract,
  ...ledgerContract,
  ...reportsContract,
  ...financeContract,
  ...identityContract,
  ...exportsContract,
  ...importsContract,
  ...inventoryContract,
  ...notificationsContract,
  ...offlineContract,
  ...partiesContract,
  ...salesContract,
  ...setupContract,
};

export type Contract = typeof contract;
export type OperationName = keyof Contract;
export type Input<Name extends OperationName> = z.output<Contract[Name]['input']>;
export type Output<Name extends OperationName> = z.output<Contract[Name]['output']>;

type NamesWhere<Shape> = { [Name in OperationName]: Contract[Name] extends Shape ? Name : never }[OperationName];
export type QueryName = NamesWhere<{ kind: 'query' }>;
export type CommandName = NamesWhere<{ kind: 'command' }>;
export type QueuedName = NamesWhere<{ queued: true }>;
export type DownloadName = NamesWhere<{ kind: 'download' }>;
export type ListName = { [Name in QueryName]: Output<Name> extends Page<unknown> ? Name : never }[QueryName];
export type RowOf<Name extends ListName> = Output<Name> extends Page<infer Row> ? Row : never;

export const operationNames = Object.keys(contract) as OperationName[];
export const operationOf = (name: OperationName): Operation => contract[name];
export const isOperationName = (name: string): name is OperationName => Object.hasOwn(contract, name);
export const isQueryName = (name: string): name is QueryName =>
  isOperationName(name) && contract[name].kind === 'query';
