import { manages } from '@erp/domain/core/access';
import { staffDebtLabel } from '@erp/domain/finance/payments';
import { requestLabels } from '@erp/domain/requests/fields';
import { standardName } from '@erp/domain/setup/standard-names';
import { useMember } from '../../../data/use-client';
import { useRead } from '../../../data/use-read';
import { Loaded } from '../../../kit/loaded';
import { Screen } from '../../../kit/screen';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { Group } from '../../../ui/group';
import { joined } from '../../../ui/language';
import { Row } from '../../../ui/row';
import { DebtAndPayments } from './request-payment';

/** What is owed for a request. The request itself, with its note and photos, is for finance managers. */
export default function StaffDebtScreen({ id }: { id: string }) {
  const go = useGo();
  const format = useFormat();
  const { may } = useMember();
  return (
    <Loaded read={useRead('staffDebts/get', { id })} title={staffDebtLabel}>
      {(debt) => (
        <Screen title={debt.number} subtitle={requestLabels[debt.type]}>
          <Group>
            <Row
              title={debt.userName}
              detail={joined(standardName(debt.categoryName), format.date(debt.date))}
              {...(may(manages('finance')) && go.toRecord('request', id))}
            />
          </Group>
          <DebtAndPayments debt={debt} />
        </Screen>
      )}
    </Loaded>
  );
}
