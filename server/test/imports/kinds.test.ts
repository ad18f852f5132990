import { expect, test } from 'vitest';
import { refusal, testServer, uniqueEmail } from '../support/test-server';
import { commit, preview, remarks, rowsOf } from './files';

const server = await testServer();

const placesOf = ({ errors }) => errors.map(({ row, column }) => `${row} ${column}`);

test('packs on rows of their own join their item, and their stock is not counted again', async () => {
  const { admin } = await server.company();
  const file = [
    ['Mã hàng', 'Mã vạch', 'Tên hàng', 'Giá vốn', 'Tồn kho', 'ĐVT', 'Mã ĐVT Cơ bản', 'Quy đổi'],
    ['T2', '222', 'Trà', 24_000, 2, 'Thùng', 'T1', 24],
    ['T1', '111', 'Trà', 1000, 48, 'Chai', '', 1],
  ];
  expect(await commit(admin, 'items', file)).toMatchObject({ rowCount: 2, created: 1, errors: [] });
  await commit(admin, 'openingStock', file);
  expect(await rowsOf(admin, 'items/list')).toMatchObject([
    { sku: 'T1', barcode: '111', onHand: '48', packs: [{ name: 'Thùng', qty: '24', barcode: '222' }] },
  ]);
});

test('a known code is updated, and an empty cell leaves its field alone', async () => {
  const { admin, addItem } = await server.company();
  await addItem({ sku: 'A', price: 10, barcode: '111' });
  const file = 'SKU,Price,Barcode\na,20,';
  expect((await preview(admin, 'items', file)).changes).toMatchObject([
    { isNew: false, values: [{ label: 'Price', before: '10\u00a0₫', value: '20\u00a0₫' }] },
  ]);
  await commit(admin, 'items', file);
  expect(await rowsOf(admin, 'items/list')).toMatchObject([{ sku: 'A', price: 20, barcode: '111' }]);
});

test('a preview finds what saving items would refuse', async () => {
  const { admin, addItem, receive } = await server.company();
  await receive(await addItem({ sku: 'A', barcode: '8931234500016' }), 1);
  const file = 'SKU,Name,Barcode,Tracking\nA,,,lot\nB,Trà,08931234500016,\nC,Trà,5,\nD,Trà,5,';
  expect(placesOf(await preview(admin, 'items', file))).toEqual(['2 Tracking', '3 Barcode', '5 Barcode']);
});

test('a stock report with two heading rows, subtotals and a footer opens the books once, with no revenue or alert', async () => {
  const { admin } = await server.company();
  const cold = await admin.call('warehouses/save', { name: 'Kho lạnh' });
  const shelf = await admin.call('locations/save', { warehouseId: cold.id, code: 'L1' });
  const file = [
    ['TỔNG HỢP TỒN KHO'],
    [],
    ['Mã hàng', 'Tên hàng', 'ĐVT', 'Đầu kỳ', '', 'Cuối kỳ', '', 'Tồn tối thiểu'],
    ['', '', '', 'Số lượng', 'Giá trị', 'Số lượng', 'Giá trị'],
    ['Tên kho : Kho chính (1 )', '', '', 9, 9, 3, 10_000],
    ['A', 'Trà', 'kg', 9, 9, 3, 10_000, 50],
    ['Tên kho : Kho lạnh (1 )', '', '', 9, 9, 5, 500],
    ['B', 'Sữa', 'lít', 9, 9, 5, 500],
    ['Số dòng = 2', '', '', 18, 18, 8, 10_500],
  ];
  await commit(admin, 'items', file);
  expect((await preview(admin, 'openingStock', file)).totals.map(({ value }) => value)).toEqual(['8', '10,500\u00a0₫']);
  const twice = await Promise.all([commit(admin, 'openingStock', file), commit(admin, 'openingStock', file)]);
  expect(twice.map(({ created }) => created).sort()).toEqual([0, 2]);

  const [, tea] = await rowsOf(admin, 'items/list');
  expect(await admin.call('stock/byItem', { itemId: tea.id })).toMatchObject({ onHand: '3', value: 10_000 });
  expect(await rowsOf(admin, 'stock/byLocation', { locationId: shelf.id })).toMatchObject([{ sku: 'B', qty: '5' }]);
  expect(await admin.call('finance/profitAndLoss', { from: '2020-01-01', to: '2040-01-01' })).toMatchObject({
    revenue: 0,
    netProfit: 0,
  });
  expect(await rowsOf(admin, 'notifications/list')).toEqual([]);

  await admin.call('stock/move', { type: 'issue', itemId: tea.id, qty: '3' });
  expect(await commit(admin, 'openingStock', file)).toMatchObject({ created: 0, unchanged: 2 });
  expect(placesOf(await preview(admin, 'openingStock', 'SKU,Qty\nA,4'))).toEqual(['2 Qty']);
});

