import { msg } from '@erp/domain/core/text';
import type { ProductionLine } from '@erp/domain/production/lines';
import Factory from 'lucide-react-native/icons/factory';
import Plus from 'lucide-react-native/icons/plus';
import Tv from 'lucide-react-native/icons/tv';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Modal, ScrollView } from 'react-native';
import { useMember } from '../../../data/use-client';
import { useList, type Read } from '../../../data/use-read';
import { ReportScreen } from '../../../kit/loaded';
import { PendingWrites } from '../../../kit/pending-writes';
import type { PropsOf } from '../../../kit/routes';
import { SyncStatus } from '../../../kit/sync-status';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { Button, IconButton } from '../../../ui/button';
import { Group } from '../../../ui/group';
import { useT, words } from '../../../ui/language';
import { Inline } from '../../../ui/layout';
import { Row } from '../../../ui/row';
import { Empty } from '../../../ui/states';
import { space, useColors, useLayout } from '../../../ui/theme';
import { Txt } from '../../../ui/txt';
import { stockWords } from '../../inventory/labels';
import { productionWords } from '../labels';
import { productionRoutes as routes } from '../routes';
import { titleOf } from '../title-of';
import { LineSheet } from './line-sheets';
import { useRunningClock } from './use-running-clock';
import { Workshops } from './workshops';

const title = titleOf('productionLines/list');
const m = {
  wall: msg('Màn hình lớn', 'Wall screen'),
  empty: msg('Chưa có dây chuyền — hãy thêm dây chuyền đầu tiên', 'No lines yet — add your first line'),
};

function Wall({ read, onClose }: { read: Read<ProductionLine[]>; onClose: () => void }) {
  const time = useFormat().time(useRunningClock());
  return (
    <Modal onRequestClose={onClose} aria-label={useT()(title)} supportedOrientations={['portrait', 'landscape']}>
      <ScrollView
        style={{ backgroundColor: useColors().ground }}
        contentContainerStyle={{ padding: space(6), gap: space(2) }}
      >
        <Inline gap={4}>
          <Txt kind="lead" isHeading style={{ flex: 1 }}>
            {title}
          </Txt>
          <Txt kind="lead" align="right">
            {time}
          </Txt>
          <IconButton label={words.close} icon={X} onPress={onClose} />
        </Inline>
        <SyncStatus read={read} showsOutbox={false} />
        <Workshops lines={read.data ?? []} seenFrom="far" />
      </ScrollView>
    </Modal>
  );
}

export default function BoardScreen({ view }: PropsOf<typeof routes.board>) {
  const go = useGo();
  const { hasSidebar } = useLayout();
  const mayEdit = useMember().mayCall('productionLines/save');
  const read = useList('productionLines/list', { limit: 200 });
  const archived = useList('productionLines/list', mayEdit ? { archived: true, limit: 200 } : undefined).data ?? [];
  const [isAdding, setAdding] = useState(false);
  const add = mayEdit && { label: productionWords.addLine, icon: Plus, onPress: () => setAdding(true) };
  const pressOf = ({ id }: ProductionLine) => go.to(routes.line({ id }));
  return (
    <>
      <ReportScreen
        read={read}
        title={title}
        width="full"
        tools={[hasSidebar && { label: m.wall, icon: Tv, onPress: () => go.setParams({ view: 'wall' }) }, add]}
      >
        {(lines) => (
          <>
            <PendingWrites names={['productionLines/setStatus']} />
            {lines.length ? (
              <Workshops lines={lines} seenFrom="near" pressOf={pressOf} />
            ) : (
              <Empty icon={Factory} title={m.empty} action={add} />
            )}
            {read.hasMore && <Button label={stockWords.showMore} onPress={read.loadMore} />}
            {archived.length > 0 && (
              <Group title={stockWords.archived}>
                {archived.map((line) => (
                  <Row key={line.id} title={line.name} detail={line.workshop} {...pressOf(line)} />
                ))}
              </Group>
            )}
          </>
        )}
      </ReportScreen>
      {isAdding && <LineSheet onClose={() => setAdding(false)} />}
      {view === 'wall' && <Wall read={read} onClose={() => go.setParams({ view: undefined })} />}
    </>
  );
}
