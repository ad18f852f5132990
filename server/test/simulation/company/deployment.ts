import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from '../../../package.json' with { type: 'json' };
import { databaseLink, fileService, mailService, pushService } from './services';

const DIST = join(import.meta.dirname, '../../../dist');
/** These fail whenever their service is taken away. That they succeed in the end is checked from what arrives. */
const CALLS_A_SERVICE = /^(job send (push|invitation)|auth\/otp\/request)$/;
const TOO_MANY_CONNECTIONS = '53300';

/** Two server processes on one database, the services around them, and the ways to break each. */
export async function deploy({ databaseUrl, clockOffset, problems, withoutItemLock }) {
  mkdirSync(DIST, { recursive: true });
  const folder = mkdtempSync(join(DIST, 'simulation-'));
  const program = join(folder, 'server.js');
  // Bundled, since a killed server should be back in a second.
  await build({
    entryPoints: [join(import.meta.dirname, 'server-process.ts')],
    outfile: program,
    bundle: true,
    format: 'esm',
    platform: 'node',
    external: Object.keys(manifest.dependencies).filter((name) => name !== '@erp/domain'),
  });
  const [link, mail, push] = await Promise.all([databaseLink(databaseUrl), mailService(), pushService()]);
  const files = fileService(folder);
  const servers = [{ databaseUrl }, { databaseUrl: link.url, canLoseDatabase: true }];

  async function start(server) {
    const settings = { databaseUrl: server.databaseUrl, smtpUrl: mail.url, pushUrl: push.url, filesDir: files.path };
    const child = fork(program, [JSON.stringify({ ...settings, clockOffset, withoutItemLock })], { execArgv: [] });
    Object.assign(server, { child, exited: once(child, 'exit') });
    server.address = await new Promise((resolve) => {
      child.on('exit', (code) => {
        if (!child.killed) problems.push(`A server ended by itself, with code ${code}`);
        resolve(undefined);
      });
      child.on('message', ({ address, fault }) => {
        if (address) resolve(address);
        else if (fault.code === TOO_MANY_CONNECTIONS) server.turnedAwayAt = performance.now();
        else if (fault.status === 500 && !CALLS_A_SERVICE.test(fault.operation))
          problems.push(`${fault.operation} failed: ${fault.text}`);
      });
    });
    advanceClock(0);
  }

  async function kill(server) {
    server.address = undefined;
    server.child.kill('SIGKILL');
    await server.exited;
  }

  function advanceClock(milliseconds) {
    clockOffset += milliseconds;
    for (const { child, address } of servers) if (address) child.send(clockOffset, () => {});
  }

  const outage = (service) => async (meanwhile) => {
    service.setOffline(true);
    await meanwhile();
    service.setOffline(false);
  };
  let kills = 0;

  await Promise.all(servers.map(start));
  return {
    servers,
    mails: mail.mails,
    pushed: push.pushed,
    advanceClock,
    now: () => new Date(Date.now() + clockOffset).toISOString(),
    /** Each breaks something, lets `meanwhile` pass, and brings it back. */
    faults: {
      async serverKilled(meanwhile) {
        const server = servers[kills++ % servers.length];
        await kill(server);
        await meanwhile();
        await start(server);
      },
      databaseCut: outage(link),
      mailAway: outage(mail),
      pushAway: outage(push),
      filesAway: outage(files),
    },
    async close() {
      await Promise.all(servers.map(kill));
      for (const service of [link, mail, push]) service.close();
      rmSync(folder, { recursive: true });
    },
  };
}
