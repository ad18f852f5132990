import { contract } from '@erp/domain/contract';
import { keysOf } from '@erp/domain/core/collections';
import { currencyDigits } from '@erp/domain/core/format';
import { msg } from '@erp/domain/core/text';
import type { Me } from '../../data/session';
import { useClient } from '../../data/use-client';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Group } from '../../ui/group';
import { Chips } from '../../ui/inputs/choices';
import { Field, TextBox } from '../../ui/inputs/field';
import { useT } from '../../ui/language';
import { SignOutButton } from '../identity/sign-out-button';
import { useWelcomeForm } from '../identity/use-welcome-form';
import { WelcomePage } from '../identity/welcome-page';

const m = {
  ask: msg('Hãy đề nghị quản trị viên cấp quyền truy cập', 'Ask your administrator for access'),
  notMember: msg(
    '{email} chưa thuộc công ty nào. Khi bạn được thêm vào, màn hình này sẽ tự mở.',
    '{email} does not belong to a company yet. This screen opens by itself once you are added.',
  ),
  title: msg('Thiết lập công ty', 'Company setup'),
  detail: msg(
    'Bạn sẽ là quản trị viên. Vai trò và hệ thống tài khoản được tạo sẵn.',
    'You will be its administrator. Roles and accounts are made for you.',
  ),
  fullName: msg('Họ tên của bạn', 'Your name'),
  name: msg('Tên công ty', 'Company name'),
  warehouse: msg('Kho đầu tiên', 'First warehouse'),
  mainWarehouse: msg('Kho chính', 'Main warehouse'),
  currency: msg('Tiền tệ', 'Currency'),
  currencyHint: msg('Sau này không đổi được.', 'This cannot be changed later.'),
  create: msg('Tạo công ty', 'Create company'),
};

const currencies = Object.fromEntries(keysOf(currencyDigits).map((code) => [code, code]));

function CompanyForm() {
  const client = useClient();
  const initial = { currency: 'VND', warehouseName: useT()(m.mainWarehouse) } as const;
  const form = useWelcomeForm(contract['company/create'].input, initial, async (input) => {
    await client.write('company/create', input);
    await client.refreshMe();
  });
  return (
    <Group padded>
      <TextBox label={m.name} autoFocus {...form.field('name')} />
      <TextBox label={m.fullName} autoComplete="name" autoCapitalize="words" {...form.field('fullName')} />
      <TextBox label={m.warehouse} {...form.field('warehouseName')} />
      <Field label={m.currency} hint={m.currencyHint}>
        <Chips label={m.currency} options={currencies} {...form.field('currency')} />
      </Field>
      {form.failure && <Banner tone="bad" label={form.failure.message} />}
      <Button kind="main" label={m.create} isBusy={form.isBusy} onPress={form.submit} />
    </Group>
  );
}

export function NoCompanyScreen({ me: { canCreateCompany, email } }: { me: Me }) {
  return (
    <WelcomePage
      title={canCreateCompany ? m.title : m.ask}
      detail={canCreateCompany ? m.detail : m.notMember({ email })}
    >
      {canCreateCompany && <CompanyForm />}
      <SignOutButton kind="plain" />
    </WelcomePage>
  );
}
