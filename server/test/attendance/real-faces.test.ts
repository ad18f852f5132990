import { join } from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { humanFolder } from '../../adapters/faces/human';
import { humanFaces } from '../../adapters/faces/human-faces';
import { realFaces } from '../../dev/faces/real-faces';
import { drawnPhoto } from '../../dev/pictures';
import { cleanPhoto } from '../../src/modules/files/clean-photo';
import { refusal, testServer } from '../support/test-server';
import { factory, photoBy, selfie } from './support';

const server = await testServer();
const faces = (server.services.ports.faces = realFaces((error) => server.faults.push(error)));

/** The pictures in Human's package are screenshots, which hold the photos. */
const cut = (screenshot, left, top, side) =>
  sharp(join(humanFolder, `assets/screenshot-${screenshot}.jpg`))
    .extract({ left, top, width: side, height: side })
    .png()
    .toBuffer();

const [man, ...women] = await Promise.all([10, 166, 322, 478].map((left) => cut('facedetect', left, 347, 150)));
const [manAgain, manLater] = [await cut('facematch', 4, 36, 170), await cut('faceid', 14, 144, 138)];

async function together(central, aside) {
  const placed = async (picture, side, left, top) => ({
    input: await sharp(picture).resize(side).toBuffer(),
    left,
    top,
  });
  return sharp({ create: { width: 900, height: 600, channels: 3, background: 'grey' } })
    .composite([await placed(aside, 240, 10, 180), await placed(central, 360, 270, 120)])
    .jpeg()
    .toBuffer();
}

test('the real model accepts another photo of the enrolled person, and rejects other people', async () => {
  const { worker, enrol } = await factory(server);
  await enrol(worker, [man, manLater]);
  for (const woman of women)
    expect(await selfie(worker, 'in', woman)).toMatchObject({ result: 'rejected', doubt: 'otherFace' });
  expect(await selfie(worker, 'in', manAgain)).toMatchObject({ result: 'accepted' });

  const [{ templates }] = await server.sql('select templates from face_enrolments where user_id = $1', [worker.id]);
  expect(templates[0].includes(Buffer.from((await faces.describe(await cleanPhoto(man))).buffer, 0, 32))).toBe(false);
});

test('colleagues are told apart, and of several faces the largest and most central counts', async () => {
  const { manager, worker, enrol } = await factory(server);
  await enrol(worker, [man]);
  await enrol(manager, [women[0]]);
  const [his, hers] = [await together(man, women[0]), await together(women[0], man)];
  const results = [];
  for (const [person, photo] of [
    [worker, hers],
    [manager, his],
    [worker, his],
    [manager, hers],
  ])
    results.push((await selfie(person, 'in', photo)).result);
  expect(results).toEqual(['rejected', 'rejected', 'accepted', 'accepted']);
});

test('a photo with no face says so, at enrolment, at a match and at a punch', async () => {
  const { worker, enrol } = await factory(server);
  const receipt = await drawnPhoto();
  expect((await refusal(enrol(worker, [man, receipt]))).message).toContain('No face was found in photo 2');
  await enrol(worker, [man]);
  const photoId = await photoBy(worker, receipt);
  expect(await refusal(worker.call('face/match', { userId: worker.id, photoId }))).toMatchObject({ code: 'no_face' });
  expect(await selfie(worker, 'in', receipt)).toMatchObject({ result: 'rejected', doubt: 'noFace' });
});

test('a worker that dies fails its photo, is reported, and is replaced for the next', async () => {
  const reported = [];
  const broken = humanFaces(new URL('data:text/javascript,throw new Error("no models")'), (error) =>
    reported.push(error),
  );
  for (const photo of [man, man]) await expect(broken.describe(photo)).rejects.toThrow('no models');
  expect(reported).toHaveLength(2);
});
