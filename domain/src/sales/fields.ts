import { defineFields } from '../core/fields';
import { msg } from '../core/text';

const salesFigures = msg(
  'Tổng tiền đơn hàng, số tiền hóa đơn bán, công nợ khách hàng, doanh thu',
  'Order totals, amounts of sales invoices, customers’ debt and revenue',
);
const note = msg('Ghi chú', 'Note');

export const orderLabel = msg('Đơn hàng', 'Order');
export const orderFields = defineFields(
  'SalesOrder',
  orderLabel,
  { discount: msg('Chiết khấu', 'Discount'), total: msg('Tổng trước thuế', 'Total'), note },
  {
    discount: msg('{figures}, mức chiết khấu', '{figures}, and discount rates')({ figures: salesFigures }),
    total: msg('{figures}, giá bán', '{figures}, and prices')({ figures: salesFigures }),
  },
);

export const policyLabel = msg('Chính sách chiết khấu', 'Discount policy');
export const policyFields = defineFields(
  'DiscountPolicy',
  policyLabel,
  {
    name: msg('Tên chính sách', 'Policy name'),
    percent: msg('Mức chiết khấu', 'Discount rate'),
    minOrderAmount: msg('Giá trị đơn tối thiểu', 'Minimum order'),
    validFrom: msg('Áp dụng từ', 'Valid from'),
    validTo: msg('Đến hết ngày', 'Valid to'),
  },
  { percent: salesFigures },
);

export const opportunityLabel = msg('Cơ hội bán hàng', 'Opportunity');
export const opportunityFields = defineFields(
  'Opportunity',
  opportunityLabel,
  { title: msg('Tên cơ hội', 'Title'), value: msg('Giá trị dự kiến', 'Value'), stage: msg('Giai đoạn', 'Stage'), note },
  { value: msg('Tổng giá trị của từng giai đoạn', 'The value of each stage') },
);

export const appointmentLabel = msg('Lịch hẹn', 'Appointment');
export const appointmentFields = defineFields('Appointment', appointmentLabel, {
  title: msg('Nội dung', 'Purpose'),
  startsAt: msg('Thời gian', 'When'),
  outcome: msg('Kết quả', 'Outcome'),
});
