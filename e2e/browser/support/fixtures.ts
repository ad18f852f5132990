import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, expect, type Page } from '@playwright/test';
import type { Driver } from '../../driver';
import { World } from '../../world';
import { barcodePicture, filmPicture } from './camera-film';
import { chromiumPath } from './chromium';

const NOTHING = { create: { width: 4, height: 3, channels: 3, background: 'grey' } };

const containing = (text) => new RegExp(text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replaceAll(' ', '\\s'));

export function browserDriver(page: Page, film = ''): Driver {
  const shown = (text) => page.getByText(containing(text)).filter({ visible: true });
  const labelled = (label) => page.getByLabel(label, { exact: true });
  const pressable = page.locator('button, a, [role=button], [role=tab], [role=radio], [role=checkbox]');
  const painted = () => page.evaluate('new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)))');
  async function tap(label) {
    await pressable
      .and(labelled(label))
      .or(pressable.getByText(label, { exact: true }))
      .filter({ visible: true })
      .last()
      .click();
    // A link acts once its press has been painted, and what it sets off is drawn by the next frame.
    await painted();
    await painted();
  }
  return {
    tap,
    type: (label, text) =>
      labelled(label).and(page.locator('input, textarea')).filter({ visible: true }).last().fill(text),
    see: (text) => expect(shown(text).first()).toBeVisible(),
    notSee: (text) => expect(shown(text)).toHaveCount(0),
    async scan(opener, code) {
      await filmPicture(film, await barcodePicture(code));
      await tap(opener);
    },
    async standAt({ lat, lng }) {
      await page.context().grantPermissions(['geolocation']);
      await page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy: 10 });
    },
    async chooseFile(opener, name, text) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(opener)]);
      await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(text) });
    },
    async setOffline(isOffline) {
      await page.context().setOffline(isOffline);
    },
    restart: async () => void (await page.goto('/')),
  };
}

/** Gives a test `app`, `world` and `film`, and fails it on an uncaught error in the page. */
export const test = base.extend({
  film: [
    async ({ browserName }, provide) => {
      const folder = mkdtempSync(join(tmpdir(), `erp-${browserName}-`));
      const film = join(folder, 'camera.y4m');
      await filmPicture(film, NOTHING);
      await provide(film);
      rmSync(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
  // A worker's tests share its camera, and a code left in front of it would be read by the next scanner that opens.
  clearsCamera: [
    async ({ film }, provide) => {
      await provide();
      await filmPicture(film, NOTHING);
    },
    { auto: true },
  ],
  launchOptions: [
    ({ film }, provide) =>
      provide({
        executablePath: chromiumPath(),
        args: [
          '--disable-gpu',
          '--disable-quic',
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${film}`,
        ],
      }),
    { scope: 'worker' },
  ],
  baseURL: process.env.STAGE_ADDRESS,
  world: ({ baseURL }, provide) => provide(new World(baseURL)),
  app: async ({ page, film }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error));
    await page.goto('/');
    await provide(browserDriver(page, film));
    expect(errors).toEqual([]);
  },
});
