import type { Input } from '@erp/domain/contract';
import { languages } from '@erp/domain/core/text';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useDownload } from '../../kit/use-command';
import { Group } from '../../ui/group';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { reportWords } from './routes';

const ownNames = { vi: 'Tiếng Việt', en: 'English' };

/** A screen's tool that exports a PDF, and the sheet in which it asks for the language. */
export function usePdfTool<Name extends 'finance/profitAndLossPdf' | 'statements/pdf'>(name: Name, input: Input<Name>) {
  const { run, isBusy } = useDownload(name);
  const [isAsking, setAsking] = useState(false);
  const sheet = isAsking && (
    <Sheet title={reportWords.sharePdf} onClose={() => setAsking(false)}>
      <Group>
        {languages.map((language) => (
          <Row
            key={language}
            title={ownNames[language]}
            onPress={() => {
              setAsking(false);
              run({ ...input, language });
            }}
          />
        ))}
      </Group>
    </Sheet>
  );
  return { tool: { label: reportWords.sharePdf, icon: Share, isBusy, onPress: () => setAsking(true) }, sheet };
}
