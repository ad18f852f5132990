import type { Input } from '@erp/domain/contract';
import { addDays, weekday } from '@erp/domain/core/dates';
import type { Person } from '../people';
import { drawnPhoto } from '../pictures';
import type { Demo } from './demo';

const trips = [
  'Thăm đại lý Nha Trang',
  'Hội chợ cà phê TP. Hồ Chí Minh',
  'Khảo sát vùng trồng Cư M’gar',
  'Chào hàng tại Đà Lạt',
];
const purchases = [
  ['maintenance', 'Thay bạc đạn máy rang'],
  ['marketing', 'In tờ rơi và standee cho điểm bán'],
  ['supplies', 'Đồ bảo hộ cho tổ đóng gói'],
  ['transport', 'Thuê xe tải chở hàng đi Đà Nẵng'],
] as const;

async function ask(
  { staff }: Demo,
  person: Person,
  request: Input<'requests/submit'>,
  outcome?: 'approved' | 'rejected',
) {
  const photoIds = 'amount' in request ? [(await person.upload('hoa-don.jpg', await drawnPhoto())).id] : [];
  const { approvalId: id } = await person.call('requests/submit', { ...request, photoIds });
  if (!outcome) return;
  const [holder] = (await person.call('approvals/get', { id })).routedTo;
  const reason = outcome === 'rejected' ? 'Thiếu chứng từ hợp lệ, vui lòng bổ sung rồi gửi lại.' : undefined;
  await Object.values(staff)
    .find((each) => each.id === holder?.id)
    ?.call('approvals/decide', { id, decision: outcome, reason });
}

/** Monday to Wednesday of the week after next, which no run of holidays in the demo covers whole. */
function comingLeave({ date }: Demo) {
  const from = addDays(date, 15 - weekday(date));
  return { type: 'leave', leaveType: 'annual', from, to: addDays(from, 2) } as const;
}

async function askAndWait(demo: Demo) {
  const { staff, daysAgo, date } = demo;
  if (daysAgo > 0) return;
  await ask(demo, staff.secondRep, comingLeave(demo), 'approved');
  const waiting: [Person, Input<'requests/submit'>][] = [
    [staff.salesRep, { ...comingLeave(demo), note: 'Về quê dự đám cưới em gái' }],
    [staff.storekeeper, { ...comingLeave(demo), endsAtNoon: true }],
    [staff.employee, { type: 'overtime', date, hours: '3', note: 'Đóng gói kịp đơn siêu thị' }],
    [staff.secondRep, { type: 'expense', amount: 2_450_000, trip: 'Thăm đại lý Nha Trang' }],
    [staff.warehouseManager, { type: 'spend', amount: 8_600_000, category: 'supplies', note: 'Mua 20 pallet nhựa' }],
    [
      staff.foreman,
      { type: 'spend', amount: 60_000_000, category: 'maintenance', urgent: true, note: 'Thay đầu đốt máy rang' },
    ],
  ];
  for (const [index, [person, request]] of waiting.entries()) {
    demo.at(`07:${10 + index * 8}`);
    await ask(demo, person, request);
  }
}

/** About two decided requests a week, and on the last day a few that wait for each approver. */
export async function makeRequests(demo: Demo): Promise<void> {
  const { staff, random, date, daysAgo } = demo;
  await askAndWait(demo);
  demo.at('16:00');
  const outcome = random.chance(0.12) ? 'rejected' : 'approved';
  const amount = random.between(8, 60) * 50_000;
  const [category, note] = random.pick(purchases);

  if (daysAgo % 11 === 1) await ask(demo, staff.foreman, { type: 'spend', amount, category, note }, outcome);
  if (daysAgo % 11 === 5)
    await ask(
      demo,
      random.pick([staff.salesRep, staff.secondRep]),
      { type: 'expense', amount, trip: random.pick(trips) },
      outcome,
    );
  if (daysAgo % 9 === 2)
    await ask(demo, staff.employee, { type: 'overtime', date, hours: String(random.between(2, 4)) }, 'approved');
  if (daysAgo % 28 === 22)
    await ask(demo, random.pick([staff.salesRep, staff.salesHead]), comingLeave(demo), 'approved');
}
