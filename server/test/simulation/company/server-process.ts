import pg from 'pg';
import { diskFiles } from '../../../adapters/disk-files';
import { smtpMail } from '../../../adapters/smtp-mail';
import { createStandInServer } from '../../../dev/stand-in-server';
import { createStandIns } from '../../../dev/stand-ins';
import { faultOf } from '../../../src/kernel/failures';

// One of the simulation's two servers. Its parent sets the clock, hears of every fault, and kills it without warning.
const { databaseUrl, smtpUrl, pushUrl, filesDir, clockOffset, withoutItemLock } = JSON.parse(process.argv[2]);

if (withoutItemLock) {
  const { query } = pg.Client.prototype;
  pg.Client.prototype.query = function (statement, ...rest) {
    if (statement.text?.includes('item_stock')) statement.text = statement.text.replace(/for no key update$/, '');
    return query.call(this, statement, ...rest);
  };
}

const ports = { ...createStandIns(diskFiles(filesDir)), mail: smtpMail(smtpUrl, 'erp@test.example') };
ports.push.send = async (push) => (await fetch(`${pushUrl}/${push.data.id}`, { method: 'POST' })).text();

const setClock = (offset) => void (ports.clock.now = () => new Date(Date.now() + offset));
setClock(clockOffset);
process.on('message', setClock);
process.on('disconnect', () => process.exit());

const report = (error, { operation }) =>
  process.send({
    fault: {
      operation,
      code: error.code,
      status: faultOf(error).status,
      text: [error.stack, error.detail, error.where].join('\n'),
    },
  });
const server = await createStandInServer(databaseUrl, { report }, ports);
server.jobs.start();
process.send({ address: await server.http.listen({ host: '127.0.0.1', port: 0 }) });
