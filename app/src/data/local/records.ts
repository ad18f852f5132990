import { barcodeKey } from '@erp/domain/inventory/items';
import type { CollectionName, Collections } from '@erp/domain/offline/contract';
import { standardName } from '@erp/domain/setup/standard-names';
import { Collection } from './collection';

export type Local<Name extends CollectionName> = Collections[Name][number];
export type Records = { [Name in CollectionName]: Collection<Local<Name>> };

const nameAndCode = ({ name, code }: { name: string; code: string }) => `${name}\n${code}`;

const codesOfItem = (item: Local<'items'>) => [
  `sku ${item.sku}`,
  ...[item, ...item.packs].flatMap(({ barcode }) => (barcode ? `barcode ${barcodeKey(barcode)}` : [])),
  ...item.lots.flatMap(({ lotNo, serialNo }) => [lotNo, serialNo].flatMap((number) => (number ? `lot ${number}` : []))),
];

export const emptyRecords = (): Records => ({
  items: new Collection(({ name, sku }) => `${name}\n${sku}`, codesOfItem),
  locations: new Collection(({ warehouseName, code }) => `${warehouseName}\n${code}`),
  customers: new Collection<Local<'customers'>>(nameAndCode),
  suppliers: new Collection<Local<'suppliers'>>(nameAndCode),
  discountPolicies: new Collection(({ name }) => name),
  expenseCategories: new Collection(({ name }) => `${name}\n${standardName(name).vi}`),
});
