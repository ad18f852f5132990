import { routePreviewInput } from '@erp/domain/admin/contract';
import { msg } from '@erp/domain/core/text';
import { approvalTypeLabels, roleLabel, roleLabels, type ApprovalType, type Role } from '@erp/domain/identity/roles';
import { standardName } from '@erp/domain/setup/standard-names';
import { useState } from 'react';
import { useMember } from '../../data/use-client';
import { useRead } from '../../data/use-read';
import { FormSheet } from '../../kit/form-screen';
import { ReportScreen } from '../../kit/loaded';
import { PickBox } from '../../kit/pick-field';
import { Table } from '../../kit/table';
import { useCommandForm } from '../../kit/use-command-form';
import { useFormat } from '../../kit/use-format';
import { Banner } from '../../ui/banner';
import { Group } from '../../ui/group';
import { Chips } from '../../ui/inputs/choices';
import { Field } from '../../ui/inputs/field';
import { MoneyBox } from '../../ui/inputs/number-box';
import { words } from '../../ui/language';
import { Columns } from '../../ui/layout';
import { ApprovalRights } from './approval-rights';
import { adminWords, labelsOf, userSource } from './labels';

const m = {
  rule: msg(
    'Yêu cầu được gửi đến cấp thấp nhất, trên cấp người gửi, có đủ hạn mức.',
    'A request goes to the lowest rank above its sender whose limit covers it.',
  ),
  tryOne: msg('Ai sẽ nhận yêu cầu này?', 'Who would get this request?'),
  requester: msg('Người gửi', 'Sent by'),
  type: msg('Loại yêu cầu', 'Type of request'),
  amount: msg('Số tiền', 'Amount'),
  goesTo: msg('Được gửi đến {names}.', 'It goes to {names}.'),
  passed: msg('Vượt hạn mức của {names}.', 'It is over the limit of {names}.'),
  nobody: msg(
    'Không ai duyệt được. Hãy nâng hạn mức của một vai trò.',
    'Nobody could decide it. Raise the limit of a role.',
  ),
};

const namesOf = (people: { fullName: string }[]) => ({ names: people.map((person) => person.fullName).join(', ') });

function RoutePreview() {
  const { user, company } = useMember();
  const [requesterId, setRequester] = useState<string | null>(user.id);
  const [type, setType] = useState<ApprovalType>('spend');
  const [amount, setAmount] = useState<number | null>(null);
  const hasAmount = type !== 'leave' && type !== 'overtime';
  const route = useRead(
    'approvals/previewRoute',
    routePreviewInput.safeParse({ requesterId, type, amount: hasAmount ? amount : null }).data,
  ).data;
  return (
    <Group title={m.tryOne} padded>
      <Field label={m.type}>
        <Chips label={m.type} options={approvalTypeLabels} value={type} onChange={setType} />
      </Field>
      <Columns least={220}>
        <PickBox label={m.requester} source={userSource} value={requesterId} onChange={setRequester} />
        {hasAmount && <MoneyBox label={m.amount} currency={company.currency} value={amount} onChange={setAmount} />}
      </Columns>
      {!!route?.passed.length && <Banner tone="quiet" label={m.passed(namesOf(route.passed))} />}
      {route &&
        (route.holders.length ? (
          <Banner tone="good" label={m.goesTo(namesOf(route.holders))} />
        ) : (
          <Banner tone="warning" label={m.nobody} />
        ))}
    </Group>
  );
}

function LimitSheet({ role: { id, name, approves, approvalLimit }, onClose }: { role: Role; onClose: () => void }) {
  const form = useCommandForm('roles/save', { initial: { id, approves, approvalLimit }, onDone: onClose });
  return (
    <FormSheet form={form} title={standardName(name)} action={words.save} onClose={onClose}>
      <ApprovalRights form={form} />
    </FormSheet>
  );
}

export default function ThresholdsScreen() {
  const { money } = useFormat();
  const [edited, setEdited] = useState<Role>();
  return (
    <ReportScreen read={useRead('roles/list', { limit: 200 })} title={adminWords.thresholds}>
      {({ rows }) => (
        <>
          <Table
            items={rows}
            footnote={m.rule}
            pressOf={(role) => ({ onPress: () => setEdited(role) })}
            columns={[
              { as: 'title', label: roleLabel, value: (role) => standardName(role.name) },
              {
                as: 'detail',
                label: roleLabels.approves,
                width: 3,
                value: (role) => labelsOf(role.approves, approvalTypeLabels),
              },
              { as: 'number', label: roleLabels.rank, width: 0.7, value: (role) => String(role.rank) },
              {
                as: 'figure',
                label: roleLabels.approvalLimit,
                width: 1.5,
                value: (role) => (role.approves.length ? (money(role.approvalLimit) ?? adminWords.noLimit) : undefined),
              },
            ]}
          />
          <RoutePreview />
          {edited && <LimitSheet role={edited} onClose={() => setEdited(undefined)} />}
        </>
      )}
    </ReportScreen>
  );
}
