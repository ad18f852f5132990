import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// Bundles both phone apps, compiles them for Hermes, and fails if any production bundle holds dev or test code.
const root = join(import.meta.dirname, '..');
const out = mkdtempSync(join(tmpdir(), 'erp-bundles-'));
const hermesc = join(
  root,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

const run = (command, ...args) =>
  execFileSync(command, args, {
    cwd: join(root, 'app'),
    stdio: 'inherit',
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  });

function requireProductionOnly(name, maps) {
  const ours = maps
    .flatMap((map) => JSON.parse(readFileSync(map, 'utf8')).sources)
    .filter((source) => !source.includes('node_modules'))
    .map((source) => source.replace(root, ''));
  const strays = ours.filter((source) => /(^|\/)(dev|test|e2e|bench)\//.test(source));
  if (!ours.some((source) => source.includes('domain/src/')))
    throw new Error(`The source maps of ${name} do not show our code`);
  if (strays.length) throw new Error(`${name} holds dev or test code: ${strays.join(', ')}`);
  process.stdout.write(`${name}: ${ours.length} source files, none from dev or test\n`);
}

const mapsIn = (folder) =>
  readdirSync(join(root, folder), { recursive: true })
    .filter((file) => file.endsWith('.js.map'))
    .map((file) => join(root, folder, file));

requireProductionOnly('The web app', mapsIn('app/dist/assets'));
requireProductionOnly('The server', mapsIn('server/dist'));

for (const platform of ['android', 'ios']) {
  const bundle = join(out, `${platform}.js`);
  const options = [
    '--platform',
    platform,
    '--dev',
    'false',
    '--minify',
    'false',
    '--entry-file',
    join(root, 'app/index.js'),
  ];
  run('npx', 'react-native', 'bundle', ...options, '--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`);
  run(hermesc, '-O0', '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle);
  requireProductionOnly(`The ${platform} app (${statSync(`${bundle}.hbc`).size} bytes of bytecode)`, [`${bundle}.map`]);
}
rmSync(out, { recursive: true });
