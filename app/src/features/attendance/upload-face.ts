import type { Output } from '@erp/domain/contract';
import type { Client } from '../../data/client';
import { PATIENT_TIMEOUT_MS } from '../../data/transport';
import type { DeviceFile } from '../../device';

/** Goes past the outbox: a face is never stored on the device, and is of no use later. */
export async function uploadFace({ session }: Client, photo: DeviceFile): Promise<string> {
  const sent = await session.post(
    'files/upload',
    { name: photo.name },
    { upload: photo, timeoutMs: PATIENT_TIMEOUT_MS },
  );
  return (sent as Output<'files/upload'>).id;
}
