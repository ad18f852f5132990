import { manages } from '@erp/domain/core/access';
import { msg } from '@erp/domain/core/text';
import { useMember } from '../../data/use-client';
import { PickField } from '../../kit/pick-field';
import type { Source } from '../../kit/picker';
import type { Form } from '../../kit/use-command-form';
import { useGo } from '../../kit/use-go';
import { Chips } from '../../ui/inputs/choices';
import { salesWords } from './routes';

const salesPeople: Source<'salesPeople/list'> = {
  list: 'salesPeople/list',
  columns: [{ as: 'title', label: salesWords.owner, value: (person) => person.fullName }],
};

const options = { mine: salesWords.mine, all: msg('Cả nhóm', 'Everyone’s') };

type Owned = { ownerId?: string };

/** Only a manager hands a record to someone else. */
export function OwnerField<Values extends Owned>({ form }: { form: Form<Values> }) {
  return (
    useMember().may(manages('sales')) && (
      <PickField form={form as unknown as Form<Owned>} name="ownerId" label={salesWords.owner} source={salesPeople} />
    )
  );
}

/** The filter in a screen's `whose` parameter. A rep starts with their own, and a manager with everyone's. */
export function useWhose(chosen?: string) {
  const go = useGo();
  const { user, may } = useMember();
  const whose = (chosen ? chosen === 'all' : may(manages('sales'))) ? 'all' : 'mine';
  return {
    ownerId: whose === 'mine' ? user.id : undefined,
    chips: (
      <Chips
        label={salesWords.owner}
        options={options}
        value={whose}
        onChange={(value) => go.setParams({ whose: value })}
      />
    ),
  };
}
