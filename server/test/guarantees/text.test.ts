import { operationOf } from '@erp/domain/contract';
import pdfMake from 'pdfmake';
import { expect, onTestFinished, test, vi } from 'vitest';
import { smtpMail } from '../../adapters/smtp-mail';
import { warehouse } from '../inventory/warehouse';
import { loopbackSmtp } from '../support/production-server';
import { testServer } from '../support/test-server';
import { resend, takeTour } from '../tour/tour';
import { MARKUP } from './mutations';

const server = await testServer();

test('a name adds no header, recipient or HTML to mail', async () => {
  const smtp = await loopbackSmtp();
  const send = vi.spyOn(server.mail, 'send').mockImplementation(smtpMail(smtp.url, 'erp@test.example').send);
  onTestFinished(() => void [send.mockRestore(), smtp.close()]);
  const name = '<b>{where}</b>\r\n.\r\nBcc: thief@test.example';
  const { email } = await (await server.company({ name })).hire('employee', { fullName: name });
  await server.jobs.runDue();

  expect(smtp.mails.map(({ to }) => to)).toEqual([email]);
  const [headers] = smtp.mails[0].raw.split('\r\n\r\n');
  expect(headers).toContain('Content-Type: text/plain');
  expect(headers).not.toContain('thief');
  expect(send.mock.calls[0][0].text).toContain(name);
});

test('no search takes % or _ for a wildcard', async () => {
  const { steps } = await takeTour(server);
  const searches = steps.filter(
    ({ name }) => operationOf(name).input.shape?.search && operationOf(name).kind === 'query',
  );
  const found = async (step, search) => (await resend({ ...step, input: { ...step.input, search } })).json().rows;
  expect(searches.length).toBeGreaterThan(30);
  for (const step of searches) {
    const byNonsense = await found(step, 'qqq');
    for (const search of ['%%', '___', '\\'])
      expect(await found(step, search), `${step.name} ${search}`).toEqual(byNonsense);
  }
});

test('a search finds %, _ and \\ where they are written', async () => {
  const { admin, addItem, addCustomer } = await server.company();
  const names = ['Cacao 70%', 'Cacao 700', 'Ly_nhua', 'Ly nhua', 'A\\B'];
  for (const name of names) await Promise.all([addItem({ name, sku: name }), addCustomer({ name })]);
  for (const list of ['items/list', 'customers/list']) {
    const found = async (search) => (await admin.call(list, { search })).rows.map(({ name }) => name).join();
    expect(await Promise.all(['70%', '%', 'y_n', '\\'].map(found))).toEqual([
      'Cacao 70%',
      'Cacao 70%',
      'Ly_nhua',
      'A\\B',
    ]);
  }
});

test('a PDF is set from a name exactly as it was typed', async () => {
  const { admin, addItem, addCustomer, receive, sell } = await warehouse(server);
  const [item, customer] = [await addItem({ name: MARKUP, price: 1000 }), await addCustomer({ name: MARKUP })];
  const voucher = await receive(item, 5, { note: MARKUP });
  const order = await sell(item, 1, customer);
  const always = { from: '2000-01-01', to: '2199-01-01' };
  const [shipment] = (await admin.call('shipments/list', always)).rows;

  let setFrom;
  const createPdf = pdfMake.createPdf.bind(pdfMake);
  vi.spyOn(pdfMake, 'createPdf').mockImplementation((definition) => {
    setFrom = JSON.stringify(definition);
    return createPdf(definition);
  });
  const documents = {
    'vouchers/pdf': { id: voucher.id },
    'orders/pdf': { id: order.id },
    'shipments/pdf': { id: shipment.id },
    'stock/reportPdf': always,
    'statements/pdf': { ...always, partyId: customer.id },
  };
  for (const [name, input] of Object.entries(documents)) {
    expect((await admin.post(name, input)).body.slice(0, 5), name).toBe('%PDF-');
    expect(setFrom, name).toContain(JSON.stringify(MARKUP).slice(1, -1));
  }
});

test('a file’s name reaches neither a path nor a header as it is', async () => {
  const { admin } = await server.company();
  const { id } = await admin.upload(
    '../../x"\r\nSet-Cookie: a=b; <i>.html',
    Buffer.from('<script>alert(1)</script>'),
    'text/csv',
  );
  const { headers } = await admin.post('files/download', { id });
  expect(headers['content-disposition']).toMatch(/^attachment; filename\*=UTF-8''[\w%.-]+\.csv$/);
  expect([headers['content-type'], headers['set-cookie']]).toEqual([expect.stringContaining('text/csv'), undefined]);
  expect([...server.files.stored.keys()].find((name) => name.includes(id))).toMatch(
    /^[\da-f-]+\/\w\w\/[\da-f-]+\.\w+$/,
  );
});