test('lots follow their item on rows of their own, and a reversed opening can be imported anew', async () => {
  const { admin, addItem } = await server.company();
  const item = await addItem({ sku: 'A', tracking: 'lot', packs: [{ name: 'carton', qty: '10' }] });
  const file = (qty) => `SKU,Unit,Qty,Lot,Expiry,Cost\nA,Carton,${qty},L1,20/8/2099,1000\n,,2,L2,21/8/2099,`;
  await commit(admin, 'openingStock', file(9));
  await admin.call('vouchers/reverse', { id: (await rowsOf(admin, 'vouchers/list'))[0].id });
  expect(await commit(admin, 'openingStock', file(1))).toMatchObject({ created: 2 });
  expect(await admin.call('stock/byItem', { itemId: item.id })).toMatchObject({
    value: 3000,
    lots: [
      { lotNo: 'L1', qty: '10', expiry: '2099-08-20' },
      { lotNo: 'L2', qty: '20' },
    ],
  });
});

test('a preview finds what a receipt would refuse', async () => {
  const { admin, addItem } = await server.company();
  for (const tracking of ['none', 'lot', 'serial']) await addItem({ sku: tracking, tracking });
  const file = `SKU,Qty,Lot,Serial,Expiry,Location
    none,1,L1\nlot,1\nserial,2,,S1\nserial,1,L1,S2,2099-01-01\nserial,1,L1,S3,2099-01-02\nother,1\nnone,-1\nnone,1,,,,Z9\nlot,1,L1\nlot,1,L1`;
  expect(placesOf(await preview(admin, 'openingStock', file))).toEqual([
    '2 Lot',
    '3 Lot',
    '4 Qty',
    '6 Expiry',
    '7 SKU',
    '8 Qty',
    '9 Location',
    '11 SKU',
  ]);
});

test('parties with and without codes are imported twice, and nothing doubles', async () => {
  const { admin } = await server.company();
  const file = [
    ['Mã nhà cung cấp', 'Tên nhà cung cấp', 'MST', 'Điện thoại'],
    ['', 'An Phát', 100_109_106, 901_234_567],
    ['NCC-00001', 'Bình Minh'],
  ];
  expect(await commit(admin, 'suppliers', file)).toMatchObject({ created: 2 });
  expect(await commit(admin, 'suppliers', file)).toMatchObject({ created: 0, updated: 0, unchanged: 2 });
  expect(await rowsOf(admin, 'suppliers/list')).toMatchObject([
    { code: 'NCC-00002', taxCode: '0100109106', contacts: [{ name: 'An Phát', phone: '0901234567' }] },
    { code: 'NCC-00001' },
  ]);
});

test('staff get roles in either language, and managers from anywhere in the file', async () => {
  const [{ admin }, other] = [await server.company(), await server.company()];
  const file = `Họ tên,Email,Chức vụ,Quản lý\nBảo,${uniqueEmail()},thủ kho,Chi\nChi,${uniqueEmail().toUpperCase()},,`;
  expect(await commit(admin, 'staff', file)).toMatchObject({ created: 2 });
  expect(await commit(admin, 'staff', file)).toMatchObject({ unchanged: 2 });
  expect((await rowsOf(admin, 'users/list')).slice(1)).toMatchObject([
    { roleName: 'Storekeeper', managerName: 'Chi' },
    { roleName: 'Employee' },
  ]);
  const wrong = `Name,Email,Role\nA,${admin.email},Employee\nB,${other.admin.email},\nC,${uniqueEmail()},Pilot\nD,none,`;
  expect(placesOf(await preview(admin, 'staff', wrong))).toEqual(['2 Role', '3 Email', '4 Role', '5 Email']);
});

test('BOMs are read by the unit, and a cycle through a stored one is named', async () => {
  const { admin, addItem } = await server.company();
  for (const sku of ['TABLE', 'FRAME', 'LEG']) await addItem({ sku, name: sku });
  const file =
    'Product,Quantity,BoM Lines/Component,BoM Lines/Quantity\n[TABLE] Table,2,[FRAME] Frame,2\n,,[LEG] Leg,8';
  expect(await commit(admin, 'boms', file)).toMatchObject({ created: 1 });
  expect(await commit(admin, 'boms', file)).toMatchObject({ unchanged: 1 });
  const [bom] = await rowsOf(admin, 'boms/list');
  expect((await admin.call('boms/get', bom)).lines).toMatchObject([
    { qtyPerUnit: '1' },
    { sku: 'LEG', qtyPerUnit: '4' },
  ]);
  expect(remarks((await preview(admin, 'boms', 'Product,Component,Quantity\nLEG,TABLE,1')).errors)).toEqual([
    '2 Component: A product cannot contain itself: LEG → TABLE → LEG. Remove one of these links.',
  ]);
});

