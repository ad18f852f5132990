import { msg } from '@erp/domain/core/text';
import { useEffect, useState, type ReactNode } from 'react';
import { useDevice, type Permission, type Permissioned } from '../device';
import { Button } from '../ui/button';
import { Group } from '../ui/group';
import { IconTile, type Glyph } from '../ui/icon';
import { words, type Label } from '../ui/language';
import { Inline } from '../ui/layout';
import { Txt } from '../ui/txt';

const m = {
  settings: msg('Mở cài đặt', 'Open settings'),
  deniedOnPhone: msg(
    'Quyền này đang bị tắt. Hãy bật lại trong cài đặt của máy.',
    'Access is turned off. Turn it on in the phone’s settings.',
  ),
  deniedInBrowser: msg(
    'Trình duyệt chưa cho phép. Hãy bấm biểu tượng bên trái địa chỉ trang, cho phép rồi thử lại.',
    'The browser has not allowed it. Click the icon left of the page’s address, allow it, and retry.',
  ),
};

/** Undefined until it is known. It is read again when the app returns from the system's settings. */
export function usePermission(of: Permissioned) {
  const device = useDevice();
  const [permission, setPermission] = useState<Permission>();
  useEffect(() => {
    const read = () => void of.permission().then(setPermission);
    read();
    return device.onWake(read);
  }, [device, of]);
  return { permission, request: () => void of.requestPermission().then(setPermission) };
}

interface Props {
  of: Permissioned;
  icon: Glyph;
  /** Why it is needed. People read this before the system asks them. */
  why: Label;
  allow: Label;
  children?: ReactNode;
}

export function PermissionGate({ of, icon, why, allow, children }: Props) {
  const { openSettings } = useDevice();
  const { permission, request } = usePermission(of);
  if (permission === 'granted') return children;
  if (!permission) return null;
  const isDenied = permission === 'denied';
  return (
    <Group padded>
      <Inline gap={3}>
        <IconTile glyph={icon} tone={isDenied ? 'warning' : 'accent'} size={48} />
        <Txt>{why}</Txt>
      </Inline>
      {isDenied && <Txt color="warning">{openSettings ? m.deniedOnPhone : m.deniedInBrowser}</Txt>}
      {isDenied && openSettings ? (
        <Button label={m.settings} onPress={openSettings} />
      ) : (
        <Button label={isDenied ? words.retry : allow} onPress={request} />
      )}
    </Group>
  );
}
