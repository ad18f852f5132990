import { contract, type Output } from '@erp/domain/contract';
import { numberText } from '@erp/domain/core/format';
import { msg } from '@erp/domain/core/text';
import { importKind, importKinds, type ImportKind } from '@erp/domain/imports/kinds';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileDown from 'lucide-react-native/icons/file-down';
import { useState } from 'react';
import type { PropsOf } from '../../kit/routes';
import { Screen } from '../../kit/screen';
import { useCommand, useDownload } from '../../kit/use-command';
import { useGo } from '../../kit/use-go';
import { Button, type Action } from '../../ui/button';
import { Empty } from '../../ui/states';
import { ChosenFile } from './chosen-file';
import { ImportProgress } from './import-progress';
import { kindGuides } from './kind-guides';
import { PreviewView } from './preview-view';
import { importWords, type importRoutes } from './routes';
import { useFileReading } from './use-file-reading';

const m = {
  how: msg(
    'Dùng nguyên tệp Excel hoặc CSV xuất từ KiotViet, Sapo, MISA, Odoo, hay bảng của bạn. Bạn sẽ được xem trước khi lưu.',
    'Use an Excel or CSV file as it is, from KiotViet, Sapo, MISA, Odoo or your own sheets. You see a preview before anything is saved.',
  ),
  rows: msg('{shown} dòng dữ liệu', '{shown} rows of data'),
  oneRow: msg('1 dòng dữ liệu', '1 row of data'),
  commit: msg('Nhập {shown} mục', 'Import {shown} records'),
  commitOne: msg('Nhập 1 mục', 'Import 1 record'),
  answerFirst: msg('Hãy trả lời câu hỏi ở trên', 'Answer the question above'),
  chooseMended: msg('Chọn tệp đã sửa', 'Choose the mended file'),
  nothingNew: msg('Không có gì mới để nhập', 'Nothing new to import'),
  imported: msg('Đã nhập xong', 'Imported'),
  outcome: msg('Đã thêm {created} và cập nhật {updated}.', '{created} added and {updated} changed.'),
  done: msg('Xong', 'Done'),
};

function Introduction({ kind }: { kind: ImportKind }) {
  const { run, isBusy } = useDownload('imports/template');
  return (
    <Empty icon={kindGuides[kind].icon} title={kindGuides[kind].holds} detail={m.how}>
      <Button
        kind="plain"
        icon={FileDown}
        label={contract['imports/template'].title}
        isBusy={isBusy}
        onPress={() => run({ kind })}
      />
    </Empty>
  );
}

export default function ImportScreen(params: PropsOf<typeof importRoutes.kind>) {
  const go = useGo();
  const kind = importKind.safeParse(params.kind).data ?? 'items';
  const reading = useFileReading('imports/preview', ['xlsx', 'xls', 'csv']);
  const committing = useCommand('imports/commit');
  const [outcome, setOutcome] = useState<Output<'imports/commit'>>();
  const { read, isBusy } = reading;
  const screen = { title: importKinds[kind].label, subtitle: contract['imports/commit'].title };
  const choose = () => void reading.choose((fileId) => ({ fileId, kind }));

  function nextStep(): Action {
    if (!read) return { label: reading.fileName ? importWords.chooseAnother : importWords.chooseFile, onPress: choose };
    const { questions, errorCount, created, updated } = read.answer;
    if (questions.length) return { label: m.answerFirst, isDisabled: true };
    if (errorCount) return { label: m.chooseMended, onPress: choose };
    if (!created && !updated) return { label: m.nothingNew, isDisabled: true };
    const commit = async () => {
      const result = (await committing.run(read.input))?.result;
      if (result?.committed) setOutcome(result);
      // The company's records have changed since the preview.
      else if (result) await reading.readAgain(read.input);
    };
    const count = created + updated;
    return { label: count === 1 ? m.commitOne : m.commit({ shown: numberText(count) }), onPress: () => void commit() };
  }

  if (outcome) {
    const detail = m.outcome({ created: numberText(outcome.created), updated: numberText(outcome.updated) });
    return (
      <Screen {...screen} action={{ label: m.done, onPress: go.back }}>
        <Empty icon={CircleCheck} tone="good" title={m.imported} detail={detail} />
      </Screen>
    );
  }
  const rowCount =
    read && (read.answer.rowCount === 1 ? m.oneRow : m.rows({ shown: numberText(read.answer.rowCount) }));
  return (
    <Screen {...screen} action={{ ...nextStep(), isBusy: isBusy || committing.isBusy }}>
      {read && committing.isBusy ? (
        <ImportProgress fileId={read.input.fileId} />
      ) : (
        <>
          <ChosenFile reading={reading} detail={rowCount} onChange={choose} />
          {read && (
            <PreviewView
              {...read}
              onChoose={(choices) => void (isBusy || reading.readAgain({ ...read.input, ...choices }))}
            />
          )}
          {!read && !isBusy && <Introduction kind={kind} />}
        </>
      )}
    </Screen>
  );
}
