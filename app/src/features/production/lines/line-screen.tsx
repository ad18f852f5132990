import { keysOf } from '@erp/domain/core/collections';
import { msg } from '@erp/domain/core/text';
import { lineFields, lineLabel, type LineStatus } from '@erp/domain/production/lines';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useMember } from '../../../data/use-client';
import { useRead } from '../../../data/use-read';
import { Loaded } from '../../../kit/loaded';
import { PendingWrites, usePendingWrites } from '../../../kit/pending-writes';
import { Screen } from '../../../kit/screen';
import { Table } from '../../../kit/table';
import { useGo } from '../../../kit/use-go';
import { Button } from '../../../ui/button';
import { Group } from '../../../ui/group';
import { words } from '../../../ui/language';
import { Row } from '../../../ui/row';
import { stockWords } from '../../inventory/labels';
import { lineLooks, productionWords } from '../labels';
import { OpenOrders } from '../orders/open-orders';
import { productionRoutes as routes } from '../routes';
import { titleOf } from '../title-of';
import { LineCard } from './line-card';
import { LineSheet, StatusSheet } from './line-sheets';
import { useSpellColumns } from './spell-columns';
import { useRunningClock } from './use-running-clock';

const changeTo = msg('Đổi trạng thái sang', 'Change status to');

/** With `retry` it opens on a refused change of status, which then fills the sheet. */
export default function LineScreen({ id, retry }: { id: string; retry?: string }) {
  const go = useGo();
  const now = useRunningClock();
  const columns = useSpellColumns();
  const { mayCall, mayWrite } = useMember();
  const spells = useRead('productionLines/history', { lineId: id, limit: 8 }).data?.rows ?? [];
  const hasUnsent = usePendingWrites(['productionLines/setStatus'], id).length > 0;
  const [sheet, setSheet] = useState<LineStatus | 'edit' | undefined>(retry ? 'idle' : undefined);
  const close = () => setSheet(undefined);
  return (
    <Loaded read={useRead('productionLines/get', { id })} title={lineLabel}>
      {(line) => (
        <Screen
          title={line.name}
          subtitle={line.workshop}
          tools={[
            mayCall('productionLines/save') && { label: words.edit, icon: Pencil, onPress: () => setSheet('edit') },
          ]}
        >
          <LineCard line={line} now={now} />
          <PendingWrites names={['productionLines/setStatus']} about={id} />
          {!line.archived && mayWrite(lineFields.status) && (
            <Group title={changeTo}>
              {keysOf(lineLooks)
                .filter((status) => hasUnsent || status !== line.status)
                .map((status) => {
                  const { label, icon, tone } = lineLooks[status];
                  return (
                    <Row key={status} title={label} icon={icon} iconTone={tone} onPress={() => setSheet(status)} />
                  );
                })}
            </Group>
          )}
          <OpenOrders lineId={id} />
          {!line.archived && (
            <Button label={productionWords.newOrder} icon={Plus} {...go.to(routes.newOrder({ lineId: id }))} />
          )}
          {spells.length > 0 && (
            <Table
              title={titleOf('productionLines/history')}
              action={{ label: stockWords.seeAll, ...go.to(routes.lineHistory({ id })) }}
              items={spells}
              columns={columns}
            />
          )}
          {sheet &&
            (sheet === 'edit' ? (
              <LineSheet line={line} onClose={close} />
            ) : (
              <StatusSheet line={line} status={sheet} onClose={close} />
            ))}
        </Screen>
      )}
    </Loaded>
  );
}
