import fc from 'fast-check';
import { expect, test } from 'vitest';
import { routeOf } from '../src/approvals/routing';

const approver = (id, rank, approvalLimit) => ({ id, fullName: id, rank, approvalLimit, approves: ['expense'] });
const staff = [
  approver('foreman', 50, 10),
  approver('salesHead', 50, 10),
  approver('accountant', 70, 50),
  approver('executive', 90, null),
  approver('admin', 100, null),
];
const asked = { type: 'expense', amount: 10, requesterId: 'worker', requesterRank: 10, managerId: null };

test.each([
  ['the lowest rank above, up to its limit', {}, ['foreman', 'salesHead'], []],
  ['the requester’s own manager alone', { managerId: 'foreman' }, ['foreman'], []],
  ['the whole rank, when the manager is higher up', { managerId: 'executive' }, ['foreman', 'salesHead'], []],
  ['the next rank, past the manager', { amount: 11, managerId: 'foreman' }, ['accountant'], ['foreman']],
  ['two ranks further', { amount: 51 }, ['executive'], ['foreman', 'salesHead', 'accountant']],
  ['a rank above, never a peer', { requesterId: 'foreman', requesterRank: 50 }, ['accountant'], []],
  ['the highest rank, when none is above', { requesterId: 'admin', requesterRank: 100, amount: 51 }, ['executive'], []],
])('a request goes to %s', (_, changes, holders, passed) => {
  const route = routeOf({ ...asked, ...changes }, staff);
  expect([route.holders, route.passed].map((people) => people.map(({ id }) => id))).toEqual([holders, passed]);
});

test('whatever the roles, only eligible people decide, and someone does if anyone is eligible', () => {
  const small = fc.integer({ min: 0, max: 4 });
  const roles = fc.array(fc.tuple(small, fc.option(small)), { maxLength: 6 });
  fc.assert(
    fc.property(roles, small, small, small, (drawn, amount, requesterRank, manager) => {
      const people = drawn.map(([rank, limit], index) => approver(String(index), rank, limit));
      const eligible = people.filter(({ id, approvalLimit }) => id !== '0' && (approvalLimit ?? Infinity) >= amount);
      const route = routeOf({ ...asked, amount, requesterRank, requesterId: '0', managerId: String(manager) }, people);
      expect(eligible).toEqual(expect.arrayContaining(route.deciders));
      expect(route.holders.length > 0).toBe(eligible.length > 0);
      expect(route.passed.filter((person) => eligible.includes(person))).toEqual([]);
    }),
    { seed: 4 },
  );
});
