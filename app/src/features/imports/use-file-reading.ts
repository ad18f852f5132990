import type { Input, Output } from '@erp/domain/contract';
import { msg } from '@erp/domain/core/text';
import { MAX_DOCUMENT_MEGABYTES, MEGABYTE, type DocumentType, type StoredFile } from '@erp/domain/files/entities';
import { useRef, useState } from 'react';
import { PATIENT_TIMEOUT_MS as timeoutMs } from '../../data/transport';
import { useClient } from '../../data/use-client';
import { useDevice } from '../../device';
import { problemOf } from '../../kit/use-command';
import type { Label } from '../../ui/language';

const tooLarge = msg(
  'Tệp này lớn hơn {limit} MB. Hãy chia thành nhiều tệp.',
  'This file is over {limit} MB. Split it into several.',
);

type ReadsFile = 'imports/preview' | 'invoices/readXml';

interface State<Name extends ReadsFile> {
  fileName?: string;
  /** An answer stays with the input that it is for, so that what is committed is what was shown. */
  read?: { input: Input<Name>; answer: Output<Name> };
  problem?: Label;
  isBusy?: boolean;
}

/** Picks a file, uploads it and has the server read it. None of this is queued, cached or live: it is costly, and wanted now. */
export function useFileReading<Name extends ReadsFile>(name: Name, types: DocumentType[]) {
  const { session } = useClient();
  const device = useDevice();
  const [state, setState] = useState<State<Name>>({});
  const latest = useRef(0);

  async function run(meanwhile: State<Name>, inputOf: () => Promise<Input<Name>>) {
    const turn = (latest.current += 1);
    const settle = (next: State<Name>) => turn === latest.current && setState({ ...meanwhile, ...next });
    settle({ isBusy: true });
    try {
      const input = await inputOf();
      settle({ read: { input, answer: (await session.post(name, input, { timeoutMs })) as Output<Name> } });
    } catch (error) {
      settle({ problem: problemOf(error) });
    }
  }

  async function choose(inputFor: (fileId: string) => Input<Name>) {
    const upload = await device.pickDocument(types).catch((error: unknown) => setState({ problem: problemOf(error) }));
    if (!upload) return;
    const fileName = upload.name;
    if (upload.bytes.length > MAX_DOCUMENT_MEGABYTES * MEGABYTE)
      return setState({ fileName, problem: tooLarge({ limit: MAX_DOCUMENT_MEGABYTES }) });
    await run({ fileName }, async () =>
      inputFor(((await session.post('files/upload', { name: fileName }, { upload, timeoutMs })) as StoredFile).id),
    );
  }

  const readAgain = (input: Input<Name>) => run({ fileName: state.fileName, read: state.read }, async () => input);

  return { ...state, choose, readAgain };
}
