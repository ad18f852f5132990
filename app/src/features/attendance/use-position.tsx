import type { Position } from '@erp/domain/attendance/punches';
import { msg } from '@erp/domain/core/text';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useDevice } from '../../device';
import { PermissionGate } from '../../kit/permission-gate';
import { Banner } from '../../ui/banner';
import type { Label } from '../../ui/language';

const m = {
  allow: msg('Cho phép dùng vị trí', 'Allow location'),
  lost: msg(
    'Chưa xác định được vị trí. Hãy bật định vị, ra chỗ thoáng rồi thử lại.',
    'Your position was not found. Turn on location, step outside and try again.',
  ),
};

/** `advice` says why the position is needed until that is allowed, and what to do when it cannot be had. */
export function usePosition(why: Label) {
  const { locator } = useDevice();
  const [isBusy, setBusy] = useState(false);
  const [isLost, setLost] = useState(false);
  const [timesAsked, setTimesAsked] = useState(0);

  async function isAllowed() {
    if ((await locator.permission()) === 'granted') return true;
    const answer = await locator.requestPermission();
    setTimesAsked(timesAsked + 1);
    return answer === 'granted';
  }

  async function locate(): Promise<Position | undefined> {
    setBusy(true);
    setLost(false);
    try {
      return (await isAllowed()) ? await locator.position() : undefined;
    } catch {
      setLost(true);
      return undefined;
    } finally {
      setBusy(false);
    }
  }

  const advice = (
    <>
      <PermissionGate key={timesAsked} of={locator} icon={MapPin} why={why} allow={m.allow} />
      {isLost && <Banner tone="bad" label={m.lost} />}
    </>
  );
  return { locate, isBusy, advice };
}
