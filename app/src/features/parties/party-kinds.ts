import { msg } from '@erp/domain/core/text';
import { customerFields, type PartyKind } from '@erp/domain/parties/entities';
import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import type { Source } from '../../kit/picker';

export const partyKinds = {
  customer: {
    icon: Store,
    plural: msg('Khách hàng', 'Customers'),
    add: msg('Thêm khách hàng', 'Add customer'),
    save: msg('Lưu khách hàng', 'Save customer'),
    empty: msg('Chưa có khách hàng — hãy thêm khách hàng đầu tiên', 'No customers yet — add your first customer'),
  },
  supplier: {
    icon: Truck,
    plural: msg('Nhà cung cấp', 'Suppliers'),
    add: msg('Thêm nhà cung cấp', 'Add supplier'),
    save: msg('Lưu nhà cung cấp', 'Save supplier'),
    empty: msg('Chưa có nhà cung cấp — hãy thêm nhà cung cấp đầu tiên', 'No suppliers yet — add your first supplier'),
  },
};

export const archivedParty = msg('Ngừng giao dịch', 'Archived');
export const phoneLabel = msg('Điện thoại', 'Phone');
export const days = msg('{count} ngày', '{count} days', '1 day');

export const partySource = <Kind extends PartyKind>(kind: Kind): Source<`${Kind}s/list`> =>
  ({
    list: `${kind}s/list`,
    columns: [
      { as: 'title', label: customerFields.name.label, value: (party) => party.name },
      { as: 'detail', label: customerFields.code.label, value: (party) => party.code },
      { as: 'detail', label: customerFields.address.label, value: (party) => party.address },
    ],
  }) satisfies Source<`${PartyKind}s/list`> as Source<`${Kind}s/list`>;
