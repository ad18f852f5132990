import { contract, type Input } from '@erp/domain/contract';
import { msg } from '@erp/domain/core/text';
import { categoryDraft, categoryLabel } from '@erp/domain/ledger/categories';
import { standardName } from '@erp/domain/setup/standard-names';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import { useState } from 'react';
import { useMember } from '../../data/use-client';
import { TextField, TickField } from '../../kit/fields';
import { FormSheet } from '../../kit/form-screen';
import { ListScreen } from '../../kit/list-screen';
import { useCommandForm } from '../../kit/use-command-form';
import { Chips } from '../../ui/inputs/choices';
import { useT, words } from '../../ui/language';
import { categorySource } from './sources';

type Draft = Input<'expenseCategories/save'>;

const m = {
  add: msg('Thêm khoản mục', 'Add category'),
  save: msg('Lưu khoản mục', 'Save category'),
  name: msg('Tên khoản mục', 'Name'),
  empty: msg('Chưa có khoản mục nào', 'No categories yet'),
};
const views = { active: msg('Đang dùng', 'In use'), archived: msg('Ngừng dùng', 'Archived') };

function CategorySheet({ initial, onClose }: { initial: Draft; onClose(): void }) {
  const form = useCommandForm('expenseCategories/save', { initial, schema: categoryDraft, onDone: onClose });
  return (
    <FormSheet form={form} title={categoryLabel} action={m.save} onClose={onClose}>
      <TextField form={form} name="name" label={m.name} autoFocus />
      {initial.id !== undefined && <TickField form={form} name="archived" label={views.archived} />}
    </FormSheet>
  );
}

export default function CategoriesScreen() {
  const t = useT();
  const mayEdit = useMember().mayCall('expenseCategories/save');
  const [view, setView] = useState<keyof typeof views>('active');
  const [edited, setEdited] = useState<Draft>();
  return (
    <>
      <ListScreen
        name="expenseCategories/list"
        input={{ archived: view === 'archived' }}
        title={contract['expenseCategories/list'].title}
        action={mayEdit && { label: m.add, icon: Plus, onPress: () => setEdited({}) }}
        filters={<Chips label={words.status} options={views} value={view} onChange={setView} />}
        isFiltered={view !== 'active'}
        empty={{ icon: Tags, title: m.empty }}
        open={mayEdit ? () => undefined : undefined}
        onOpen={(category) => setEdited({ ...category, name: t(standardName(category.name)) })}
        columns={categorySource.columns}
      />
      {edited && <CategorySheet initial={edited} onClose={() => setEdited(undefined)} />}
    </>
  );
}
