import { msg } from '@erp/domain/core/text';
import { use, useEffect } from 'react';
import type { FieldValues } from 'react-hook-form';
import { readJson } from '../data/client-device';
import { useClient, useMember } from '../data/use-client';
import { useDevice } from '../device';
import { usePrompts } from '../ui/prompts';
import type { Form } from './use-command-form';
import { HereContext } from './use-go';

const restored = msg('Đã lấy lại phần bạn đang nhập dở.', 'What you had entered has been brought back.');

/** For a form that takes long to fill in. If the app is killed or signed out, opening the form again brings it back. */
export function useSurvivingInput<Values extends FieldValues>({ watch, reset }: Form<Values>, name: string): void {
  const store = useDevice().storage.settings;
  const { session } = useClient();
  const { toast } = usePrompts();
  const userId = useMember().user.id;
  const isFromOutbox = use(HereContext)?.link.params?.retry !== undefined;

  useEffect(() => {
    if (isFromOutbox) return;
    const key = `unfinished/${userId}/${name}`;
    void readJson<Values>(store, key).then((values) => {
      if (!values) return;
      reset(values, { keepDefaultValues: true });
      toast(restored, 'accent');
    });
    // A full disk is reported when the form is saved.
    const watching = watch((values) => void store.set(key, JSON.stringify(values)).catch(() => {}));
    return () => {
      watching.unsubscribe();
      if (session.me?.user?.id === userId) void store.remove(key);
    };
  }, [store, session, userId, name, isFromOutbox, watch, reset, toast]);
}
