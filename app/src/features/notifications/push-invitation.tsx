import { msg } from '@erp/domain/core/text';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useEffect, useState } from 'react';
import { useDevice, type Permissioned } from '../../device';
import { usePermission } from '../../kit/permission-gate';
import { Button } from '../../ui/button';
import { Group } from '../../ui/group';
import { IconTile } from '../../ui/icon';
import { Inline } from '../../ui/layout';
import { Txt } from '../../ui/txt';
import { pushWords } from './push-words';
import { usePushPermission } from './use-push';

const DECLINED = 'push declined';
const notNow = msg('Để sau', 'Not now');

function Invitation({ of }: { of: Permissioned }) {
  const { settings } = useDevice().storage;
  const { permission, request } = usePermission(of);
  const [isDeclined, setDeclined] = useState(true);
  useEffect(() => void settings.get(DECLINED).then((saved) => setDeclined(saved !== undefined)), [settings]);
  if (permission !== 'undecided' || isDeclined) return null;

  function decline() {
    setDeclined(true);
    void settings.set(DECLINED, 'yes');
  }

  return (
    <Group padded>
      <Inline gap={3}>
        <IconTile glyph={BellRing} size={48} />
        <Txt>{pushWords.why}</Txt>
      </Inline>
      <Inline wrap>
        <Button label={pushWords.allow} onPress={request} />
        <Button kind="plain" label={notNow} onPress={decline} />
      </Inline>
    </Group>
  );
}

/** On Home until it is answered, since few people would look in their profile for it. */
export default function PushInvitation() {
  const permission = usePushPermission();
  return permission && <Invitation of={permission} />;
}
