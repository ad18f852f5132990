import { operationOf } from '@erp/domain/contract';
import { unzipSync } from 'fflate';
import pdfMake from 'pdfmake';
import { expect, vi } from 'vitest';
import { sheetFiles } from '../../adapters/spreadsheets/sheet-files';
import { openLive } from '../support/live-client';
import { resend } from '../tour/tour';

const SUBSCRIPTIONS_A_SOCKET = 100;

const UUID = /[0-9a-f]{8}(-?[0-9a-f]{4}){3}-?[0-9a-f]{12}/gi;

// A PDF holds glyph numbers and not text, so the sweeps read what it would be set from.
vi.spyOn(pdfMake, 'createPdf').mockImplementation((definition) => ({
  getBuffer: async () => Buffer.from(JSON.stringify(definition)),
}));

// The same for workbooks, where it spares packing and unpacking thousands of them.
vi.spyOn(sheetFiles, 'create').mockImplementation(async () => {
  const sheets = [];
  return {
    addSheet: async (sheet) => void sheets.push(sheet),
    addRows: async (rows) => void sheets.at(-1).rows.push(...rows),
    finish: async () => [Buffer.from(JSON.stringify(sheets))],
  };
});

export function contentOf({ headers, rawPayload }) {
  const type = headers['content-type'];
  if (/json|pdf|spreadsheet/.test(type)) return JSON.parse(rawPayload);
  if (type === 'application/zip')
    return Object.fromEntries(
      Object.entries(unzipSync(rawPayload)).map(([name, bytes]) => [
        name,
        /\.(xlsx|xml)$/.test(name) ? Buffer.from(bytes).toString() : bytes.length,
      ]),
    );
  return type.startsWith('text/') ? String(rawPayload) : `${type}, ${rawPayload.length} bytes`;
}

/** Blanks what differs between any two companies: ids, times and cursors. */
export const comparable = (content) =>
  JSON.parse(
    JSON.stringify(content, (key, value) => (/cursor$/i.test(key) ? undefined : value))
      .replace(UUID, 'id')
      .replace(/\d\d:\d\d(:\d\d)?(\.\d+)?/g, 'time'),
  );

/** The paths at which two values differ. */
export function differences(first, second, path = '') {
  if (!first || !second || typeof first !== 'object' || typeof second !== 'object')
    return first === second ? [] : [path];
  return Object.keys({ ...first, ...second }).flatMap((key) =>
    differences(first[key], second[key], Array.isArray(first) ? path : `${path}.${key}`),
  );
}

async function liveFrames(server, steps) {
  const seen = [];
  for (const person of new Set(steps.map((step) => step.person))) {
    const queries = steps.filter((step) => step.person === person && operationOf(step.name).kind === 'query');
    while (queries.length) {
      const live = await openLive(server.address, person);
      const frames = queries
        .splice(0, SUBSCRIPTIONS_A_SOCKET)
        .map(({ name, input }) => ({ where: `live ${name}`, latest: live.subscribe(name, input) }));
      await expect.poll(() => frames.every(({ latest }) => latest()), { interval: 10 }).toBe(true);
      seen.push(...frames.map(({ where, latest }) => ({ where, content: latest() })));
      live.socket.terminate();
    }
  }
  return seen;
}

/** All that a toured company's people can get out of the server while every role hides these fields. */
export async function observeHiding(server, { company, steps }, fields) {
  const rules = fields.map((name) => ({ entity: name.split('.')[0], field: name.split('.')[1], access: 'hidden' }));
  await server.sql('update roles set field_rules = $2 where company_id = $1', [company.id, JSON.stringify(rules)]);
  // A command is replayed under its clientId. One that was refused is also tried afresh.
  const afresh = steps
    .filter(({ status }) => status === 409)
    .map((step) => ({ ...step, input: { ...step.input, clientId: undefined } }));
  const seen = [];
  for (const step of [...steps, ...afresh]) seen.push({ where: step.name, content: contentOf(await resend(step)) });
  return [...seen, ...(await liveFrames(server, steps))];
}
