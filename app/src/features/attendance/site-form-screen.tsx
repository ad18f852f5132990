import { siteDraft, siteLabel, siteMethodLabels, type Site } from '@erp/domain/attendance/sites';
import { numberText } from '@erp/domain/core/format';
import { msg } from '@erp/domain/core/text';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { useRead } from '../../data/use-read';
import { ChoiceField, NumberField, TextField, TickField } from '../../kit/fields';
import { FormScreen } from '../../kit/form-screen';
import { Loaded } from '../../kit/loaded';
import { useCommandForm } from '../../kit/use-command-form';
import { useGo } from '../../kit/use-go';
import { Button } from '../../ui/button';
import { Group } from '../../ui/group';
import { Columns } from '../../ui/layout';
import { usePosition } from './use-position';

const m = {
  save: msg('Lưu nơi làm việc', 'Save work site'),
  here: msg('Dùng vị trí của tôi', 'Use my position'),
  why: msg(
    'Cho phép dùng vị trí để điền tọa độ của nơi bạn đang đứng.',
    'Allow location to fill in the coordinates of where you stand.',
  ),
  found: msg('Vị trí này có sai số khoảng {metres} m.', 'This position is good to about {metres} m.'),
  radius: msg(
    'Chấm công GPS hợp lệ trong khoảng cách này. Hãy tính cả cổng và nhà xe.',
    'A GPS punch counts within this distance. Include the gate and the car park.',
  ),
  archived: msg('Ngừng dùng', 'Archived'),
  archivedHint: msg('Nhân viên của nơi này sẽ không chấm công được.', 'Its staff will not be able to clock in.'),
};

/** A tenth of a metre. */
const rounded = (degrees: number) => Number(degrees.toFixed(6));

function SiteForm({ site }: { site?: Site }) {
  const position = usePosition(m.why);
  const [accuracy, setAccuracy] = useState<number | null>();
  const form = useCommandForm('sites/save', {
    schema: siteDraft,
    initial: site ?? { radiusM: 200, method: 'gps' },
    onDone: useGo().back,
  });

  async function fillPosition() {
    const found = await position.locate();
    if (!found) return;
    for (const name of ['lat', 'lng'] as const)
      form.setValue(name, rounded(found[name]), { shouldDirty: true, shouldValidate: true });
    setAccuracy(found.accuracyM);
  }

  return (
    <FormScreen form={form} title={site?.name ?? siteLabel} action={m.save}>
      <Group padded>
        <TextField form={form} name="name" autoFocus={!site} />
        <ChoiceField form={form} name="method" options={siteMethodLabels} />
        {site && <TickField form={form} name="archived" label={m.archived} hint={m.archivedHint} />}
      </Group>
      {position.advice}
      <Group padded footnote={accuracy ? m.found({ metres: numberText(Math.ceil(accuracy)) }) : undefined}>
        <Button icon={LocateFixed} label={m.here} isBusy={position.isBusy} onPress={() => void fillPosition()} />
        <Columns>
          <NumberField form={form} name="lat" />
          <NumberField form={form} name="lng" />
        </Columns>
        <NumberField form={form} name="radiusM" unit="m" hint={m.radius} />
      </Group>
    </FormScreen>
  );
}

export default function SiteFormScreen({ id }: { id?: string }) {
  const read = useRead('sites/get', id ? { id } : undefined);
  if (!id) return <SiteForm />;
  return (
    <Loaded read={read} title={siteLabel} width="form">
      {(site) => <SiteForm site={site} />}
    </Loaded>
  );
}
