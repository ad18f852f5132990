import { operationOf, type CommandName, type DownloadName, type Input, type Output } from '@erp/domain/contract';
import { msg } from '@erp/domain/core/text';
import { MEGABYTE } from '@erp/domain/files/entities';
import { use, useEffect, useRef, useState } from 'react';
import type { Queueing, Written } from '../data/outbox';
import { ApiError, isPassing, type ArrivingFile } from '../data/transport';
import { useClient } from '../data/use-client';
import { useDevice } from '../device';
import type { Label } from '../ui/language';
import { usePrompts } from '../ui/prompts';
import { HereContext } from './use-go';

const m = {
  queued: msg(
    'Đã lưu trên máy. Sẽ gửi khi có kết nối.',
    'Saved on this device. It will be sent when there is a connection.',
  ),
  warning: msg('Bạn có chắc không?', 'Are you sure?'),
  notSaved: msg(
    'Chưa lưu được trên máy này. Hãy kiểm tra dung lượng trống rồi thử lại.',
    'This device could not save it. Check its free space and try again.',
  ),
};

export const goAhead = msg('Vẫn tiếp tục', 'Go ahead anyway');
export const needsConnection = msg(
  'Việc này cần có kết nối. Hãy thử lại khi có mạng.',
  'This needs a connection. Try again when you are online.',
);

export const problemOf = (error: unknown): Label =>
  !(error instanceof ApiError) ? m.notSaved : error.status ? error.message : needsConnection;

/** The input to set in order to go past this error, if it is only a warning. */
export const confirmFlagOf = (error: unknown) =>
  error instanceof ApiError ? error.failure.details?.confirm : undefined;

export interface SendOptions extends Pick<Queueing, 'summary' | 'replaces' | 'upload'> {
  /** The toast once the server has it. */
  done?: Label;
}

/** Sends a command and throws its failure. Screens use `useCommand` or `useCommandForm`, which show that. */
export function useSend<Name extends CommandName>(name: Name) {
  const client = useClient();
  const { newId } = useDevice();
  const { toast } = usePrompts();
  const origin = use(HereContext)?.link;
  const isOpen = useRef(true);
  const unanswered = useRef<{ content: string; clientId: string }>(undefined);
  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);

  return async (input: Input<Name>, { done, ...queueing }: SendOptions = {}): Promise<Written<Output<Name>>> => {
    // If the reply was lost, trying the same thing again must not do it twice. The outbox sees to this for its own.
    const content = JSON.stringify(input);
    if (unanswered.current?.content !== content || queueing.upload) unanswered.current = { content, clientId: newId() };
    const sent = { ...input, clientId: operationOf(name).queued ? undefined : unanswered.current.clientId };
    try {
      const written = await client.write(name, sent, { ...queueing, origin, isFormOpen: () => isOpen.current });
      unanswered.current = undefined;
      if (!written.result) toast(m.queued, 'accent');
      else if (done) toast(done);
      return written;
    } catch (error) {
      if (!isPassing(error)) unanswered.current = undefined;
      throw error;
    }
  };
}

/** For a button. `run` asks before going past a warning, toasts a failure, and then resolves to undefined. */
export function useCommand<Name extends CommandName>(name: Name) {
  const send = useSend(name);
  const { toast, confirm } = usePrompts();
  const [isBusy, setBusy] = useState(false);

  async function run(input: Input<Name>, options?: SendOptions): Promise<Written<Output<Name>> | undefined> {
    setBusy(true);
    try {
      return await send(input, options);
    } catch (error) {
      const flag = confirmFlagOf(error);
      if (!flag) toast(problemOf(error), 'bad');
      const goesAhead = flag && (await confirm({ title: m.warning, detail: problemOf(error), yes: goAhead }));
      return goesAhead ? await run({ ...input, [flag]: true }, options) : undefined;
    } finally {
      setBusy(false);
    }
  }

  return { run, isBusy };
}

function counted(file: ArrivingFile, onMegabytes: (whole: number) => void): ArrivingFile {
  let bytes = 0;
  return {
    ...file,
    pourInto: (write) =>
      file.pourInto((piece) => {
        write(piece);
        onMegabytes(Math.floor((bytes += piece.length) / MEGABYTE));
      }),
  };
}

/** Fetches a file and hands it to the share sheet, or the browser's downloads. */
export function useDownload<Name extends DownloadName>(name: Name) {
  const client = useClient();
  const device = useDevice();
  const { toast } = usePrompts();
  const [isBusy, setBusy] = useState(false);
  const [megabytes, setMegabytes] = useState(0);

  function run(input: Input<Name>) {
    setBusy(true);
    setMegabytes(0);
    client
      .startDownload(name, input)
      .then((file) => device.share(counted(file, setMegabytes)))
      .catch((error: unknown) => toast(problemOf(error), 'bad'))
      .finally(() => setBusy(false));
  }

  return { run, isBusy, megabytes };
}
