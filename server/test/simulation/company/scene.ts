import { addDays, dateIn, HOUR, later, weekday } from '@erp/domain/core/dates';

/** What a story acts with: the company, a caller for each role, and its own random choices. */
export function sceneOf({ company, call, now, random, ...shared }) {
  const today = () => dateIn(now(), 'Asia/Ho_Chi_Minh');
  const callers = Object.entries(company.staff).map(([role, people]) => {
    const person = random.pick(people);
    return [role, (...request) => call(person, ...request)];
  });
  const sometimes = (chance, work) => (random.chance(chance) ? work() : undefined);

  return {
    ...company,
    ...shared,
    ...Object.fromEntries(callers),
    call,
    random,
    today,
    sometimes,
    qty: (most) => String(random.between(1, most * 8) / 8),
    someDay: () => addDays(today(), -random.between(0, 5)),
    /** The `at` of a move, which now and then was made offline some hours ago. */
    at: () => sometimes(0.25, () => later(now(), -random.between(1, 4 * HOUR))),
    /** A place for stock. Each week has a lot, which expires a few days into the next. */
    placeFor(item) {
      const monday = addDays(today(), 1 - weekday(today()));
      const lot = item.tracking === 'lot' && { lotNo: `L${monday}`, expiry: addDays(monday, 9) };
      return { itemId: item.id, locationId: random.pick(company.locations).id, ...lot };
    },
    /** Decides an approval. Now and then both executives do so at once, and `rival` runs against them. */
    async decide({ approvalId: id }, rival) {
      const [first, second] = random.some(company.staff.executive, 2);
      const outcomes = await Promise.all([
        call(first, 'approvals/decide', { id, decision: 'approved' }),
        sometimes(0.2, () => call(second, 'approvals/decide', { id, decision: 'rejected', reason: 'Too dear' })),
        sometimes(0.1, rival),
      ]);
      const winners = outcomes.filter(Boolean).length;
      if (winners > 1) shared.problems.push(`Approval ${id} was settled ${winners} times`);
      return Boolean(outcomes[0]);
    },
  };
}
