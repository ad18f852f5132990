import { contract } from '@erp/domain/contract';
import { msg } from '@erp/domain/core/text';
import { useRead } from '../../data/use-read';
import { ReportScreen } from '../../kit/loaded';
import { useFormat } from '../../kit/use-format';
import { useGo } from '../../kit/use-go';
import { Banner } from '../../ui/banner';
import { Group } from '../../ui/group';
import { joined } from '../../ui/language';
import { Fact, Row } from '../../ui/row';
import { ledgerRoutes } from '../ledger/routes';

const m = {
  allAgree: msg('Mọi số dư đều khớp với chứng từ.', 'Every balance agrees with its documents.'),
  someDiffer: msg('Có chênh lệch ở: {names}', 'These differ: {names}'),
  agrees: msg('Khớp', 'Agrees'),
  differs: msg('Lệch', 'Differs'),
  documents: msg('Theo chứng từ', 'By documents'),
  ledger: msg('Theo sổ cái', 'By its account'),
  difference: msg('Chênh lệch', 'Difference'),
};

export default function BooksAgreeScreen() {
  const go = useGo();
  const { money } = useFormat();
  return (
    <ReportScreen read={useRead('finance/booksAgree', {})} title={contract['finance/booksAgree'].title}>
      {({ agree, checks }) => (
        <>
          <Banner
            tone={agree ? 'good' : 'bad'}
            label={
              agree
                ? m.allAgree
                : m.someDiffer({ names: joined(...checks.map((check) => !check.agrees && check.label)) })
            }
          />
          {checks.map(({ key, label, agrees, documents, ledger, difference }) => (
            <Group key={key}>
              <Row
                title={label}
                status={agrees ? { tone: 'good', label: m.agrees } : { tone: 'bad', label: m.differs }}
                {...go.to(ledgerRoutes.journal({ account: key }))}
              />
              <Fact label={m.documents} value={money(documents)} />
              <Fact label={m.ledger} value={money(ledger)} />
              <Fact isStrong tone="bad" label={m.difference} value={money(difference || undefined)} />
            </Group>
          ))}
        </>
      )}
    </ReportScreen>
  );
}
