import { readFileSync, writeFileSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import { World } from '../../../e2e/world';
import { dropDatabase } from '../../dev/databases';
import { ALLOCATOR } from '../../supervise';
import { newTestDatabase } from '../support/databases';
import { loopbackSmtp, startProduction } from '../support/production-server';
import { workbook } from './files';

// Imports a large workbook of each kind into the built server, while someone else keeps reading. Memory is Linux's count.
const [count = 50_000, ...kinds] = process.argv.slice(2);

/** With these, an item sheet is as wide as KiotViet's. */
const UNREAD = ['Hàng hóa', 'Cà phê', 'Ban Mai', 'Dãy 1', 50, 1, 1, 1, 250, ...Array(10).fill('')];

const files = {
  items: [
    'Mã hàng,Tên hàng,ĐVT,Mã vạch,Giá bán,Giá vốn,Tồn tối thiểu,' + UNREAD.map((_, index) => `Khác ${index}`),
    (n) => [`S${n}`, `Cà phê loại ${n}`, 'kg', `89${n}`, 1000 + n, 500 + n, 5, ...UNREAD],
  ],
  customers: ['Mã,Tên,Địa chỉ,Điện thoại', (n) => [`K${n}`, `Quán số ${n}`, `${n} Lê Lợi, Huế`, `09${n}`]],
  staff: ['Email,Họ tên,Vai trò', (n) => [`nv${n}@test.example`, `Nhân viên ${n}`, 'Thủ kho']],
  boms: ['Mã thành phẩm,Mã NVL,Định mức', (n) => [`S${5 + Math.floor(n / 5)}`, `S${n % 5}`, 1.5]],
  openingStock: ['Mã hàng,Số lượng,Giá vốn', (n) => [`S${n}`, 12.5, 500 + n]],
  unpaidInvoices: ['Mã khách hàng,Số hóa đơn,Ngày,Còn nợ', (n) => [`K${n}`, `${n + 1}`, '15/12/2026', 1000 + n]],
};

const [databaseUrl, smtp] = [await newTestDatabase(), await loopbackSmtp()];
const server = await startProduction({ DATABASE_URL: databaseUrl, SMTP_URL: smtp.url, ...ALLOCATOR });
try {
  const { admin } = await Object.assign(new World(server.address), { codeFor: smtp.codeFor }).company();
  async function post(path, body, type = 'application/json') {
    const headers = { authorization: `Bearer ${admin.accessToken}`, 'content-type': type };
    const reply = await fetch(`${server.address}/${path}`, { method: 'POST', headers, body });
    if (!reply.ok) throw new Error(await reply.text());
    return Buffer.from(await reply.arrayBuffer());
  }

  async function measure(name, work) {
    writeFileSync(`/proc/${server.pid}/clear_refs`, '5');
    const [start, waits] = [performance.now(), []];
    let seconds;
    const working = work().finally(() => (seconds = (performance.now() - start) / 1000));
    while (seconds === undefined) {
      const asked = performance.now();
      await admin.call('warehouses/list');
      waits.push(Math.round(performance.now() - asked));
      await Promise.race([setTimeout(25), working]);
    }
    waits.sort((a, b) => a - b);
    const megabytes = Math.round((/VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${server.pid}/status`))[1] * 1024) / 1e6);
    console.log(
      `${name}: ${await working}, ${seconds.toFixed(1)} s, ${megabytes} MB; others waited ${waits[waits.length >> 1]} ms, at worst ${waits.at(-1)}`,
    );
  }

  for (const kind of kinds.length ? kinds : ['items', 'customers', 'boms', 'openingStock', 'unpaidInvoices', 'staff']) {
    const [headings, rowOf] = files[kind];
    const bytes = workbook({ Sheet1: [headings.split(','), ...Array.from({ length: count }, (_, n) => rowOf(n))] });
    const { id: fileId } = JSON.parse(await post('files/upload?name=a.xlsx', bytes, 'application/octet-stream'));
    await measure(kind, async () => {
      const { created, errors } = await admin.call('imports/commit', { fileId, kind });
      return errors[0]?.message ?? `${created} created`;
    });
    if (kind === 'items')
      await measure(
        'export of items',
        async () => `${(await post('exports/workbook', '{"query":"items/list"}')).length} bytes`,
      );
  }
} finally {
  await server.stop('SIGKILL');
  smtp.close();
  await dropDatabase(databaseUrl);
}
