import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SMTPServer } from 'smtp-server';

const MAIN = join(import.meta.dirname, '../../dist/main.js');

/** A real mail server on loopback. `mails` holds what it received, newest first. */
export async function loopbackSmtp() {
  const mails = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    async onData(stream, { envelope }, done) {
      mails.unshift({ to: envelope.rcptTo[0].address, raw: Buffer.concat(await stream.toArray()).toString() });
      done();
    },
  });
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const { port } = smtp.server.address();
  const codeFor = (email) =>
    mails.flatMap(({ to, raw }) => (to === email && /^Subject: (\d{6})/m.exec(raw)?.[1]) || [])[0];
  return { port, url: `smtp://127.0.0.1:${port}`, mails, codeFor, close: () => smtp.close() };
}

/** Runs the built server, as `npm start` does. `address` is undefined if it refused to start. */
export async function startProduction(settings) {
  const folder = mkdtempSync(join(tmpdir(), 'erp-files-'));
  const env = {
    PORT: '0',
    WORKERS: '1',
    SECRET_KEY: 'k'.repeat(32),
    MAIL_FROM: 'erp@test.example',
    FOUNDER_EMAILS: '*',
    FILES_DIR: folder,
    ...settings,
  };
  const child = spawn(process.execPath, [MAIN], { env });
  const exited = once(child, 'close').finally(() => rmSync(folder, { recursive: true }));

  let output = '';
  const listening = new Promise((resolve) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (text) => {
        output += text;
        const address = /"address":"(.+?)"/.exec(text)?.[1];
        if (address) resolve(address);
      });
    }
  });

  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return (await exited)[0];
  }

  return {
    address: await Promise.race([listening, exited.then(() => undefined)]),
    pid: child.pid,
    output: () => output,
    stop,
  };
}
