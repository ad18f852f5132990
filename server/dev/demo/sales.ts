import { CallFailed } from '../people';
import type { Demo, DemoPart } from './demo';

const customers = [
  ['Chuỗi cà phê Góc Phố', '42 Nguyễn Huệ, TP. Hồ Chí Minh', 'Chị Thảo'],
  ['Siêu thị An Khang', '118 Lê Duẩn, Đà Nẵng', 'Anh Phúc'],
  ['Khách sạn Biển Ngọc', '60 Trần Phú, Nha Trang', 'Chị Ngân'],
  ['Đại lý Hồng Phát', '9 Hàng Buồm, Hà Nội', 'Anh Phát'],
  ['Quán Mộc Đà Lạt', '27 Phan Đình Phùng, Đà Lạt', 'Chị Uyên'],
  ['Nhà phân phối Miền Tây', '215 đường 30/4, Cần Thơ', 'Anh Hiếu'],
  ['Cà phê Sông Hương', '5 Lê Lợi, Huế', 'Chị Diệu'],
  ['Tạp hóa Cô Ba', '71 Y Jút, Buôn Ma Thuột', 'Cô Ba'],
] as const;

async function sell(demo: Demo) {
  const { staff, random, daysAgo } = demo;
  const goods = [...demo.items.values()].filter((item) => item.price && item.tracking !== 'serial');
  const lines = random
    .some(goods, random.between(2, 4))
    .map((item) => ({ itemId: item.id, qty: String(random.between(2, 12) * 5) }));
  const { id } = await random
    .pick([staff.salesRep, staff.secondRep])
    .call('orders/submit', { customerId: random.pick(demo.customers).id, lines });
  if (daysAgo < 1) return;
  await staff.salesHead.call('orders/confirm', { id, backorder: true });
  if (daysAgo < 2) return;
  await staff.storekeeper.call('orders/deliver', { id }).catch((error: unknown) => {
    if (!(error instanceof CallFailed && error.failure.code === 'insufficient_stock')) throw error;
  });
}

export const salesDemo: DemoPart = {
  async setUp(demo) {
    for (const [index, [name, address, contact]] of customers.entries()) {
      const contacts = [{ name: contact, phone: `0900 000 1${String(index).padStart(2, '0')}`, role: 'Mua hàng' }];
      demo.customers.push(await demo.staff.salesHead.call('customers/save', { name, address, contacts }));
    }
  },

  async workDay(demo) {
    for (const time of demo.random.some(['09:20', '10:45', '14:10', '15:30'], demo.random.between(1, 3)).sort()) {
      demo.at(time);
      await sell(demo);
    }
  },
};
