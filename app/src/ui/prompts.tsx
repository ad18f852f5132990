import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toneIcons } from './badge';
import { Button } from './button';
import { Icon } from './icon';
import { useT, words, type Label } from './language';
import { Stack } from './layout';
import { Sheet } from './sheet';
import { radius, space, themed, type Tone } from './theme';
import { Txt } from './txt';

export interface Question {
  title: Label;
  detail?: Label;
  /** Says what going ahead does. */
  yes: Label;
  isDangerous?: boolean;
}

interface Prompts {
  toast(label: Label, tone?: Tone): void;
  /** Close any sheet first: iOS shows one at a time. */
  confirm(question: Question): Promise<boolean>;
}

const PromptsContext = createContext<Prompts | undefined>(undefined);

export const usePrompts = () => use(PromptsContext) as Prompts;

const useStyles = themed((colors) => ({
  layer: { position: 'absolute', left: space(4), right: space(4), alignItems: 'center', pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(2),
    maxWidth: '100%',
    paddingVertical: space(3),
    paddingHorizontal: space(4),
    borderRadius: radius.group,
    backgroundColor: colors.text,
  },
}));

function Toast({ label, tone }: { label: Label; tone: Tone }) {
  const styles = useStyles();
  const text = useT()(label);
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <View role="status" style={[styles.layer, { bottom: useSafeAreaInsets().bottom + space(24) }]}>
      <View style={styles.toast}>
        <Icon glyph={toneIcons[tone]} color={`${tone}Soft`} />
        <Txt kind="label" color="surface">
          {text}
        </Txt>
      </View>
    </View>
  );
}

export function PromptsProvider({ children }: { children: ReactNode }) {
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
    const timer = setTimeout(() => setToast(undefined), toast.tone === 'bad' ? 8000 : 3000);
    return () => clearTimeout(timer);
  }, [toast]);

  function answer(yes: boolean) {
    setQuestion(undefined);
    question?.resolve(yes);
  }

  return (
    <PromptsContext value={prompts}>
      {children}
      {toast && <Toast {...toast} />}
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
            <Button kind="plain" label={words.back} onPress={() => answer(false)} />
          </Stack>
        </Sheet>
      )}
    </PromptsContext>
  );
}
