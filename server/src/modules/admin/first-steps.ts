import type { UseCase } from '../../kernel/handlers';

export const firstSteps: UseCase<'company/firstSteps'> = async ({ db, company }) => {
  const [people, items, stock, customers] = await Promise.all([
    db.selectFrom('users').select('id').limit(1).offset(1).execute(),
    db.selectFrom('items').select('id').limit(1).execute(),
    db.selectFrom('stockLots').select('id').limit(1).execute(),
    db.selectFrom('parties').select('id').where('kind', '=', 'customer').limit(1).execute(),
  ]);
  return {
    details: Boolean(company.taxCode ?? company.address),
    people: people.length > 0,
    items: items.length > 0,
    stock: stock.length > 0,
    customers: customers.length > 0,
  };
};
