import { contract } from '@erp/domain/contract';
import { numberText } from '@erp/domain/core/format';
import { msg } from '@erp/domain/core/text';
import { stageLabels, type Opportunity, type Stage } from '@erp/domain/sales/opportunities';
import Kanban from 'lucide-react-native/icons/kanban';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useRead } from '../../../data/use-read';
import { ReportScreen } from '../../../kit/loaded';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { Board } from '../../../ui/board/board';
import { Button } from '../../../ui/button';
import { words } from '../../../ui/language';
import { Inline, Stack } from '../../../ui/layout';
import { Empty } from '../../../ui/states';
import { space } from '../../../ui/theme';
import { Txt } from '../../../ui/txt';
import { useWhose } from '../owner-fields';
import { salesRoutes as routes, salesWords } from '../routes';
import { useStageChange } from './use-stage-change';

export const noOpportunities = {
  icon: Kanban,
  title: msg('Chưa có cơ hội bán hàng', 'No opportunities yet'),
  detail: msg(
    'Thêm một thương vụ, rồi kéo thẻ qua từng giai đoạn.',
    'Add a deal, then drag its card from stage to stage.',
  ),
};
const seeAll = msg('Xem tất cả', 'See all');

function Face({ card }: { card: Opportunity }) {
  const { money } = useFormat();
  return (
    <Stack gap={1}>
      <Txt kind="label" lines={3} style={{ paddingRight: space(4) }}>
        {card.title}
      </Txt>
      <Txt kind="detail" color="quiet" lines={2}>
        {card.customerName}
      </Txt>
      {card.value !== undefined && <Txt kind="strong">{money(card.value)}</Txt>}
      <Txt kind="badge" color="quiet" lines={1}>
        {card.ownerName}
      </Txt>
    </Stack>
  );
}

function Heading({ stage, count, value }: { stage: Stage; count: number; value?: number }) {
  const { money } = useFormat();
  return (
    <>
      <Inline style={{ justifyContent: 'space-between' }}>
        <Txt kind="strong" color={stage === 'won' ? 'good' : 'text'} isHeading>
          {stageLabels[stage]}
        </Txt>
        <Txt kind="label" color="quiet">
          {numberText(count)}
        </Txt>
      </Inline>
      {value !== undefined && (
        <Txt kind="detail" color="quiet">
          {money(value)}
        </Txt>
      )}
    </>
  );
}

export default function PipelineScreen({ whose }: { whose?: string }) {
  const go = useGo();
  const { ownerId, chips } = useWhose(whose);
  const read = useRead('opportunities/board', { ownerId });
  const { mayMove, move } = useStageChange();
  // A dropped card stays where it was put until the board next changes, or the server refuses.
  const [dropped, setDropped] = useState<{ card: Opportunity; board: unknown }>();
  const moved = dropped && dropped.board === read.data ? [dropped.card] : [];

  async function drop(card: Opportunity, stage: Stage) {
    setDropped({ card: { ...card, stage }, board: read.data });
    if (!(await move(card, stage))) setDropped(undefined);
  }

  return (
    <ReportScreen
      read={read}
      exported={{ name: 'opportunities/list', input: { ownerId } }}
      width="full"
      holdsList
      title={contract['opportunities/board'].title}
      tools={[{ label: words.search, icon: Search, ...go.to(routes.opportunities({ ownerId })) }]}
      action={{ label: salesWords.newOpportunity, icon: Plus, ...go.to(routes.newOpportunity()) }}
      controls={<Stack style={{ paddingHorizontal: space(4), paddingBottom: space(3) }}>{chips}</Stack>}
    >
      {({ columns }) =>
        columns.some((column) => column.count) ? (
          <Board
            lanes={columns.map(({ stage, cards, ...sums }) => ({
              key: stage,
              label: stageLabels[stage],
              heading: <Heading stage={stage} {...sums} />,
              footer: sums.count > cards.length && (
                <Button kind="plain" label={seeAll} {...go.to(routes.opportunities({ stage, ownerId }))} />
              ),
              cards: [
                ...moved.filter((card) => card.stage === stage),
                ...cards.filter(({ id }) => id !== moved[0]?.id),
              ],
            }))}
            faceOf={(card) => <Face card={card} />}
            isMovable={mayMove}
            onOpen={({ id }) => go.push(routes.opportunity({ id }))}
            onMove={(card, stage) => void drop(card, stage)}
          />
        ) : (
          <Empty {...noOpportunities} />
        )
      }
    </ReportScreen>
  );
}
