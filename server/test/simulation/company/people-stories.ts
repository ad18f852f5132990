import { randomUUID } from 'node:crypto';
import { addDays } from '@erp/domain/core/dates';
import { SITE } from './found-company';
import { bill } from './trade-stories';

export async function askForMoney(scene) {
  const { employee, accountant, chiefAccountant, decide, random, sometimes } = scene;
  const amount = random.between(1000, 80_000_000);
  const kind = random.pick([
    { type: 'spend', category: 'other' },
    { type: 'expense', trip: 'Huế' },
  ]);
  const request = await employee('requests/submit', (note) => ({ ...kind, amount, note }));
  const { id } = request;
  if (!(await decide(request, () => employee('requests/cancel', { id })))) return;

  async function pay() {
    const payment = await accountant('staffDebts/pay', (note) => ({ id, amount: random.between(1, amount), note }));
    if (payment)
      await sometimes(0.2, () => chiefAccountant('payments/reverse', { id: payment.id, reason: 'Mistyped' }));
  }
  const replaceByBill = () =>
    bill(scene, { partyId: random.pick(scene.suppliers).id, requestId: id, amount: random.between(1, 2 * amount) });
  await Promise.all([pay(), sometimes(0.3, pay), kind.type === 'spend' && sometimes(0.6, replaceByBill)]);
  await sometimes(0.4, () => chiefAccountant('staffDebts/close', { id }));
}

export async function askForLeave({ employee, decide, random, today }) {
  const from = addDays(today(), random.between(1, 700));
  const request = await employee('requests/submit', (note) => ({
    type: 'leave',
    leaveType: 'unpaid',
    from,
    to: addDays(from, random.between(0, 1)),
    note,
  }));
  if (request) await decide(request, () => employee('requests/cancel', { id: request.id }));
}

export async function punch({ call, administrator, random, staff }) {
  const person = random.pick([...staff.employee, ...staff.storekeeper]);
  const clock = (kind) =>
    call(person, 'attendance/clock', { kind, method: 'gps', ...SITE, accuracyM: 10, mocked: random.chance(0.15) });
  for (const made of await Promise.all(random.some(['in', 'in', 'out', 'out'], 2).map(clock))) {
    if (made?.result === 'review')
      await administrator('attendance/review', {
        id: made.id,
        decision: random.pick(['accepted', 'rejected']),
        note: 'Asked',
      });
  }
}

export async function invite({ administrator, staff, invited }) {
  const email = `${randomUUID()}@test.example`;
  if (await administrator('users/save', { email, fullName: 'Newcomer', roleId: staff.employee[0].roleId }))
    invited.push(email);
}

/** The file goes on a draft bill, since one that no record holds is erased in time. */
export async function fileDocument({ accountant, staff, suppliers, today, filed, call }) {
  const text = `item,qty\n${randomUUID()},1`;
  const { id } = await accountant('files/upload', { name: 'bill.csv' }, Buffer.from(text));
  await accountant('invoices/save', (note) => ({
    kind: 'payable',
    partyId: suppliers[0].id,
    number: note,
    date: today(),
    amount: 1,
    fileIds: [id],
    note,
  }));
  filed.push({ id, isWhole: async () => (await call(staff.accountant[0], 'files/download', { id })) === text });
}
