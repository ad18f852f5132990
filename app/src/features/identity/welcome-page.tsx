import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Label } from '../../ui/language';
import { Inline, Stack } from '../../ui/layout';
import { Logo } from '../../ui/logo';
import { space, useLayout } from '../../ui/theme';
import { Txt } from '../../ui/txt';
import { LanguageChoice } from './language-choice';

/** The frame of the screens that come before a company: sign-in and setup. */
export function WelcomePage({ title, detail, children }: { title: Label; detail: Label; children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const paddingTop = insets.top + space(useLayout().hasSidebar ? 20 : 6);
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={{ flex: 1 }}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ padding: space(4), paddingTop, paddingBottom: insets.bottom + space(6) }}
      >
        <Stack gap={6} style={{ width: '100%', maxWidth: 440, alignSelf: 'center' }}>
          <Inline wrap style={{ justifyContent: 'space-between' }}>
            <Logo size={48} />
            <LanguageChoice />
          </Inline>
          <Stack gap={2}>
            <Txt kind="lead" isHeading>
              {title}
            </Txt>
            <Txt color="quiet">{detail}</Txt>
          </Stack>
          {children}
        </Stack>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
