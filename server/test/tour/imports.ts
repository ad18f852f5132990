import { eInvoiceXml } from '../imports/e-invoice';

async function tourFiles({ admin, item, customer, supplier, employee, vary, text, today, read }) {
  const files = {
    items: `Mã hàng;Tên hàng;ĐVT;Giá bán;Giá vốn;Mã vạch
      HOP-1;Hộp Ban Mai;cái;${vary('Item.price', 4_518_273, 5_629_384)};${vary('Item.cost', 2_947_361, 1_836_254)};${vary('Item.barcode', '8931234500030', '8931234500047')}`,
    customers: `Mã;Tên;Địa chỉ\nKH-900;Quán Ban Mai;${text('Customer.address')}`,
    openingStock: `Mã hàng;Số lượng\nHOP-1;1`,
    unpaidInvoices: `Mã khách hàng;Số hóa đơn;Ngày;Còn nợ\nKH-900;900;${today};${vary('Invoice.amount', 6_172_839, 7_283_941)}`,
  };
  // These name records and none of their hidden fields, which a preview must then not show.
  const previewed = {
    items: `Mã hàng;Tên hàng;Quy cách;Quy đổi\n${item.sku};Cà phê mới Ban Mai;thùng;12`,
    customers: `Mã;Tên\n${customer.code};Tên mới Ban Mai`,
    suppliers: `Mã;Tên\n${supplier.code};Tên mới Ban Mai`,
    staff: `E-mail;Họ và tên\n${employee.email};Khoa mới Ban Mai`,
    boms: `Mã thành phẩm;Mã NVL;Định mức\nHOP-1;${item.sku};1`,
    openingStock: `Mã hàng;Số lượng;Số lô\n${item.sku};1;L9`,
  };
  const inputFor = async (kind, csv) => ({ kind, fileId: (await admin.upload(`${kind}.csv`, Buffer.from(csv))).id });

  for (const [kind, csv] of Object.entries(files)) {
    const input = await inputFor(kind, csv);
    await read({ 'imports/preview': input });
    const { errors } = await admin.call('imports/commit', input);
    if (errors.length) throw new Error(`The tour's ${kind} were refused: ${errors[0].message}`);
  }
  for (const [kind, csv] of Object.entries(previewed)) await read({ 'imports/preview': await inputFor(kind, csv) });
}

export async function tourImports(tour) {
  const { admin, vary, today, month, read, refused } = tour;
  await tourFiles(tour);

  const xml = eInvoiceXml({
    taxCode: '3600123459',
    date: today,
    price: vary('Invoice.amount', 3_829_170, 4_918_260),
  });
  const { id: fileId } = await admin.upload('bill.xml', Buffer.from(xml));
  await read({ 'invoices/readXml': { fileId }, 'imports/progress': { fileId }, 'imports/template': { kind: 'items' } });
  await admin.call('invoices/importXml', { fileId });
  await refused('invoices/importXml', { fileId });

  // The download of all data holds nearly every list, so one list and one report are enough besides.
  await read({ 'exports/workbook': { query: 'stock/report', input: month } });
  await read({
    'exports/workbook': { query: 'finance/profitAndLoss', input: month },
    'exports/stockLots': {},
    'exports/recordIds': { of: 'requests' },
    'exports/all': { withFiles: true },
  });
}
