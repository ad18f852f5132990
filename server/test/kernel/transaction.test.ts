import { refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { insertRows, newId, upsertRows } from '../../src/kernel/db/rows';
import { inCompany, inLikelySession, memberCtx } from '../../src/kernel/scopes';
import { refusal, testServer } from '../support/test-server';

const server = await testServer();
const inNewCompany = async (work) => inCompany(server.services, (await server.company()).companyId, work);
const namesOf = async (id) => server.sql('select name from warehouses where id = $1', [id]);

test('statements run in the order in which they were started, whichever way each was made', async () => {
  const step = sql`set_config('erp.steps', concat(current_setting('erp.steps', true), 'x'), true)`;
  const steps = await inNewCompany(({ db, dbAbout }) =>
    Promise.all([
      dbAbout([]).selectNoFrom(step.as('step')).executeTakeFirst(),
      sql`select ${step} as step`.execute(db).then(({ rows }) => rows[0]),
      db.selectNoFrom(step.as('step')).executeTakeFirstOrThrow(),
    ]),
  );
  expect(steps).toEqual([{ step: 'x' }, { step: 'xx' }, { step: 'xxx' }]);
});

describe('a write that is not waited for', () => {
  test('is seen by the next statement, and a second one to its table follows it', async () => {
    const id = newId();
    const seen = await inNewCompany(async ({ db }) => {
      await insertRows(db, 'warehouses', [{ id, name: 'First' }]);
      await insertRows(db, 'locations', [{ id: newId(), warehouseId: id, code: '$1' }]);
      await upsertRows(db, 'warehouses', [{ id, name: 'Second' }]);
      const places = db.selectFrom('warehouses').innerJoin('locations', 'warehouseId', 'warehouses.id');
      return places.select(['name', 'code']).where('warehouseId', '=', id).execute();
    });
    expect(seen).toEqual([{ name: 'Second', code: '$1' }]);
  });

  test.each([
    ['the commit', () => {}],
    ['the next statement', (db) => sql`select`.execute(db)],
  ])('fails %s with its own refusal, and nothing is saved', async (_, goOn) => {
    const id = newId();
    const saving = inNewCompany(async ({ db }) => {
      await db.insertInto('warehouses').values({ id, name: 'Lost' }).execute();
      db.refuseViolations({ locations_code: () => refused('code_taken', msg('Trùng mã', 'Taken')) });
      const twins = [newId(), newId()].map((each) => ({ id: each, warehouseId: id, code: 'A' }));
      await insertRows(db, 'locations', twins);
      await goOn(db);
    });
    await expect(saving).rejects.toMatchObject({ code: 'code_taken' });
    expect(await namesOf(id)).toEqual([]);
  });
});

describe('a change that this process was not told of counts from the next request', () => {
  async function storekeeperAtWork() {
    const { hire, addItem } = await server.company();
    const [storekeeper, item] = [await hire('storekeeper'), await addItem()];
    const { role, company } = await storekeeper.call('me/get');
    const receive = () => storekeeper.call('stock/move', { type: 'receipt', itemId: item.id, qty: '1' });
    await receive();
    return { storekeeper, item, role, company, receive };
  }

  test('a right that is lost, and then given back', async () => {
    const { role, receive } = await storekeeperAtWork();
    const grant = (modules) => server.sql('update roles set modules = $2 where id = $1', [role.id, modules]);
    await grant([]);
    expect(await refusal(receive())).toMatchObject({ status: 403 });
    await grant(role.modules);
    expect(await receive()).toMatchObject({ onHand: '2', number: 'PN-00002' });
  });

  test('a closed month', async () => {
    const { storekeeper, company, receive } = await storekeeperAtWork();
    await server.sql(`update companies set lock_date = '2150-01-31' where id = $1`, [company.id]);
    const { id } = await receive();
    expect(await storekeeper.call('vouchers/get', { id })).toMatchObject({ date: '2150-02-01' });
  });

  test('a sign-out, after which the work that had begun sees no rows', async () => {
    const { storekeeper } = await storekeeperAtWork();
    await server.sql('delete from sessions where id = $1', [storekeeper.sessionId]);
    let reading;
    const running = inLikelySession(server.services, storekeeper, 'read', (session) => {
      return (reading = memberCtx(session).db.selectFrom('items').select('id').execute());
    });
    await expect(running).rejects.toMatchObject({ status: 401 });
    expect(await reading).toEqual([]);
  });
});
