import { addDays, monthOf, weekday } from '@erp/domain/core/dates';
import { CallFailed } from '../people';
import type { Demo, DemoPart } from './demo';
import { fillPipeline, planVisits, repOf } from './pipeline';

const MILLION = 1_000_000;

const customers = [
  ['Chuỗi cà phê Góc Phố', '42 Nguyễn Huệ, TP. Hồ Chí Minh', 'Chị Thảo', 400],
  ['Siêu thị An Khang', '118 Lê Duẩn, Đà Nẵng', 'Anh Phúc', 400],
  ['Khách sạn Biển Ngọc', '60 Trần Phú, Nha Trang', 'Chị Ngân', 250],
  ['Đại lý Hồng Phát', '9 Hàng Buồm, Hà Nội', 'Anh Phát', 300],
  ['Quán Mộc Đà Lạt', '27 Phan Đình Phùng, Đà Lạt', 'Chị Uyên', 120],
  ['Nhà phân phối Miền Tây', '215 đường 30/4, Cần Thơ', 'Anh Hiếu', 400],
  ['Cà phê Sông Hương', '5 Lê Lợi, Huế', 'Chị Diệu', 250],
  ['Tạp hóa Cô Ba', '71 Y Jút, Buôn Ma Thuột', 'Cô Ba', 40],
] as const;

/** By their place in the list. The two small shops order less, and are the ones who pay late. */
const wholesalers = [0, 1, 2, 3, 5, 6];
const smallShops = [4, 7];

const WHOLESALE_POLICY = '0190c0de-0000-7000-8000-000000000001';

async function sell(demo: Demo, customer: number, lineCount: number) {
  const { staff, random, daysAgo } = demo;
  const growth = 1.2 - daysAgo / 450;
  const goods = [...demo.items.values()].filter((item) => item.price && item.tracking !== 'serial');
  const lines = random
    .some(goods, lineCount)
    .map((item) => ({ itemId: item.id, qty: String(Math.round(random.between(5, 9) * growth) * 5) }));
  const { id } = await repOf(demo, customer).call('orders/submit', {
    customerId: demo.customers[customer]?.id ?? '',
    lines,
    policyId: WHOLESALE_POLICY,
  });
  if (daysAgo < 1) return;
  await staff.salesHead.call('orders/confirm', { id, backorder: true });
  if (daysAgo < 2) return;
  try {
    await staff.storekeeper.call('orders/deliver', { id });
    const damaged = lines.slice(0, 1).map((line) => ({ ...line, qty: '5' }));
    if (random.chance(0.04))
      await staff.salesHead.call('orders/return', { id, lines: damaged, note: 'Móp bao bì khi vận chuyển' });
  } catch (error) {
    if (!(error instanceof CallFailed && ['insufficient_stock', 'lot_expired'].includes(error.failure.code)))
      throw error;
    if (daysAgo > 7) await staff.salesHead.call('orders/cancel', { id, reason: 'Không đủ hàng, khách không chờ được' });
  }
}

export const salesDemo: DemoPart = {
  async setUp(demo) {
    const { salesHead } = demo.staff;
    for (const [index, [name, address, contact, limit]] of customers.entries()) {
      const contacts = [{ name: contact, phone: `0900 000 1${String(index).padStart(2, '0')}`, role: 'Mua hàng' }];
      demo.customers.push(
        await salesHead.call('customers/save', { name, address, contacts, creditLimit: limit * MILLION }),
      );
    }
    const today = addDays(demo.date, demo.daysAgo);
    const policies = [
      {
        id: WHOLESALE_POLICY,
        name: 'Khách sỉ',
        percent: '3',
        minOrderAmount: 10 * MILLION,
        validFrom: demo.date,
        validTo: monthOf(today, 11).to,
      },
      {
        name: 'Đơn lớn tháng này',
        percent: '5',
        minOrderAmount: 50 * MILLION,
        validFrom: monthOf(today).from,
        validTo: monthOf(today).to,
      },
      {
        name: 'Ra mắt Arabica Cầu Đất',
        percent: '8',
        minOrderAmount: 0,
        validFrom: monthOf(today, -3).from,
        validTo: monthOf(today, -3).to,
      },
    ];
    for (const policy of policies) await salesHead.call('discountPolicies/save', policy);
  },

  async workDay(demo) {
    const { random, date, daysAgo } = demo;
    demo.at(random.pick(['09:20', '10:45']));
    await sell(demo, random.pick(wholesalers), random.between(5, 6));
    demo.at('14:10');
    if (weekday(date) === 4) await sell(demo, random.pick(smallShops), 2);
    if (daysAgo) return;
    await fillPipeline(demo);
    await sell(demo, 7, 2);
    await planVisits(demo);
  },
};
