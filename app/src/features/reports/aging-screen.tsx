import { contract } from '@erp/domain/contract';
import { debtKinds, debtLabels, type DebtKind } from '@erp/domain/finance/debts';
import { Screen } from '../../kit/screen';
import { useExportTool } from '../../kit/sheet-tools';
import { Button } from '../../ui/button';
import { joined } from '../../ui/language';
import { Columns, Stack } from '../../ui/layout';
import { AgingBars } from './aging-bars';
import { AsOfBox, useAsOf } from './as-of';

function useAgingExport(kind: DebtKind, asOf: string) {
  const tool = useExportTool(
    { name: 'finance/aging', input: { kind, asOf } },
    joined(contract['finance/aging'].title, debtLabels[kind]),
  );
  return tool && { ...tool, label: joined(tool.label, debtLabels[kind]) };
}

function Side({ kind, asOf }: { kind: DebtKind; asOf: string }) {
  const exportTool = useAgingExport(kind, asOf);
  return (
    <Stack gap={2}>
      <AgingBars kind={kind} asOf={asOf} />
      {exportTool && <Button kind="plain" {...exportTool} />}
    </Stack>
  );
}

export default function AgingScreen(params: { asOf?: string }) {
  const asOf = useAsOf(params);
  return (
    <Screen title={contract['finance/aging'].title} width="dashboard">
      <AsOfBox asOf={asOf} />
      <Columns least={340} gap={5}>
        {debtKinds.map((kind) => (
          <Side key={kind} kind={kind} asOf={asOf} />
        ))}
      </Columns>
    </Screen>
  );
}
