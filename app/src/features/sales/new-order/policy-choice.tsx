import { dateText } from '@erp/domain/core/format';
import { msg } from '@erp/domain/core/text';
import { policyLabel } from '@erp/domain/sales/fields';
import type { DiscountPolicy } from '@erp/domain/sales/policies';
import { policyObstacle } from '@erp/domain/sales/pricing';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { match } from 'ts-pattern';
import { useFormat } from '../../../kit/use-format';
import { Group } from '../../../ui/group';
import { Icon } from '../../../ui/icon';
import { joined } from '../../../ui/language';
import { Row } from '../../../ui/row';
import type { Quote } from './use-quote';

const m = {
  none: msg('Không chiết khấu', 'No discount'),
  best: msg('Tốt nhất', 'Best'),
  applied: msg('đang áp dụng', 'applied'),
  notStarted: msg('chưa áp dụng: bắt đầu từ {date}', 'does not apply until {date}'),
  ended: msg('đã kết thúc ngày {date}', 'ended on {date}'),
  belowMinimum: msg('cần mua thêm {missing} để đủ {minimum}', 'needs {missing} more to reach {minimum}'),
  from: msg('cho đơn từ {minimum}', 'for orders from {minimum}'),
};

export function PolicyChoice({ quote, onChoose }: { quote: Quote; onChoose: (policyId: string | null) => void }) {
  const { money, percent, today } = useFormat();
  const { policies, policyId, bestId } = quote;
  const { subtotal } = quote.totals;
  if (!policies.length) return null;

  const standingOf = (policy: DiscountPolicy) => {
    const minimum = money(policy.minOrderAmount);
    return match(policyObstacle(policy, subtotal ?? 0, today))
      .with('notStarted', () => m.notStarted({ date: dateText(policy.validFrom) }))
      .with('ended', () => m.ended({ date: dateText(policy.validTo) }))
      .with('belowMinimum', () =>
        subtotal === undefined
          ? m.from({ minimum })
          : m.belowMinimum({ minimum, missing: money(policy.minOrderAmount - subtotal) }),
      )
      .with(undefined, () => policy.id === policyId && m.applied)
      .exhaustive();
  };
  const choice = (id: string | null) => ({
    onPress: () => onChoose(id),
    end: (
      <Icon glyph={id === policyId ? CircleCheck : Circle} color={id === policyId ? 'accent' : 'outline'} size={24} />
    ),
  });

  return (
    <Group title={policyLabel}>
      {policies.map((policy) => (
        <Row
          key={policy.id}
          title={policy.name}
          detail={joined(percent(policy.percent), standingOf(policy))}
          status={policy.id === bestId && { tone: 'good', label: m.best }}
          {...choice(policy.id)}
        />
      ))}
      <Row title={m.none} {...choice(null)} />
    </Group>
  );
}
