import { msg } from '@erp/domain/core/text';
import { useClient } from '../../data/use-client';
import { Chips } from '../../ui/inputs/choices';
import { useLanguage } from '../../ui/language';

export const languageLabel = msg('Ngôn ngữ', 'Language');

export function LanguageChoice() {
  const { session } = useClient();
  return (
    <Chips
      label={languageLabel}
      options={{ vi: 'Tiếng Việt', en: 'English' }}
      value={useLanguage()}
      onChange={(language) => void session.update({ language })}
    />
  );
}
