import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ComponentType, type ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Client } from './data/client';
import type { Monitor } from './data/monitor';
import { ClientContext, MemberContext, useClient } from './data/use-client';
import { DeviceContext, type Device } from './device';
import { SignInScreen, type SignInAsideProps } from './features/identity/sign-in-screen';
import { NoCompanyScreen } from './features/setup/no-company-screen';
import { Navigation } from './shell/navigation';
import { LanguageContext, useLanguage } from './ui/language';
import { PromptsProvider } from './ui/prompts';
import { SurroundingsContext, useColors, useLayout, useSurroundings } from './ui/theme';

interface Props {
  device: Device;
  monitor?: Monitor;
  /** Shown under the sign-in form. */
  SignInAside?: ComponentType<SignInAsideProps>;
}

function Gate({ SignInAside }: Pick<Props, 'SignInAside'>) {
  const { isStarted, me } = useStore(useClient().state);
  const member = useMemo(
    () => (me?.user && me.role && me.company ? { user: me.user, role: me.role, company: me.company } : undefined),
    [me],
  );
  if (!isStarted) return null;
  if (!me) return <SignInScreen Aside={SignInAside} />;
  if (!member) return <NoCompanyScreen me={me} />;
  return (
    <MemberContext value={member}>
      <Navigation key={member.user.id} />
    </MemberContext>
  );
}

function Page({ children }: { children: ReactNode }) {
  return (
    <View style={{ flex: 1, backgroundColor: useColors().ground }} {...{ lang: useLanguage() }}>
      <StatusBar barStyle={useLayout().isDark ? 'light-content' : 'dark-content'} />
      <PromptsProvider>{children}</PromptsProvider>
    </View>
  );
}

export function App({ device, monitor, SignInAside }: Props) {
  const [client] = useState(() => new Client(device, monitor));
  const language = useStore(client.session.state, (state) => state.language);

  useEffect(() => {
    void client.start();
    return () => client.stop();
  }, [client]);

  return (
    <DeviceContext value={device}>
      <ClientContext value={client}>
        <QueryClientProvider client={client.cache.queries}>
          <LanguageContext value={language}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <SurroundingsContext value={useSurroundings()}>
                <Page>
                  <Gate SignInAside={SignInAside} />
                </Page>
              </SurroundingsContext>
            </SafeAreaProvider>
          </LanguageContext>
        </QueryClientProvider>
      </ClientContext>
    </DeviceContext>
  );
}
