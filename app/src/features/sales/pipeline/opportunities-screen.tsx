import { contract } from '@erp/domain/contract';
import { partyLabels } from '@erp/domain/parties/entities';
import { opportunityFields as fields } from '@erp/domain/sales/fields';
import { stageLabels } from '@erp/domain/sales/opportunities';
import { useMember } from '../../../data/use-client';
import { ListScreen, noMatches } from '../../../kit/list-screen';
import type { PropsOf } from '../../../kit/routes';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { Chips } from '../../../ui/inputs/choices';
import { words } from '../../../ui/language';
import { salesRoutes as routes, salesWords } from '../routes';

const views = { all: words.all, ...stageLabels };

export default function OpportunitiesScreen({ stage, ownerId }: PropsOf<typeof routes.opportunities>) {
  const go = useGo();
  const { money } = useFormat();
  return (
    <ListScreen
      name="opportunities/list"
      input={{ stage, ownerId }}
      title={contract['opportunities/list'].title}
      filters={
        <Chips
          label={fields.stage.label}
          options={views}
          value={stage ?? 'all'}
          onChange={(view) => go.setParams({ stage: view === 'all' ? undefined : view })}
        />
      }
      empty={noMatches}
      open={({ id }) => routes.opportunity({ id })}
      columns={[
        { as: 'title', label: fields.title.label, value: (row) => row.title },
        { as: 'detail', label: partyLabels.customer, width: 1.6, value: (row) => row.customerName },
        { as: 'detail', label: fields.stage.label, value: (row) => stageLabels[row.stage] },
        { as: 'text', label: salesWords.owner, value: (row) => row.ownerName },
        useMember().sees(fields.value) && {
          as: 'figure',
          label: fields.value.label,
          width: 1.3,
          value: (row) => money(row.value),
        },
      ]}
    />
  );
}
