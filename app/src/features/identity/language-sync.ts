import { useEffect, useRef } from 'react';
import { useClient, useIsOnline, useMember } from '../../data/use-client';
import { useLanguage } from '../../ui/language';

/** Tells the server which language to push in. Once for each change here, so that two devices do not take turns. */
export default function LanguageSync() {
  const client = useClient();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const told = useRef(useMember().user.language);

  useEffect(() => {
    if (!isOnline || told.current === language) return;
    client.write('me/save', { language }).then(
      () => (told.current = language),
      () => {},
    );
  }, [client, language, isOnline]);
  return null;
}
