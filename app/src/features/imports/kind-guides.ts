import { msg, type Text } from '@erp/domain/core/text';
import type { ImportKind } from '@erp/domain/imports/kinds';
import ListTree from 'lucide-react-native/icons/list-tree';
import Package from 'lucide-react-native/icons/package';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Users from 'lucide-react-native/icons/users';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { Glyph } from '../../ui/icon';
import { partyKinds } from '../parties/party-kinds';

const parties = msg('Tên, mã số thuế, địa chỉ và liên hệ', 'Names, tax codes, addresses and contacts');

export const kindGuides: Record<ImportKind, { icon: Glyph; holds: Text }> = {
  items: { icon: Package, holds: msg('Mã, tên, đơn vị, giá và quy cách', 'SKUs, names, units, prices and packs') },
  customers: { icon: partyKinds.customer.icon, holds: parties },
  suppliers: { icon: partyKinds.supplier.icon, holds: parties },
  staff: { icon: Users, holds: msg('Họ tên, e-mail, vai trò và người quản lý', 'Names, e-mails, roles and managers') },
  boms: { icon: ListTree, holds: msg('Mỗi dòng một thành phần của sản phẩm', 'A row for each component of a product') },
  openingStock: {
    icon: Warehouse,
    holds: msg('Số lượng, giá vốn, lô và hạn dùng', 'Quantities, costs, lots and expiry dates'),
  },
  unpaidInvoices: {
    icon: ReceiptText,
    holds: msg('Nợ phải thu và phải trả khi bắt đầu', 'What you are owed and what you owe, as you start'),
  },
};
