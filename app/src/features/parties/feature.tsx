import { contract } from '@erp/domain/contract';
import type { PartyKind } from '@erp/domain/parties/entities';
import type { ComponentType } from 'react';
import { screen, type Feature } from '../../kit/routes';
import { partyKinds } from './party-kinds';
import { partyRoutes } from './routes';

function screensOf(kind: PartyKind) {
  const routes = partyRoutes[kind];
  const reads = contract[`${kind}s/list`].access;
  const saves = contract[`${kind}s/save`].access;
  const ofKind = <Props,>({ default: Shared }: { default: ComponentType<Props & { kind: PartyKind }> }) => ({
    default: (props: Omit<Props, 'kind'>) => <Shared {...(props as Props)} kind={kind} />,
  });
  return [
    screen(routes.list, reads, async () => ofKind(await import('./parties-screen'))),
    screen(routes.create, saves, async () => ofKind(await import('./party-form-screen'))),
    screen(routes.detail, reads, async () => ofKind(await import('./party-screen'))),
    screen(routes.edit, saves, async () => ofKind(await import('./party-form-screen'))),
  ];
}

const menuEntry = (kind: PartyKind) => ({
  label: partyKinds[kind].plural,
  icon: partyKinds[kind].icon,
  to: partyRoutes[kind].list(),
});

export const partiesFeature: Feature = {
  screens: [...screensOf('customer'), ...screensOf('supplier')],
  menu: [
    { group: 'sales', ...menuEntry('customer') },
    { group: 'inventory', ...menuEntry('supplier') },
  ],
  records: { customer: partyRoutes.customer.detail, supplier: partyRoutes.supplier.detail },
};
