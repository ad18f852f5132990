import { existsSync, readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

const features = join(__dirname, '../../src/features');
const files = readdirSync(features)
  .map((feature) => join(features, feature, 'routes.ts'))
  .filter(existsSync);

const pathsIn = (value) =>
  typeof value.link === 'object'
    ? [value.link.path]
    : typeof value === 'object'
      ? Object.values(value).flatMap(pathsIn)
      : [];

console.log(JSON.stringify(['outbox', ...files.flatMap((file) => pathsIn(createRequire(__filename)(file)))]));
