import { msg } from '@erp/domain/core/text';
import { customerFields, partyFields, type PartyKind } from '@erp/domain/parties/entities';
import { activeColumn, type Column, type Columns } from '../sheet/columns';

export const partyHeadings = {
  customer: {
    code: 'ma khach hang, ma kh, ma khach, customer code, customer id',
    name: 'ten khach hang, ten kh, customer name, khach hang, customer',
  },
  supplier: {
    code: 'ma nha cung cap, ma ncc, supplier code, vendor code',
    name: 'ten nha cung cap, ten ncc, supplier name, vendor name, nha cung cap, supplier, vendor',
  },
};

export const taxCodeHeadings = 'mst, ma so thue cccd chu ho, tax id, tax number, taxcode';

function sharedColumns(kind: PartyKind) {
  const { code, name, taxCode, address, contacts, paymentTermsDays } = partyFields[kind];
  const own = partyHeadings[kind];
  return {
    code: {
      field: code,
      label: code.label,
      type: 'code',
      headings: `${own.code}, ma doi tuong, ma doi tac, reference, ref`,
      example: kind === 'customer' ? 'KH-001' : 'NCC-001',
    },
    name: {
      field: name,
      label: name.label,
      type: 'text',
      headings: `${own.name}, ten doi tuong, ten doi tac, ten cong ty, ten don vi, display name, company name, ho ten, ho va ten`,
      example: 'Công ty TNHH Hoa Sen',
    },
    taxCode: {
      field: taxCode,
      label: taxCode.label,
      type: 'code',
      headings: `${taxCodeHeadings}, vat`,
      example: '0100109106',
    },
    address: {
      field: address,
      label: address.label,
      type: 'text',
      headings: 'complete address, street',
      example: '12 Lê Lợi, Huế',
    },
    contactName: {
      field: contacts,
      label: msg('Người liên hệ', 'Contact'),
      type: 'text',
      headings: 'ten nguoi lien he, ho va ten nguoi lien he, contact name, contact person',
      example: 'Nguyễn Thị Lan',
    },
    phone: {
      field: contacts,
      label: msg('Điện thoại', 'Phone'),
      type: 'code',
      headings: 'so dien thoai, sdt, dt, dien thoai di dong, dt di dong, di dong, phone number, mobile, tel',
      example: '0901234567',
    },
    contactRole: {
      field: contacts,
      label: msg('Chức vụ', 'Job title'),
      type: 'text',
      headings: 'chuc danh, job position',
      example: msg('Kế toán', 'Accountant'),
    },
    paymentTermsDays: {
      field: paymentTermsDays,
      label: msg('Hạn thanh toán (ngày)', 'Payment terms (days)'),
      type: 'count',
      headings: 'han thanh toan, so ngay duoc no, so ngay no, payment terms',
      choices: { 0: { label: msg('Trả ngay', 'Immediate payment'), words: 'thanh toan ngay' } },
      example: '30',
    },
    active: activeColumn,
  } satisfies Record<string, Column>;
}

export type PartyKey = keyof ReturnType<typeof sharedColumns> | 'creditLimit';

const creditLimit: Column = {
  field: customerFields.creditLimit,
  label: customerFields.creditLimit.label,
  type: 'money',
  headings: 'so no toi da, han muc cong no, han muc tin dung, han muc',
  example: '50000000',
};

/** A supplier has no credit limit, so none is ever read for one. */
export const partySheet = (kind: PartyKind) =>
  ({ ...sharedColumns(kind), ...(kind === 'customer' && { creditLimit }) }) as Columns<PartyKey>;
