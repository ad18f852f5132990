const { fork } = require('node:child_process');
const { once } = require('node:events');
const { join } = require('node:path');

/** Starts a server with stand-ins on a new database. Pass `--web` for the built web app, `--demo` for the demo company. */
module.exports = async function startStage(...flags) {
  const child = fork(join(__dirname, '../server/test/support/stage.ts'), flags, { execArgv: ['--import', 'tsx'] });
  const exited = once(child, 'exit');
  const [address] = await Promise.race([once(child, 'message'), exited]);
  if (typeof address !== 'string') throw new Error('The test server did not start');
  async function stop() {
    child.disconnect();
    await exited;
  }
  return { address, stop };
};
