import * as z from 'zod';
import { either, manages, worksIn } from '../core/access';
import { command, query } from '../core/operation';
import { byId, listInput, pageOf, saveOf, sortedBy } from '../core/schemas';
import { msg } from '../core/text';
import { customer, customerDraft, partyLabels, supplier, supplierDraft } from './entities';

const partyList = listInput.extend({ archived: z.boolean().optional(), ...sortedBy('name', 'code') });
const readsCustomers = worksIn('sales', 'finance');
const dealsWithSuppliers = worksIn('inventory', 'finance');

export const partiesContract = {
  'customers/list': query({
    title: msg('Khách hàng', 'Customers'),
    access: readsCustomers,
    input: partyList,
    output: pageOf(customer),
    sameForEveryone: true,
  }),
  'customers/get': query({
    title: partyLabels.customer,
    access: readsCustomers,
    input: byId,
    output: customer,
    sameForEveryone: true,
  }),
  'customers/save': command({
    title: msg('Lưu khách hàng', 'Save a customer'),
    access: either(worksIn('sales'), manages('finance')),
    input: saveOf(customerDraft),
    output: customer,
    queued: true,
  }),
  'suppliers/list': query({
    title: msg('Nhà cung cấp', 'Suppliers'),
    access: dealsWithSuppliers,
    input: partyList,
    output: pageOf(supplier),
    sameForEveryone: true,
  }),
  'suppliers/get': query({
    title: partyLabels.supplier,
    access: dealsWithSuppliers,
    input: byId,
    output: supplier,
    sameForEveryone: true,
  }),
  'suppliers/save': command({
    title: msg('Lưu nhà cung cấp', 'Save a supplier'),
    access: dealsWithSuppliers,
    input: saveOf(supplierDraft),
    output: supplier,
  }),
};
