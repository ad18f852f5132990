import { route } from '../../kit/routes';

const routesOf = (name: string, path: string) => ({
  list: route(`${name}s`, path),
  create: route(`New${name}`, `${path}/new`),
  detail: route<{ id: string }>(name, `${path}/:id`),
  edit: route<{ id: string }>(`Edit${name}`, `${path}/:id/edit`),
});

export const partyRoutes = { customer: routesOf('Customer', 'customers'), supplier: routesOf('Supplier', 'suppliers') };
