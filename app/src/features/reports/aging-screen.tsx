import { contract } from '@erp/domain/contract';
import { debtKinds } from '@erp/domain/finance/debts';
import { Screen } from '../../kit/screen';
import { Columns } from '../../ui/layout';
import { AgingBars } from './aging-bars';
import { AsOfBox, useAsOf } from './as-of';

export default function AgingScreen(params: { asOf?: string }) {
  const asOf = useAsOf(params);
  return (
    <Screen title={contract['finance/aging'].title} width="dashboard">
      <AsOfBox asOf={asOf} />
      <Columns least={340} gap={5}>
        {debtKinds.map((kind) => (
          <AgingBars key={kind} kind={kind} asOf={asOf} />
        ))}
      </Columns>
    </Screen>
  );
}
