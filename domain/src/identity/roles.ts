import * as z from 'zod';
import { modules, type Module } from '../core/access';
import { keysOf } from '../core/collections';
import { fieldAccesses } from '../core/fields';
import { code, id, money, name } from '../core/schemas';
import { msg, type Text } from '../core/text';

export const moduleLabels: Record<Module, Text> = {
  finance: msg('Tài chính', 'Finance'),
  inventory: msg('Kho', 'Inventory'),
  production: msg('Sản xuất', 'Production'),
  sales: msg('Bán hàng', 'Sales'),
  hr: msg('Nhân sự', 'People'),
  admin: msg('Quản trị', 'Admin'),
};

export const approvalTypeLabels = {
  spend: msg('Đề nghị chi', 'Spend'),
  invoice: msg('Hóa đơn', 'Invoice'),
  budget: msg('Ngân sách', 'Budget'),
  leave: msg('Nghỉ phép', 'Leave'),
  overtime: msg('Tăng ca', 'Overtime'),
  expense: msg('Công tác phí', 'Expense'),
};
export const approvalTypes = keysOf(approvalTypeLabels);
export type ApprovalType = keyof typeof approvalTypeLabels;

export const alertLabels = {
  lowStock: msg('Sắp hết hàng', 'Low stock'),
  expiry: msg('Hạn sử dụng', 'Expiry'),
  shortage: msg('Thiếu khi kiểm kê', 'Count shortage'),
  order: msg('Đơn hàng mới', 'New order'),
  scrap: msg('Hao hụt', 'Scrap'),
  production: msg('Tiến độ sản xuất', 'Production progress'),
  attendance: msg('Chấm công', 'Attendance'),
};
export type Alert = keyof typeof alertLabels;

export const roleLabel = msg('Vai trò', 'Role');

export const roleLabels = {
  rank: msg('Cấp bậc', 'Rank'),
  modules: msg('Được làm việc với', 'Works in'),
  manages: msg('Được quản lý', 'Manages'),
  approves: msg('Được duyệt', 'Approves'),
  approvalLimit: msg('Duyệt tối đa', 'Approval limit'),
  alerts: msg('Nhận cảnh báo', 'Is alerted to'),
  fieldRules: msg('Quyền theo trường', 'Field permissions'),
};

export const fieldAccessLabels = { hidden: msg('Ẩn', 'Hidden'), read: msg('Xem', 'Read'), write: msg('Sửa', 'Write') };

export const role = z.object({
  id,
  name,
  rank: z.int().min(0).max(1000),
  modules: z.array(z.enum(modules)).max(20),
  manages: z.array(z.enum(modules)).max(20),
  approves: z.array(z.enum(approvalTypes)).max(20),
  alerts: z.array(z.enum(keysOf(alertLabels))).max(20),
  /** Null is no limit. */
  approvalLimit: money.nullable(),
  fieldRules: z.array(z.object({ entity: code, field: code, access: z.enum(fieldAccesses) })).max(500),
});
export type Role = z.infer<typeof role>;

export const roleDraft = role
  .omit({ id: true })
  .partial({ manages: true, approves: true, alerts: true, approvalLimit: true, fieldRules: true });
