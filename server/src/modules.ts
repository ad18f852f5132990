import type { Handlers } from './kernel/handlers';
import type { ApprovalKinds } from './modules/approvals/kinds';
import { approvals } from './modules/approvals/module';
import { calendar } from './modules/calendar/module';
import { requestApproval } from './modules/requests/request-approval';
import { requests } from './modules/requests/module';
import { files } from './modules/files/module';
import type { FileSources } from './modules/files/read-file';
import { eraseLeavers } from './modules/attendance/erase';
import { attendance } from './modules/attendance/module';
import { production } from './modules/production/module';
import { ledger } from './modules/ledger/module';
import { reports } from './modules/reports/module';
import { invoiceApproval } from './modules/finance/invoice-approval';
import { finance } from './modules/finance/module';
import { budgetApproval } from './modules/finance/submit-budget';
import { identity } from './modules/identity/module';
import { imports } from './modules/imports/module';
import { inventory } from './modules/inventory/module';
import { notifications } from './modules/notifications/module';
import { offline } from './modules/offline/module';
import { parties } from './modules/parties/module';
import { sales } from './modules/sales/module';
import { setup } from './modules/setup/module';
import { admin } from './modules/admin/module';

/** What a decision sets off, and what its detail shows. */
const approvalKinds: ApprovalKinds = {
  leave: requestApproval,
  overtime: requestApproval,
  expense: requestApproval,
  spend: requestApproval,
  invoice: invoiceApproval,
  budget: budgetApproval,
};

const fileSources: FileSources = {
  request: ['approvals/forRecord'],
  invoice: ['invoices/get', 'approvals/forRecord'],
  attendance: ['attendance/get'],
  user: ['face/get'],
};

const modules = [
  approvals(approvalKinds),
  calendar,
  requests,
  files(fileSources),
  attendance,
  production,
  ledger,
  reports,
  finance,
  identity(eraseLeavers),
  imports(eraseLeavers),
  inventory,
  notifications,
  offline,
  parties,
  sales,
  setup,
  admin,
] as const;

type Merged<Parts> = Parts extends readonly [{ handlers: infer First }, ...infer Rest] ? First & Merged<Rest> : unknown;

/** An operation without a handler does not compile. */
export const handlers: Handlers = Object.assign({}, ...modules.map((module) => module.handlers)) as Merged<
  typeof modules
>;

export const jobs = modules.flatMap((module) => module.jobs ?? []);
