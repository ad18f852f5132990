import type { Input } from '@erp/domain/contract';
import { msg } from '@erp/domain/core/text';
import { alertLabels, moduleLabels, roleDraft, roleLabel, roleLabels, type Role } from '@erp/domain/identity/roles';
import { standardName } from '@erp/domain/setup/standard-names';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useRead } from '../../data/use-read';
import { ChoicesField, NumberField, TextField } from '../../kit/fields';
import { FormScreen } from '../../kit/form-screen';
import { Loaded } from '../../kit/loaded';
import { useCommandForm } from '../../kit/use-command-form';
import { useGo } from '../../kit/use-go';
import { Group } from '../../ui/group';
import { useT } from '../../ui/language';
import { Row } from '../../ui/row';
import { ApprovalRights } from './approval-rights';
import { adminWords } from './labels';
import { adminRoutes } from './routes';

const m = {
  name: msg('Tên vai trò', 'Role name'),
  save: msg('Lưu vai trò', 'Save role'),
  rankHint: msg(
    'Yêu cầu được chuyển lên cấp cao hơn. Nhân viên là 10, trưởng bộ phận 50, giám đốc 90.',
    'Requests go up to higher ranks. Staff are 10, heads of department 50, executives 90.',
  ),
  managesHint: msg(
    'Được xác nhận, cho phép ngoại lệ và sửa bản ghi của người khác.',
    'May confirm, override, and edit other people’s records.',
  ),
};

function RoleForm({ role }: { role?: Role }) {
  const t = useT();
  const go = useGo();
  const form = useCommandForm('roles/save', {
    schema: roleDraft,
    initial: role ? { ...role, name: t(standardName(role.name)) } : { rank: 10, modules: [], approvalLimit: 0 },
    // A module that was unticked has left the second set of choices, but may still be in its value.
    prepare: (input): Input<'roles/save'> => ({
      ...input,
      manages: input.manages?.filter((module) => form.getValues('modules')?.includes(module)),
    }),
    onDone: go.back,
  });
  const manageable = Object.fromEntries((form.watch('modules') ?? []).map((module) => [module, moduleLabels[module]]));
  return (
    <FormScreen form={form} title={role ? standardName(role.name) : adminWords.addRole} action={m.save}>
      <Group padded>
        <TextField form={form} name="name" label={m.name} autoFocus={!role} />
        <ChoicesField form={form} name="modules" label={roleLabels.modules} options={moduleLabels} />
        {Object.keys(manageable).length > 0 && (
          <ChoicesField
            form={form}
            name="manages"
            label={roleLabels.manages}
            hint={m.managesHint}
            options={manageable}
          />
        )}
        <ChoicesField form={form} name="alerts" label={roleLabels.alerts} options={alertLabels} />
      </Group>
      <Group padded>
        <NumberField form={form} name="rank" label={roleLabels.rank} hint={m.rankHint} />
        <ApprovalRights form={form} />
      </Group>
      {role && (
        <Group>
          <Row icon={EyeOff} title={roleLabels.fieldRules} {...go.to(adminRoutes.fieldRules({ roleId: role.id }))} />
        </Group>
      )}
    </FormScreen>
  );
}

export default function RoleScreen({ id }: { id?: string }) {
  const read = useRead('roles/get', id ? { id } : undefined);
  if (!id) return <RoleForm />;
  return (
    <Loaded read={read} title={roleLabel} width="form">
      {(role) => <RoleForm role={role} />}
    </Loaded>
  );
}
