import { manages } from '@erp/domain/core/access';
import { msg } from '@erp/domain/core/text';
import { opportunityFields } from '@erp/domain/sales/fields';
import type { Opportunity, Stage } from '@erp/domain/sales/opportunities';
import { useMember } from '../../../data/use-client';
import { useCommand } from '../../../kit/use-command';
import { useGo } from '../../../kit/use-go';
import { usePrompts } from '../../../ui/prompts';
import { salesRoutes } from '../routes';

export const startOrder = msg('Tạo đơn hàng', 'Start an order');

const m = {
  won: msg('Đã chốt: {title}', 'Won: {title}'),
  offer: msg('Tạo đơn hàng cho {customerName} ngay bây giờ?', 'Start an order for {customerName} now?'),
};

export function useStageChange() {
  const go = useGo();
  const { confirm } = usePrompts();
  const { user, may, mayWrite } = useMember();
  const { run } = useCommand('opportunities/save');
  const mayEdit = ({ ownerId }: Opportunity) => ownerId === user.id || may(manages('sales'));

  async function offerOrder({ title, customerId, customerName }: Opportunity) {
    if (await confirm({ title: m.won({ title }), detail: m.offer({ customerName }), yes: startOrder }))
      go.push(salesRoutes.newOrder({ customerId }));
  }

  return {
    mayEdit,
    mayMove: (opportunity: Opportunity) => mayEdit(opportunity) && mayWrite(opportunityFields.stage),
    /** Resolves to whether the server took it. */
    async move(opportunity: Opportunity, stage: Stage): Promise<boolean> {
      const isSaved = (await run({ id: opportunity.id, stage })) !== undefined;
      if (isSaved && stage === 'won') void offerOrder(opportunity);
      return isSaved;
    },
  };
}
