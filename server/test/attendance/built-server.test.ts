import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, inject, onTestFinished, test } from 'vitest';
import { World } from '../../../e2e/world';
import { humanFolder } from '../../adapters/faces/human';
import { dropDatabase } from '../../dev/databases';
import { newTestDatabase } from '../support/databases';
import { loopbackSmtp, startProduction } from '../support/production-server';

test('the built server stores a photo on disk, and matches it in its own worker', async () => {
  const [databaseUrl, smtp] = [await newTestDatabase(inject('template')), await loopbackSmtp()];
  const server = await startProduction({ DATABASE_URL: databaseUrl, SMTP_URL: smtp.url });
  onTestFinished(async () => {
    await server.stop();
    smtp.close();
    await dropDatabase(databaseUrl);
  });
  const { admin } = await Object.assign(new World(server.address), { codeFor: smtp.codeFor }).company();
  const userId = (await admin.call('me/get')).user.id;

  const screenshot = await readFile(join(humanFolder, 'assets/screenshot-facedetect.jpg'));
  async function uploadFaceAt(left) {
    const body = await sharp(screenshot).extract({ left, top: 347, width: 150, height: 150 }).toBuffer();
    const headers = { authorization: `Bearer ${admin.accessToken}`, 'content-type': 'image/jpeg' };
    return (await (await fetch(`${server.address}/files/upload?name=a.jpg`, { method: 'POST', headers, body })).json())
      .id;
  }
  const scoreAt = async (left) => (await admin.call('face/match', { userId, photoId: await uploadFaceAt(left) })).score;

  await admin.call('users/enrollFace', { userId, photoIds: [await uploadFaceAt(10)], consent: true });
  expect(await scoreAt(16)).toBeGreaterThan(0.8);
  expect(await scoreAt(166)).toBeLessThan(0.6);
});
