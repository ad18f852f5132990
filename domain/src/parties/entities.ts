import * as z from 'zod';
import { defineFields, reveals, writes } from '../core/fields';
import { code, id, money, name, note, text } from '../core/schemas';
import { msg } from '../core/text';

export type PartyKind = 'customer' | 'supplier';

export const partyLabels = { customer: msg('Khách hàng', 'Customer'), supplier: msg('Nhà cung cấp', 'Supplier') };

export const partyLabel = msg('Khách hàng hoặc nhà cung cấp', 'Customer or supplier');

const labels = {
  code: msg('Mã', 'Code'),
  name: msg('Tên', 'Name'),
  taxCode: msg('Mã số thuế', 'Tax code'),
  address: msg('Địa chỉ', 'Address'),
  contacts: msg('Người liên hệ', 'Contacts'),
  paymentTermsDays: msg('Hạn thanh toán', 'Payment terms'),
};

export const customerFields = defineFields('Customer', partyLabels.customer, {
  ...labels,
  creditLimit: msg('Hạn mức nợ', 'Credit limit'),
});
export const supplierFields = defineFields('Supplier', partyLabels.supplier, labels);
export const partyFields = { customer: customerFields, supplier: supplierFields };

const contact = z.object({ name, phone: text(100).optional(), role: text(300).optional() });
export type Contact = z.infer<typeof contact>;

const contacts = z.array(contact).max(50);
const paymentTermsDays = z.int().min(0).max(3650);

const partyOf = (fields: typeof supplierFields) =>
  z.object({
    id,
    code,
    name,
    taxCode: reveals(z.string().nullable(), fields.taxCode),
    address: reveals(z.string().nullable(), fields.address),
    contacts: reveals(contacts, fields.contacts),
    /** Cannot be hidden, since every due date gives it away. Absent only on a customer not yet sent. */
    paymentTermsDays: paymentTermsDays.optional(),
    archived: z.boolean(),
  });

const draftOf = (fields: typeof supplierFields) =>
  z.object({
    /** Numbered by the server when left out. */
    code: writes(code, fields.code).optional(),
    name: writes(name, fields.name),
    taxCode: writes(text(100), fields.taxCode).nullish(),
    address: writes(note, fields.address).nullish(),
    contacts: writes(contacts, fields.contacts).optional(),
    paymentTermsDays: writes(paymentTermsDays, fields.paymentTermsDays).optional(),
    archived: z.boolean().optional(),
  });

export const supplier = partyOf(supplierFields);
export const supplierDraft = draftOf(supplierFields);

/** A credit limit of null is no limit. */
export const customer = partyOf(customerFields).extend({
  creditLimit: reveals(money.nullable(), customerFields.creditLimit),
});
export const customerDraft = draftOf(customerFields).extend({
  creditLimit: writes(money, customerFields.creditLimit).nullish(),
});
export type Customer = z.infer<typeof customer>;
