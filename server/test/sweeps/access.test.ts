import { randomUUID } from 'node:crypto';
import { contract, operationNames } from '@erp/domain/contract';
import { modules } from '@erp/domain/core/access';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { Person } from '../../dev/people';
import { handlers } from '../../src/modules';
import { testServer, uniqueEmail } from '../support/test-server';
import { outsideTheTour, resend, takeTour } from '../tour/tour';
import { comparable, contentOf, differences } from './observe';

/** The server's ids are UUIDs of version 7. */
const RECORD_ID = /\w{8}-\w{4}-7\w{3}-\w{4}-\w{12}/g;

const server = await testServer();
const tour = await takeTour(server);
const outsiders = await server.company();

const declared = Object.fromEntries(operationNames.map((name) => [name, contract[name].access]));
const firstSteps = tour.steps.filter((step, index) => tour.steps.findIndex(({ name }) => name === step.name) === index);

async function answeredOtherwise(status, steps, personFor) {
  const names = [];
  for (const step of steps)
    if ((await resend(anew(step), await personFor(step))).statusCode !== status) names.push(step.name);
  return names;
}

const anew = (step) => (step.input.clientId ? { ...step, input: { ...step.input, clientId: randomUUID() } } : step);
const nobody = Object.assign(Object.create(tour.admin), { token: async () => '' });
const openWithoutToken = (steps) => answeredOtherwise(401, steps, () => nobody);

const peopleLacking = new Map();

/** Someone with every right but those that the operation asks for. */
function lacking({ name }) {
  const access = declared[name];
  const key = JSON.stringify(access);
  const worksIn = modules.filter((module) => !access.modules.includes(module));
  if (!peopleLacking.has(key))
    peopleLacking.set(
      key,
      outsiders.hire({ modules: worksIn, manages: worksIn.filter((module) => !access.manages.includes(module)) }),
    );
  return peopleLacking.get(key);
}

const openWithoutModule = () =>
  answeredOtherwise(
    403,
    firstSteps.filter(({ name }) => typeof declared[name] !== 'string'),
    lacking,
  );

async function fingerprint() {
  const tables = await server.sql(
    `select attrelid::regclass::text as name from pg_attribute join pg_class on oid = attrelid where attname = 'company_id' and relkind = 'r'`,
  );
  const digests = tables.map(
    ({ name }) =>
      `select '${name}' as name, md5(string_agg(t::text, '' order by t::text)) from ${name} t where company_id = $1`,
  );
  return server.sql(`${digests.join(' union all ')} order by name`, [tour.company.id]);
}

/** Another company must learn nothing from the toured one's ids: they work exactly as made-up ids do. */
async function openToAnotherCompany(steps) {
  const { admin } = await server.company();
  const names = new Set();
  for (const step of steps) {
    const content = contentOf(await resend(anew(step), admin));
    const madeUp = anew({
      ...step,
      input: JSON.parse(JSON.stringify(step.input).replace(RECORD_ID, () => randomUUID())),
    });
    const namesRecord = JSON.stringify(step.input).match(RECORD_ID);
    if (namesRecord && differences(comparable(content), comparable(contentOf(await resend(madeUp, admin)))).length)
      names.add(step.name);
    if (!step.input.clientId && JSON.stringify(content).includes('Ban Mai')) names.add(step.name);
  }
  return [...names];
}

const reads = tour.steps.filter(({ input }) => !input.clientId);

test('the tour calls every operation', () => {
  const toured = new Set(tour.steps.flatMap(({ name, status }) => (status === 200 ? name : [])));
  expect(operationNames.filter((name) => !toured.has(name)).sort()).toEqual([...outsideTheTour].sort());
});

describe('with a protection removed, the sweep finds', () => {
  test('a token that is not checked', async () => {
    const unchecked = vi.spyOn(server.services.tokens, 'sessionOf').mockResolvedValue(tour.admin.sessionId);
    onTestFinished(() => unchecked.mockRestore());
    expect(await openWithoutToken(reads)).toContain('items/list');
  });

  test('an operation that is open to every role', async () => {
    contract['items/list'].access = 'member';
    onTestFinished(() => void (contract['items/list'].access = declared['items/list']));
    expect(await openWithoutModule()).toEqual(['items/list']);
  });

  test('a table without row-level security', async () => {
    await server.sql('alter table parties disable row level security');
    onTestFinished(() => server.sql('alter table parties enable row level security'));
    expect(await openToAnotherCompany(reads)).toContain('customers/get');
  });
});

test('only signing in works without a token', async () => {
  expect(await openWithoutToken([...firstSteps, ...outsideTheTour.map((name) => ({ name, input: {} }))])).toEqual([
    'auth/otp/request',
    'auth/otp/verify',
  ]);
});

test('someone without a company can only ask who they are', async () => {
  const stranger = await Person.signIn(server, uniqueEmail());
  expect(await answeredOtherwise(403, firstSteps, () => stranger)).toEqual(['me/get']);
});

test('no operation answers a role that lacks its module', async () => {
  expect(await openWithoutModule()).toEqual([]);
});

test('a colleague without modules reads nothing that others wrote', async () => {
  const colleague = await tour.hire('employee');
  const leaks = [];
  for (const step of reads)
    if (JSON.stringify(contentOf(await resend(step, colleague))).includes('planted in')) leaks.push(step.name);
  expect(leaks).toEqual([]);
});

test('a query whose subscribers share one answer never asks who its caller is', async () => {
  const asking = new Set();
  for (const step of reads.filter(({ name }) => contract[name].sameForEveryone || name === 'notifications/list')) {
    const useCase = handlers[step.name];
    const watching = {
      get(ctx, key) {
        if (key === 'user' || key === 'sessionId') asking.add(step.name);
        return ctx[key];
      },
    };
    const watched = vi
      .spyOn(handlers, step.name)
      .mockImplementation((ctx, input) => useCase(new Proxy(ctx, watching), input));
    await resend(step).finally(() => watched.mockRestore());
  }
  // That one is personal, and shows that asking is seen.
  expect([...asking]).toEqual(['notifications/list']);
});

test('a second company can neither read nor change anything by the first one’s ids', async () => {
  // A push token is the exception: it is a device's secret, and belongs to whoever signed in there last.
  const writes = tour.steps.filter(({ name, input }) => input.clientId && name !== 'push/register');
  const before = await fingerprint();
  expect(await openToAnotherCompany([...reads, ...writes])).toEqual([]);
  expect(await fingerprint()).toEqual(before);
});
