import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY } from '@erp/domain/core/dates';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { diskFiles } from '../../adapters/disk-files';
import { drawnPhoto } from '../../dev/pictures';
import { refusal, testServer } from '../support/test-server';

const server = await testServer();
const photo = await drawnPhoto();
const blank = (width, height) => sharp({ create: { width, height, channels: 3, background: 'teal' } });
const storedFor = (id) => [...server.files.stored].filter(([name]) => name.includes(id)).map(([, bytes]) => bytes);
const padded = (bytes, megabytes) => Buffer.concat([bytes, Buffer.alloc(megabytes * 1024 * 1024)]);

test('a photo is turned upright, shrunk, stripped of metadata and stored encrypted', async () => {
  const { admin } = await server.company();
  const original = await blank(4000, 3000)
    .withExif({ IFD0: { Make: 'SecretCam' }, IFD3: { GPSLatitude: '12/1 40/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect(original.includes('SecretCam')).toBe(true);

  const { id } = await admin.upload('IMG_1.jpeg', original, 'image/jpeg');
  const { rawPayload: served } = await admin.post('files/download', { id });
  const { width, height, exif } = await sharp(served).metadata();
  expect({ width, height, exif }).toEqual({ width: 1200, height: 1600, exif: undefined });
  expect(storedFor(id)[0].includes(served.subarray(0, 16))).toBe(false);
});

test.each([
  ['over 10 MB', async () => padded(photo, 10), 413, '10 MB'],
  ['over 50 megapixels', () => blank(8000, 6300).png().toBuffer(), 413, '50 megapixels'],
  ['text', async () => Buffer.from('hello'), 400, 'not an image'],
  [
    'SVG',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    400,
    'not an image',
  ],
  ['cut short', async () => photo.subarray(0, photo.length / 2), 400, 'damaged'],
  ['empty', async () => Buffer.alloc(0), 400, 'empty'],
])('a photo that is %s is refused in plain words', async (_, bytes, status, words) => {
  const { admin } = await server.company();
  expect(await refusal(admin.upload('a.jpg', await bytes(), 'image/jpeg'))).toMatchObject({
    status,
    message: expect.stringContaining(words),
  });
});

test('a document of up to 20 MB comes back unchanged, and only as a download', async () => {
  const { admin } = await server.company();
  const bytes = padded(Buffer.from('<html><script>1</script>'), 12);
  const file = await admin.upload('hóa đơn.html', bytes, 'text/xml; charset=utf-8');
  expect(file).toMatchObject({ name: 'hóa đơn.xml', isPhoto: false });

  const reply = await admin.post('files/download', { id: file.id });
  expect(reply.headers['content-disposition']).toMatch(/^attachment/);
  expect(reply.rawPayload.equals(bytes)).toBe(true);
  expect(await refusal(admin.upload('big.pdf', padded(bytes, 9)))).toMatchObject({ status: 413 });
  expect(await admin.upload('a.CSV', Buffer.from('a,b'), 'application/vnd.ms-excel')).toMatchObject({
    contentType: 'text/csv',
  });
});

test('an upload that no record holds is its owner’s alone, and is erased in time', async () => {
  const { admin, hire } = await server.company();
  const owner = await hire('employee');
  const { id } = await owner.upload('a.jpg', photo);
  for (const other of [admin, (await server.company()).admin])
    expect((await other.post('files/download', { id })).statusCode).toBe(404);

  server.clock.advance(15 * DAY);
  await server.jobs.runDue();
  expect((await owner.post('files/download', { id })).statusCode).toBe(404);
  expect(storedFor(id)).toEqual([]);
});

test('a repeated upload is stored once, and its id cannot be taken over', async () => {
  const { admin, hire } = await server.company();
  const id = randomUUID();
  const send = async (person, clientId, text) =>
    (await person.post(`files/upload?id=${id}&clientId=${clientId}`, text, { 'content-type': 'text/csv' })).statusCode;

  expect(await Promise.all([1, 2, 3].map(() => send(admin, 'first', 'mine')))).toEqual([200, 200, 200]);
  expect(await send(await hire('employee'), 'second', 'theirs')).toBe(409);
  expect((await admin.post('files/download', { id })).body).toBe('mine');
  expect(storedFor(id)).toHaveLength(1);
});

test('the disk store writes, reads and removes', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'erp-files-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const store = diskFiles(folder);
  await store.write('a/b', photo);
  expect(await store.read('a/b')).toEqual(photo);
  await Promise.all([store.remove('a/b'), store.remove('a/missing')]);
  expect(await readdir(join(folder, 'a'))).toEqual([]);
});
