import { opportunityFields as fields, opportunityLabel } from '@erp/domain/sales/fields';
import { stageLabels } from '@erp/domain/sales/opportunities';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Pencil from 'lucide-react-native/icons/pencil';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useRead } from '../../../data/use-read';
import { Loaded } from '../../../kit/loaded';
import { Screen } from '../../../kit/screen';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { Group } from '../../../ui/group';
import { Chips } from '../../../ui/inputs/choices';
import { words } from '../../../ui/language';
import { Fact, Row } from '../../../ui/row';
import { salesRoutes as routes, salesWords } from '../routes';
import { startOrder, useStageChange } from './use-stage-change';

export default function OpportunityScreen({ id }: { id: string }) {
  const go = useGo();
  const { money } = useFormat();
  const { mayEdit, mayMove, move } = useStageChange();
  return (
    <Loaded read={useRead('opportunities/get', { id })} title={opportunityLabel}>
      {(opportunity) => {
        const { customerId, stage } = opportunity;
        return (
          <Screen
            title={opportunity.title}
            subtitle={opportunityLabel}
            tools={[
              mayEdit(opportunity) && { label: words.edit, icon: Pencil, ...go.to(routes.editOpportunity({ id })) },
            ]}
            action={
              stage === 'won'
                ? { label: startOrder, icon: ShoppingCart, ...go.to(routes.newOrder({ customerId })) }
                : {
                    label: salesWords.newAppointment,
                    icon: CalendarClock,
                    ...go.to(routes.newAppointment({ customerId })),
                  }
            }
          >
            <Group>
              <Row
                title={opportunity.customerName}
                detail={opportunity.note}
                {...go.toRecord('customer', customerId)}
              />
              <Fact isStrong label={fields.value.label} value={money(opportunity.value)} />
              <Fact label={salesWords.owner} value={opportunity.ownerName} />
              {!mayMove(opportunity) && <Fact label={fields.stage.label} value={stageLabels[stage]} />}
            </Group>
            {mayMove(opportunity) && (
              <Group padded title={fields.stage.label}>
                <Chips
                  label={fields.stage.label}
                  options={stageLabels}
                  value={stage}
                  onChange={(to) => void (to !== stage && move(opportunity, to))}
                />
              </Group>
            )}
          </Screen>
        );
      }}
    </Loaded>
  );
}
