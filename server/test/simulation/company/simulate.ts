import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR } from '@erp/domain/core/dates';
import { Random } from '../../../dev/random';
import { createStandInServer } from '../../../dev/stand-in-server';
import { brokenInvariants } from '../../support/invariants';
import { lostOrDoubledWrites, undelivered } from './audit';
import { deploy } from './deployment';
import { foundCompany } from './found-company';
import { network } from './network';
import { askForLeave, askForMoney, fileDocument, invite, punch } from './people-stories';
import { sceneOf } from './scene';
import { count as countStock, issue, make, movePallets, moveSerial, transfer } from './stock-stories';
import { buy, catchUpOnBills, deposit, editRecords, keepBooks, sell } from './trade-stories';
import { watchPallets } from './watch-pallets';

/** Even a short run then works through a midnight that ends a month. */
const START = '2028-02-29T20:00:00+07:00';
const OPERATIONS_AN_HOUR = 100;
const STORIES_AT_ONCE = 12;
const OUTAGE_MS = 700;

const stories = [
  [buy, 28],
  [sell, 24],
  [movePallets, 20],
  [issue, 18],
  [countStock, 16],
  [editRecords, 16],
  [make, 12],
  [transfer, 12],
  [askForMoney, 10],
  [punch, 10],
  [moveSerial, 8],
  [deposit, 6],
  [keepBooks, 6],
  [catchUpOnBills, 6],
  [askForLeave, 4],
  [fileDocument, 2],
  [invite, 1],
].flatMap(([story, weight]) => Array(weight).fill(story));

/** So that no outage passes without someone needing what is away. */
const needs = { mailAway: invite, filesAway: fileDocument, pushAway: askForMoney };

async function withServer(databaseUrl, work) {
  const server = await createStandInServer(databaseUrl);
  server.clock.set(START);
  return work(server).finally(server.close);
}

/**
 * Runs a company on an empty database, and answers with its figures and every broken promise.
 * It stops early at the first. With `faultEvery`, it goes on until each kind of fault has happened.
 */
export async function simulateCompany(
  databaseUrl,
  { seed, operations, faultEvery, withoutItemLock, onProgress, signal },
) {
  const random = new Random(seed);
  const [problems, invited, filed] = [[], [], []];
  const figures = { operations: 0 };
  const progress = new EventEmitter();
  const company = await withServer(databaseUrl, foundCompany);
  const deployment = await deploy({
    databaseUrl,
    clockOffset: Date.parse(START) + HOUR - Date.now(),
    problems,
    withoutItemLock,
  });
  const { servers, faults, now } = deployment;

  function count(what) {
    figures[what] = (figures[what] ?? 0) + 1;
    if (what !== 'operations') return;
    if (figures.operations % OPERATIONS_AN_HOUR === 0) deployment.advanceClock(HOUR);
    progress.emit('step');
    onProgress?.(figures);
  }

  const brokenUntil = {};
  // Other databases may use up PostgreSQL's connections, which is an outage too.
  const mayBeUnavailable = (server, path, sentAt) =>
    server.turnedAwayAt > sentAt ||
    (server.canLoseDatabase && brokenUntil.databaseCut > sentAt) ||
    (path.startsWith('files/') && brokenUntil.filesAway > sentAt);
  const { call, acknowledged, close } = network({
    servers,
    random: new Random(seed + 1),
    count,
    problems,
    mayBeUnavailable,
  });
  const watchers = servers.map((server) => watchPallets(server, company, { count, problems }));

  async function play(story) {
    const scene = sceneOf({
      company,
      call,
      now,
      random: new Random(random.between(0, 2 ** 31)),
      problems,
      invited,
      filed,
    });
    await story(scene).catch((error) => problems.push(`${story.name} could not go on: ${error.stack}`));
    progress.emit('step');
  }

  const faultsToCome = faultEvery ? Object.keys(faults) : [];
  const isOver = () => problems.length || signal?.aborted || (figures.operations >= operations && !faultsToCome.length);

  async function work() {
    while (!isOver()) await play(random.pick(stories));
  }

  async function breakThings() {
    for (let due = faultEvery; !isOver(); await Promise.race([once(progress, 'step'), working])) {
      if (figures.operations < due) continue;
      const fault = faultsToCome[0] ?? random.pick(Object.keys(faults));
      let needing;
      brokenUntil[fault] = Infinity;
      await faults[fault](() => {
        needing = needs[fault] && play(needs[fault]);
        return sleep(OUTAGE_MS);
      });
      brokenUntil[fault] = performance.now();
      await needing;
      count(fault);
      faultsToCome.shift();
      due += faultEvery;
    }
  }

  const working = Promise.all(Array.from({ length: STORIES_AT_ONCE }, work));
  try {
    await Promise.all([working, faultEvery && breakThings()]);
    const worked = { ...figures };
    for (const { id, isWhole } of filed) if (!(await isWhole())) problems.push(`File ${id} did not survive`);
    // A server killed between a commit and its announcement leaves sockets behind until the next change, or for a minute.
    const [keeper] = company.staff.storekeeper;
    const itemId = company.pallet.id;
    for (const { id } of company.locations)
      await call(keeper, 'stock/move', { type: 'transfer', itemId, qty: '1', toLocationId: id });
    const pallets = await call(keeper, 'stock/byItem', { itemId });

    await withServer(databaseUrl, async (server) => {
      const rowsOf = async (query) => (await server.services.pool.query(query)).rows;
      if (!problems.length) problems.push(...(await undelivered(rowsOf, { deployment, invited, watchers, pallets })));
      problems.push(
        ...(await lostOrDoubledWrites(rowsOf, acknowledged)),
        ...(await brokenInvariants(server, company.id)),
      );
      const [{ deadlocks }] = await rowsOf('select deadlocks from pg_stat_database where datname = current_database()');
      if (deadlocks) problems.push(`PostgreSQL counted ${deadlocks} deadlocks`);
    });
    const arrived = { pushes: deployment.pushed.size, invitations: invited.length, files: filed.length };
    return { problems, figures: { ...worked, ...arrived }, commands: [...acknowledged.values()] };
  } finally {
    for (const watcher of watchers) watcher.stop();
    close();
    await deployment.close();
  }
}
