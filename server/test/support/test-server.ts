import { randomUUID } from 'node:crypto';
import { isOperationName, operationOf } from '@erp/domain/contract';
import { afterAll, afterEach, expect, inject } from 'vitest';
import { dropDatabase } from '../../dev/databases';
import { CallFailed, Person } from '../../dev/people';
import { createStandInServer } from '../../dev/stand-in-server';
import { newTestDatabase } from './databases';
import { invariantWatch } from './invariants';

export const uniqueEmail = (name = 'person') => `${name}-${randomUUID().slice(0, 8)}@test.example`.toLowerCase();

/**
 * A server on a database of its own, for one test file. A test fails if the server reports a fault (take expected
 * ones out of `faults`), gives an answer that breaks the contract or leaves an invariant broken.
 * Jobs run only on `server.jobs.runDue()`.
 */
export async function testServer(options = {}) {
  const databaseUrl = await newTestDatabase(inject('template'));
  const faults = [];
  const server = await createStandInServer(databaseUrl, { report: (error) => faults.push(error), ...options });

  const run = server.pipeline.run.bind(server.pipeline);
  server.pipeline.run = async (request) => {
    const answer = await run(request);
    const checked = isOperationName(request.name) && operationOf(request.name).output.safeParse(answer.output);
    if (checked.error) faults.push(`${request.name} broke its contract: ${checked.error.message}`);
    return answer;
  };
  const address = await server.http.listen({ host: '127.0.0.1', port: 0 });

  const brokenInvariants = invariantWatch(server);
  afterEach(async () => {
    server.clock.reset();
    expect([...faults.splice(0), ...(await brokenInvariants())]).toEqual([]);
  });
  afterAll(async () => {
    await server.close();
    await dropDatabase(databaseUrl);
  });

  /** A new company, so that no test sees another's records. */
  async function company(input = {}) {
    const admin = await Person.signIn(server, uniqueEmail('admin'));
    await admin.found({ name: 'Công ty Thử', warehouseName: 'Kho chính', fullName: 'Admin', ...input });
    return {
      admin,
      companyId: (await admin.call('me/get')).company.id,
      /** `role` is a key of `standardRoles`, or the input of `roles/save`. */
      hire: async (role, details = {}) => {
        const isStandard = typeof role === 'string';
        const held = isStandard
          ? role
          : await admin.call('roles/save', { name: 'Custom', rank: 20, modules: [], ...role });
        return admin.hire(held, { email: uniqueEmail(), fullName: isStandard ? role : 'Custom', ...details });
      },
      addItem: (item = {}) =>
        admin.call('items/save', { sku: randomUUID().slice(0, 8), name: 'Cà phê', unit: 'box', ...item }),
      addCustomer: (customer = {}) => admin.call('customers/save', { name: 'Quán Mộc', ...customer }),
      receive: (item, qty, more = {}) =>
        admin.call('stock/move', { type: 'receipt', itemId: item.id, qty: String(qty), ...more }),
    };
  }

  /** Reads the database as its owner, past row-level security. */
  const sql = async (text, values = []) => (await server.services.pool.query(text, values)).rows;

  return { ...server, address, databaseUrl, faults, company, sql };
}

/** The failure of a call that must fail, as `{ status, code, message, details }`. */
export async function refusal(call) {
  const outcome = await call.catch((error) => error);
  if (!(outcome instanceof CallFailed))
    throw new Error(`Expected a refusal, but got ${outcome?.stack ?? JSON.stringify(outcome)}`);
  return { status: outcome.status, ...outcome.failure };
}

/** Runs calls at once, and counts how they ended: `ok`, or the failure's code. */
export async function race(calls) {
  const counts = {};
  for (const { reason } of await Promise.allSettled(calls)) {
    const ending = reason ? (reason.failure?.code ?? String(reason)) : 'ok';
    counts[ending] = (counts[ending] ?? 0) + 1;
  }
  return counts;
}
