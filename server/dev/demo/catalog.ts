import type { Input } from '@erp/domain/contract';

function ean13(serial: number): string {
  const digits = `89360001${String(serial).padStart(4, '0')}`;
  const sum = [...digits].reduce((total, digit, index) => total + Number(digit) * (index % 2 ? 3 : 1), 0);
  return digits + ((10 - (sum % 10)) % 10);
}

type Row = [
  sku: string,
  name: string,
  unit: string,
  cost: number,
  price: number,
  minStock: number,
  tracking: 'none' | 'lot' | 'serial',
  supplier?: string,
];

/** CF is made in the workshop from NL and BB, by way of BTP. HH is bought to be sold on. */
const rows: Row[] = [
  ['CF-PHIN-500', 'Cà phê phin truyền thống 500 g', 'gói', 78_000, 135_000, 300, 'lot'],
  ['CF-PHIN-250', 'Cà phê phin truyền thống 250 g', 'gói', 41_000, 72_000, 300, 'lot'],
  ['CF-ARA-250', 'Arabica Cầu Đất rang vừa 250 g', 'gói', 62_000, 125_000, 200, 'lot'],
  ['CF-ESP-1K', 'Hạt espresso Ban Mai 1 kg', 'túi', 182_000, 320_000, 150, 'lot'],
  ['CF-ROB-1K', 'Robusta rang mộc 1 kg', 'túi', 150_000, 245_000, 150, 'lot'],
  ['HH-TRA-SEN', 'Trà sen Bảo Lộc 200 g', 'hộp', 54_000, 89_000, 120, 'lot', 'NCC-BAOLOC'],
  ['HH-CACAO', 'Bột ca cao nguyên chất 500 g', 'hộp', 96_000, 155_000, 100, 'lot', 'NCC-EAKAO'],
  ['HH-DUONG', 'Đường que 6 g, túi 100 que', 'túi', 21_000, 34_000, 150, 'lot', 'NCC-BAOLOC'],
  ['HH-PHIN', 'Phin nhôm cỡ 6', 'cái', 18_000, 35_000, 150, 'none', 'NCC-KIMKHI'],
  ['HH-LY-GIAY', 'Ly giấy 12 oz, lốc 50 cái', 'lốc', 31_000, 48_000, 150, 'none', 'NCC-BAOBI'],
  ['HH-MAY-XAY', 'Máy xay cà phê BM-600', 'cái', 2_900_000, 4_350_000, 2, 'serial', 'NCC-KIMKHI'],
  ['NL-ROBUSTA', 'Nhân xanh Robusta sàng 18', 'kg', 118_000, 0, 1500, 'lot', 'NCC-EAKAO'],
  ['NL-ARABICA', 'Nhân xanh Arabica Cầu Đất', 'kg', 185_000, 0, 500, 'lot', 'NCC-CAUDAT'],
  ['BTP-ROBUSTA', 'Hạt Robusta đã rang', 'kg', 144_000, 0, 0, 'lot'],
  ['BTP-ARABICA', 'Hạt Arabica đã rang', 'kg', 226_000, 0, 0, 'lot'],
  ['BB-TUI-250', 'Túi van một chiều 250 g', 'cái', 2_600, 0, 2000, 'none', 'NCC-BAOBI'],
  ['BB-TUI-500', 'Túi van một chiều 500 g', 'cái', 3_400, 0, 2000, 'none', 'NCC-BAOBI'],
  ['BB-TUI-1K', 'Túi van một chiều 1 kg', 'cái', 4_800, 0, 1000, 'none', 'NCC-BAOBI'],
  ['BB-NHAN', 'Nhãn dán Ban Mai', 'cái', 450, 0, 5000, 'none', 'NCC-BAOBI'],
  ['NL-BO', 'Bơ lạt tẩm rang', 'kg', 160_000, 0, 20, 'lot'],
];

const packs: Record<string, [name: string, qty: number]> = {
  'CF-PHIN-500': ['thùng', 20],
  'CF-PHIN-250': ['thùng', 40],
  'HH-TRA-SEN': ['thùng', 24],
  'NL-ROBUSTA': ['bao', 60],
  'NL-ARABICA': ['bao', 60],
};

/** What goes into one unit, by SKU. Beans lose a sixth of their weight in the roaster. */
export const recipes = {
  'BTP-ROBUSTA': { 'NL-ROBUSTA': 1.2 },
  'BTP-ARABICA': { 'NL-ARABICA': 1.2 },
  'CF-PHIN-500': { 'BTP-ROBUSTA': 0.5, 'BB-TUI-500': 1, 'BB-NHAN': 1 },
  'CF-PHIN-250': { 'BTP-ROBUSTA': 0.25, 'BB-TUI-250': 1, 'BB-NHAN': 1 },
  'CF-ARA-250': { 'BTP-ARABICA': 0.25, 'BB-TUI-250': 1, 'BB-NHAN': 1 },
  'CF-ESP-1K': { 'BTP-ROBUSTA': 0.6, 'BTP-ARABICA': 0.4, 'BB-TUI-1K': 1, 'BB-NHAN': 1 },
  'CF-ROB-1K': { 'BTP-ROBUSTA': 1, 'BB-TUI-1K': 1, 'BB-NHAN': 1 },
};

export const catalog = rows.map(([sku, name, unit, cost, price, minStock, tracking, supplier], index) => ({
  supplier,
  item: {
    sku,
    name,
    unit,
    cost: String(cost),
    price,
    minStock: String(minStock),
    tracking,
    barcode: ean13(index + 1),
    packs: packs[sku] ? [{ name: packs[sku][0], qty: String(packs[sku][1]), barcode: ean13(index + 101) }] : [],
  } satisfies Input<'items/save'>,
}));

export const suppliers = [
  { code: 'NCC-EAKAO', name: 'HTX Nông nghiệp Ea Kao', address: 'Ea Kao, Đắk Lắk', paymentTermsDays: 15 },
  { code: 'NCC-CAUDAT', name: 'Nông trại Sương Mai Cầu Đất', address: 'Xuân Trường, Lâm Đồng', paymentTermsDays: 15 },
  { code: 'NCC-BAOBI', name: 'Công ty CP Bao bì Tân Phú An', address: 'KCN Tân Bình, TP. Hồ Chí Minh' },
  { code: 'NCC-BAOLOC', name: 'Công ty TNHH Trà Lộc Phát', address: 'Bảo Lộc, Lâm Đồng' },
  { code: 'NCC-KIMKHI', name: 'Cơ khí Gia dụng Thành Đạt', address: 'Dĩ An, TP. Hồ Chí Minh' },
];
