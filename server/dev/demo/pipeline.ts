import { addDays, instantAt } from '@erp/domain/core/dates';
import type { Stage } from '@erp/domain/sales/opportunities';
import type { Demo } from './demo';

const deals: [title: string, customer: number, millions: number, stage: Stage][] = [
  ['Cà phê cho 3 chi nhánh mới', 0, 240, 'won'],
  ['Kệ trưng bày tại quầy', 1, 45, 'lost'],
  ['Cà phê phòng nghỉ cả năm', 2, 180, 'won'],
  ['Độc quyền khu vực Hà Nội', 3, 620, 'negotiation'],
  ['Hạt espresso rang riêng', 0, 310, 'negotiation'],
  ['2.000 hộp quà Tết', 1, 380, 'proposal'],
  ['Mở rộng sang An Giang', 5, 270, 'proposal'],
  ['Máy xay cho quầy bar', 2, 26, 'proposal'],
  ['Thực đơn trà và ca cao', 6, 54, 'qualified'],
  ['Nhãn riêng cho siêu thị', 1, 450, 'qualified'],
  ['Quán thứ hai ở Bảo Lộc', 4, 60, 'lead'],
  ['Cà phê cho tiệc hội nghị', 2, 85, 'lead'],
  ['Phin và ly giấy bán kèm', 7, 12, 'lead'],
];

const visits: [day: number, time: string, customer: number, title: string, outcome?: string][] = [
  [-2, '09:00', 0, 'Thử mẫu espresso', 'Khách chọn mẫu rang vừa, chờ báo giá'],
  [-1, '14:30', 7, 'Nhắc công nợ', 'Hẹn trả một nửa trong tuần sau'],
  [0, '10:00', 2, 'Gửi báo giá máy xay'],
  [0, '15:30', 0, 'Chốt giá hạt rang riêng'],
  [0, '14:00', 1, 'Duyệt mẫu hộp quà Tết'],
  [1, '09:30', 6, 'Giới thiệu trà sen'],
  [3, '10:00', 3, 'Bàn hợp đồng độc quyền'],
];

export const repOf = ({ staff }: Demo, customer: number) => (customer % 2 ? staff.secondRep : staff.salesRep);

export async function fillPipeline(demo: Demo) {
  for (const [title, customer, millions, stage] of deals)
    await repOf(demo, customer).call('opportunities/save', {
      customerId: demo.customers[customer]?.id,
      title,
      value: millions * 1_000_000,
      stage,
    });
}

export async function planVisits(demo: Demo) {
  for (const [day, time, customer, title, outcome] of visits) {
    const startsAt = instantAt(addDays(demo.date, day), time, 'Asia/Ho_Chi_Minh');
    await repOf(demo, customer).call('appointments/save', {
      customerId: demo.customers[customer]?.id,
      title,
      startsAt,
      outcome,
      status: outcome ? 'done' : 'planned',
    });
  }
}
