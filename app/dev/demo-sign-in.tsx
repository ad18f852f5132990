import { msg, type Text } from '@erp/domain/core/text';
import Mail from 'lucide-react-native/icons/mail';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useClient } from '../src/data/use-client';
import type { SignInAsideProps } from '../src/features/identity/sign-in-screen';
import { Group } from '../src/ui/group';
import { usePrompts } from '../src/ui/prompts';
import { Row } from '../src/ui/row';

const m = {
  roles: msg('Hoặc dùng thử công ty mẫu với vai trò', 'Or try the demo company as'),
  mailbox: msg('Hộp thư thử nghiệm', 'Dev mailbox'),
  use: msg('Chạm để đăng nhập bằng mã này', 'Tap to sign in with this code'),
};

const getJson = async <Body,>(url: string) => (await (await fetch(url)).json()) as Body;

function useJson<Body>(url: string | undefined) {
  const [answer, setAnswer] = useState<{ url: string; body: Body }>();
  useEffect(() => {
    // The sign-in form itself says when the server is away.
    if (url)
      getJson<Body>(url).then(
        (body) => setAnswer({ url, body }),
        () => {},
      );
  }, [url]);
  return answer && answer.url === url ? answer.body : undefined;
}

/** One tap signs in as a demo role, by the real code that the dev server's mailbox caught. */
export function DemoSignIn({ sentTo }: SignInAsideProps) {
  const { session } = useClient();
  const { toast } = usePrompts();
  const server = useStore(session.state, (state) => state.serverAddress);
  const codeUrl = (email: string) => `${server}/dev/code?email=${encodeURIComponent(email)}`;
  const people = useJson<{ email: string; fullName: string; role: Text }[]>(`${server}/dev/people`);
  const caught = useJson<{ code: string }>(sentTo && codeUrl(sentTo));
  const attempt = (signIn: () => Promise<void>) => () =>
    void signIn().catch((error: Error) => toast(error.message, 'bad'));

  async function signInAs(email: string) {
    await session.requestCode(email);
    await session.signIn(email, (await getJson<{ code: string }>(codeUrl(email))).code);
  }

  if (sentTo) {
    return (
      <Group title={m.mailbox}>
        {caught && (
          <Row
            icon={Mail}
            title={caught.code}
            detail={m.use}
            onPress={attempt(() => session.signIn(sentTo, caught.code))}
          />
        )}
      </Group>
    );
  }
  return (
    <Group title={m.roles}>
      {people?.map(({ email, fullName, role }) => (
        <Row key={email} title={role} detail={fullName} onPress={attempt(() => signInAs(email))} />
      ))}
    </Group>
  );
}
