import { msg } from '@erp/domain/core/text';
import { companyDraft } from '@erp/domain/identity/entities';
import { useMember } from '../../data/use-client';
import { DecimalField, TextField } from '../../kit/fields';
import { FormScreen } from '../../kit/form-screen';
import { useCommandForm } from '../../kit/use-command-form';
import { useGo } from '../../kit/use-go';
import { Group } from '../../ui/group';
import { words } from '../../ui/language';
import { adminWords } from './labels';

const m = {
  name: msg('Tên công ty', 'Company name'),
  taxCode: msg('Mã số thuế', 'Tax code'),
  address: msg('Địa chỉ', 'Address'),
  printed: msg('Những thông tin này được in trên chứng từ.', 'These are printed on your documents.'),
  vat: msg('Thuế GTGT cho mặt hàng mới', 'VAT rate of new items'),
  timeZone: msg('Múi giờ', 'Time zone'),
  timeZoneHint: msg('Quyết định lúc nào sang ngày mới.', 'This decides when a day ends.'),
  currency: msg(
    'Sổ sách được ghi bằng {currency}, và không đổi được.',
    'The books are kept in {currency}, which cannot be changed.',
  ),
};

export default function CompanyScreen() {
  const { company } = useMember();
  const form = useCommandForm('company/save', { schema: companyDraft, initial: company, onDone: useGo().back });
  return (
    <FormScreen form={form} title={adminWords.company} action={words.save}>
      <Group padded footnote={m.printed}>
        <TextField form={form} name="name" label={m.name} />
        <TextField form={form} name="taxCode" label={m.taxCode} />
        <TextField form={form} name="address" label={m.address} />
      </Group>
      <Group padded footnote={m.currency(company)}>
        <DecimalField form={form} name="defaultVatRate" label={m.vat} unit="%" placeholder={adminWords.none} />
        <TextField form={form} name="timeZone" label={m.timeZone} hint={m.timeZoneHint} autoCapitalize="none" />
      </Group>
    </FormScreen>
  );
}
