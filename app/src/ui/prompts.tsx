import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Button } from './button';
import { useT, words, type Label } from './language';
import { Stack } from './layout';
import { Sheet } from './sheet';
import type { Tone } from './theme';
import { Toast, ToastContext } from './toast';
import { Txt } from './txt';

export interface Question {
  title: Label;
  detail?: Label;
  /** Says what going ahead does. */
  yes: Label;
  no?: Label;
  isDangerous?: boolean;
}

interface Prompts {
  toast(label: Label, tone?: Tone): void;
  /** Close any sheet first: iOS shows one at a time. */
  confirm(question: Question): Promise<boolean>;
}

const PromptsContext = createContext<Prompts | undefined>(undefined);

export const usePrompts = () => use(PromptsContext) as Prompts;

export function PromptsProvider({ children }: { children: ReactNode }) {
  const t = useT();
  const [toast, setToast] = useState<{ label: Label; tone: Tone }>();
  const [question, setQuestion] = useState<Question & { resolve(yes: boolean): void }>();
  const prompts = useMemo<Prompts>(
    () => ({
      toast: (label, tone = 'good') => setToast({ label, tone }),
      confirm: (asked) => new Promise((resolve) => setQuestion({ ...asked, resolve })),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(t(toast.label));
    const timer = setTimeout(() => setToast(undefined), toast.tone === 'bad' ? 8000 : 3000);
    return () => clearTimeout(timer);
  }, [toast, t]);

  function answer(yes: boolean) {
    setQuestion(undefined);
    question?.resolve(yes);
  }

  return (
    <PromptsContext value={prompts}>
      <ToastContext value={toast}>
        {children}
        <Toast />
        {question && (
          <Sheet title={question.title} onClose={() => answer(false)}>
            {question.detail !== undefined && <Txt>{question.detail}</Txt>}
            <Stack gap={2}>
              <Button
                kind={question.isDangerous ? 'danger' : 'main'}
                isTall
                label={question.yes}
                onPress={() => answer(true)}
              />
              <Button kind="plain" label={question.no ?? words.back} onPress={() => answer(false)} />
            </Stack>
          </Sheet>
        )}
      </ToastContext>
    </PromptsContext>
  );
}