test('unpaid invoices open debts once, and earn no revenue', async () => {
  const { admin, addCustomer } = await server.company();
  await addCustomer({ code: 'KH1' });
  await admin.call('suppliers/save', { name: 'An Phát' });
  const file = `Đối tác;Số hóa đơn;Ngày hóa đơn;Tổng tiền;Đã trả
    KH1;0012;15/11/2026;5.000.000;1.000.000\nan phát;7;01/12/2026;300.000;\nKH1;13;02/12/2026;9.000;9.000`;
  expect(await commit(admin, 'unpaidInvoices', file)).toMatchObject({ created: 2, rowCount: 3 });
  expect(await commit(admin, 'unpaidInvoices', file)).toMatchObject({ created: 0, unchanged: 2 });
  expect(await rowsOf(admin, 'invoices/list', { kind: 'receivable' })).toMatchObject([
    { amount: 4_000_000, dueDate: '2026-12-15' },
  ]);
  expect(await rowsOf(admin, 'invoices/list', { kind: 'payable' })).toMatchObject([
    { amount: 300_000, date: '2026-12-01' },
  ]);
  expect(await admin.call('finance/profitAndLoss', { from: '2026-01-01', to: '2026-12-31' })).toMatchObject({
    revenue: 0,
  });
  expect(placesOf(await preview(admin, 'unpaidInvoices', file.replace('300.000', '400.000')))).toEqual([
    '3 Số hóa đơn',
  ]);
});

test('amounts are read in the company’s currency', async () => {
  const { admin } = await server.company({ currency: 'USD' });
  await commit(admin, 'items', 'SKU,Name,Price,Cost\nA,Tea,12.5,0.125');
  expect(await rowsOf(admin, 'items/list')).toMatchObject([{ price: 1250, cost: '12.5' }]);
});

test('an import has only its importer’s rights, and only their own files', async () => {
  const { admin, hire, addItem } = await server.company();
  await addItem({ sku: 'A', price: 10, cost: '7' });
  const keeper = await hire('storekeeper');
  for (const kind of ['staff', 'openingStock', 'customers'])
    expect(await refusal(preview(keeper, kind, 'Name\nA'))).toMatchObject({ status: 403 });
  expect(await commit(keeper, 'items', 'SKU,Name,Price\nA,Trà,10')).toMatchObject({ updated: 1, committed: true });
  expect(remarks((await commit(keeper, 'items', 'SKU,Price\nA,11')).errors)).toEqual([
    '2 Price: Your role may not change “Price”. Leave this column out.',
  ]);
  const [right, wrong] = await Promise.all([7, 8].map((cost) => preview(keeper, 'items', `SKU,Cost\nA,${cost}`)));
  expect(remarks(right.errors)).toEqual(['1 Cost: Your role may not use “Cost”. Leave this column out.']);
  expect(wrong).toEqual(right);
  const { id: fileId } = await admin.upload('a.csv', Buffer.from('SKU\nA'));
  expect(await refusal(keeper.call('imports/preview', { fileId, kind: 'items' }))).toMatchObject({ status: 404 });
});

test('a commit shows its progress, and saves nothing until all of it is saved', async () => {
  const { admin, addItem } = await server.company();
  const last = await addItem({ sku: 'S999' });
  const csv = `SKU,Name\n${Array.from({ length: 1000 }, (_, index) => `S${index},Trà`).join('\n')}`;
  const { id: fileId } = await admin.upload('a.csv', Buffer.from(csv));
  const rival = await server.services.pool.connect();
  await rival.query('begin');
  await rival.query('select from items where id = $1 for update', [last.id]);

  const committing = refusal(admin.call('imports/commit', { fileId, kind: 'items' }));
  await expect.poll(() => admin.call('imports/progress', { fileId })).toEqual({ percent: 50 });
  await addItem({ sku: 'S998' });
  await rival.query('rollback');
  rival.release();
  expect(await committing).toMatchObject({ code: 'sku_taken' });
  expect(await rowsOf(admin, 'items/list')).toHaveLength(2);
  expect(await admin.call('imports/progress', { fileId })).toEqual({ percent: null });
});
