import { groupBy } from '@erp/domain/core/collections';
import { accessTo, fieldAccesses, type FieldAccess } from '@erp/domain/core/fields';
import { msg } from '@erp/domain/core/text';
import { fieldCatalog } from '@erp/domain/field-catalog';
import { fieldAccessLabels, roleLabel, roleLabels, type Role } from '@erp/domain/identity/roles';
import { standardName } from '@erp/domain/setup/standard-names';
import Circle from 'lucide-react-native/icons/circle';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { useRead } from '../../data/use-read';
import { FormScreen } from '../../kit/form-screen';
import { ListScreen } from '../../kit/list-screen';
import { Loaded } from '../../kit/loaded';
import { useCommandForm } from '../../kit/use-command-form';
import { useGo } from '../../kit/use-go';
import { Divider, Group } from '../../ui/group';
import { Icon, IconTile } from '../../ui/icon';
import { joined, useT, words } from '../../ui/language';
import { Stack } from '../../ui/layout';
import { size, space, themed } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { Txt } from '../../ui/txt';
import { adminWords } from './labels';
import { adminRoutes } from './routes';

const m = {
  alsoHides: msg('Ẩn mục này sẽ ẩn cả: {what}', 'Hiding it also hides: {what}'),
  restricted: msg('Các trường bị hạn chế', 'Restricted fields'),
};

/** These come first, the last on top. */
const MOST_ASKED = ['Supplier', 'Customer', 'Item'];

const marks = {
  hidden: { glyph: EyeOff, tone: 'bad' },
  read: { glyph: Eye, tone: 'warning' },
  write: { glyph: Pencil, tone: 'good' },
} as const;

const useStyles = themed(() => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space(4),
    paddingRight: space(1),
    minHeight: space(10),
  },
  cell: { width: space(14), alignItems: 'center', justifyContent: 'center' },
}));

function GridRow({
  field,
  access,
  onChange,
}: {
  field: ReturnType<typeof fieldCatalog>[number];
  access: FieldAccess;
  onChange: (access: FieldAccess) => void;
}) {
  const t = useT();
  const styles = useStyles();
  const name = `${t(field.entityLabel)}, ${t(field.label)}`;
  return (
    <View role="radiogroup" aria-label={name} style={styles.row}>
      <Divider />
      <Stack grow style={{ paddingVertical: space(2) }}>
        <Txt>{field.label}</Txt>
        {field.alsoHides && (
          <Txt kind="detail" color="quiet">
            {m.alsoHides({ what: field.alsoHides })}
          </Txt>
        )}
      </Stack>
      {fieldAccesses.map((option) =>
        field.accesses.includes(option) ? (
          <Touchable
            key={option}
            fades
            role="radio"
            aria-label={`${name}: ${t(fieldAccessLabels[option])}`}
            aria-checked={option === access}
            onPress={() => onChange(option)}
            style={[styles.cell, { height: size.target }]}
          >
            {option === access ? <IconTile {...marks[option]} /> : <Icon glyph={Circle} color="outline" />}
          </Touchable>
        ) : (
          <View key={option} style={styles.cell} />
        ),
      )}
    </View>
  );
}

function Grid({ role }: { role: Role }) {
  const styles = useStyles();
  const form = useCommandForm('roles/save', {
    initial: { id: role.id, fieldRules: role.fieldRules },
    onDone: useGo().back,
  });
  const rules = form.watch('fieldRules') ?? [];

  function setRule(entity: string, field: string, access: FieldAccess) {
    const others = rules.filter((rule) => rule.entity !== entity || rule.field !== field);
    form.setValue('fieldRules', access === 'write' ? others : [...others, { entity, field, access }], {
      shouldDirty: true,
    });
  }

  return (
    <FormScreen form={form} title={standardName(role.name)} subtitle={roleLabels.fieldRules} action={words.save}>
      {[...groupBy(fieldCatalog(), (field) => field.entity)]
        .sort(([a], [b]) => MOST_ASKED.indexOf(b) - MOST_ASKED.indexOf(a))
        .map(([entity, fields]) => (
          <Group key={entity}>
            <View style={styles.row}>
              <Stack grow>
                <Txt kind="strong" isHeading>
                  {fields[0]?.entityLabel ?? ''}
                </Txt>
              </Stack>
              {fieldAccesses.map((access) => (
                <View key={access} style={styles.cell}>
                  <Txt kind="badge" color="quiet">
                    {fieldAccessLabels[access]}
                  </Txt>
                </View>
              ))}
            </View>
            {fields.map((field) => (
              <GridRow
                key={field.field}
                field={field}
                access={accessTo(rules, field)}
                onChange={(access) => setRule(entity, field.field, access)}
              />
            ))}
          </Group>
        ))}
    </FormScreen>
  );
}

const restrictedFields = ({ fieldRules }: Role) =>
  fieldRules.length
    ? joined(...fieldCatalog().map((field) => accessTo(fieldRules, field) !== 'write' && field.label))
    : adminWords.none;

export default function FieldRulesScreen({ roleId }: { roleId?: string }) {
  const read = useRead('roles/get', roleId ? { id: roleId } : undefined);
  if (roleId) {
    return (
      <Loaded read={read} title={roleLabels.fieldRules} width="form">
        {(role) => <Grid role={role} />}
      </Loaded>
    );
  }
  return (
    <ListScreen
      name="roles/list"
      title={roleLabels.fieldRules}
      empty={{ icon: EyeOff, title: adminWords.none }}
      open={({ id }) => adminRoutes.fieldRules({ roleId: id })}
      columns={[
        { as: 'title', label: roleLabel, value: (role) => standardName(role.name) },
        { as: 'detail', label: m.restricted, width: 3, value: restrictedFields },
      ]}
    />
  );
}
