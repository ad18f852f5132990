import { defineFields } from '../core/fields';
import { msg } from '../core/text';

export const requestTypes = ['leave', 'overtime', 'expense', 'spend'] as const;
export type RequestType = (typeof requestTypes)[number];

export const requestLabels = {
  leave: msg('Đơn nghỉ phép', 'Leave request'),
  overtime: msg('Đăng ký tăng ca', 'Overtime request'),
  expense: msg('Thanh toán công tác phí', 'Expense claim'),
  spend: msg('Đề nghị chi', 'Spend request'),
};

const common = { note: msg('Ghi chú', 'Note'), photoIds: msg('Ảnh', 'Photos') };
const amount = msg('Số tiền', 'Amount');

export const requestFields = {
  leave: defineFields('LeaveRequest', requestLabels.leave, {
    ...common,
    from: msg('Từ ngày', 'First day'),
    to: msg('Đến ngày', 'Last day'),
    leaveType: msg('Loại nghỉ', 'Type of leave'),
  }),
  overtime: defineFields('OvertimeRequest', requestLabels.overtime, {
    ...common,
    date: msg('Ngày', 'Date'),
    hours: msg('Số giờ', 'Hours'),
  }),
  expense: defineFields('ExpenseRequest', requestLabels.expense, {
    ...common,
    amount,
    trip: msg('Chuyến công tác', 'Trip'),
    photoIds: msg('Ảnh hóa đơn', 'Receipt photos'),
  }),
  spend: defineFields('SpendRequest', requestLabels.spend, {
    ...common,
    amount,
    category: msg('Khoản mục', 'Category'),
  }),
};
