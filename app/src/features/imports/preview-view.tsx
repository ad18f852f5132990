import type { Input } from '@erp/domain/contract';
import { numberText } from '@erp/domain/core/format';
import { msg } from '@erp/domain/core/text';
import type { Preview, Remark } from '@erp/domain/imports/contract';
import { useState } from 'react';
import { toneIcons } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { Group } from '../../ui/group';
import { Chips } from '../../ui/inputs/choices';
import { joined } from '../../ui/language';
import { LongGroup } from '../../ui/long-group';
import { Fact, Row } from '../../ui/row';
import type { Tone } from '../../ui/theme';
import { ColumnMatch, ColumnSheet } from './column-match';

const m = {
  sheet: msg('Trang tính', 'Sheet'),
  row: msg('Dòng {row}', 'Row {row}'),
  errors: msg('{count} lỗi cần sửa', '{count} errors to mend', '1 error to mend'),
  warnings: msg('Nên xem lại', 'Worth a look'),
  totals: msg('Số liệu đối chiếu', 'Control totals'),
  created: msg('Thêm mới', 'New'),
  updated: msg('Thay đổi', 'Changed'),
  unchanged: msg('Đã có, giữ nguyên', 'Already there, unchanged'),
  skipped: msg('Dòng bỏ qua', 'Rows passed over'),
  first: msg('{count} mục đầu', 'the first {count}'),
};

type Choices = Partial<Input<'imports/preview'>>;

interface Props {
  input: Input<'imports/preview'>;
  answer: Preview;
  onChoose(choices: Choices): void;
}

/** An answered question stays in view, so that the answer can be changed. */
function Questions({ input, answer, onChoose }: Props) {
  const [answered, setAnswered] = useState<Preview['questions']>([]);
  const open = answer.questions.filter((question) => !answered.some((each) => each.input === question.input));
  return [...answered, ...open].map((question) => (
    <Banner key={question.input} tone={input[question.input] ? 'good' : 'warning'} label={question.message}>
      <Chips
        label={question.message}
        options={question.options}
        value={input[question.input]}
        onChange={(value) => {
          if (open.includes(question)) setAnswered([...answered, question]);
          onChoose({ [question.input]: value });
        }}
      />
    </Banner>
  ));
}

function Changes({ preview, of }: { preview: Preview; of: 'created' | 'updated' }) {
  const changes = preview.changes.filter(({ isNew }) => isNew === (of === 'created'));
  const describe = ({ title, values }: Preview['changes'][number]) =>
    values
      .filter(({ value, before }) => before !== undefined || value !== title)
      .map(({ label, value, before }) => `${label}: ${before === undefined ? '' : `${before} → `}${value}`);
  return (
    <LongGroup
      title={joined(m[of], changes.length < preview[of] && m.first({ count: changes.length }))}
      items={changes}
      rowOf={(change) => <Row title={change.title} detail={joined(...describe(change))} isUnclipped />}
    />
  );
}

export function PreviewView(props: Props) {
  const { input, answer: preview, onChoose } = props;
  const [heading, setHeading] = useState<string>();

  const remarkRow = (tone: Tone) =>
    function RemarkRow({ row, column, message }: Remark) {
      const onPress = column ? () => setHeading(column) : undefined;
      return (
        <Row
          icon={toneIcons[tone]}
          iconTone={tone}
          title={joined(m.row({ row }), column)}
          detail={message}
          onPress={onPress}
          isUnclipped
        />
      );
    };

  return (
    <>
      {preview.sheets.length > 1 && (
        <Group padded title={m.sheet}>
          <Chips
            label={m.sheet}
            options={Object.fromEntries(preview.sheets.map((name) => [name, name]))}
            value={preview.sheet}
            onChange={(sheet) => onChoose({ sheet, mapping: undefined })}
          />
        </Group>
      )}
      <Questions {...props} />
      {!preview.questions.length && (
        <LongGroup title={m.errors({ count: preview.errorCount })} items={preview.errors} rowOf={remarkRow('bad')} />
      )}
      <LongGroup title={m.warnings} items={preview.warnings} rowOf={remarkRow('warning')} />
      {!preview.errorCount && (
        <Group title={m.totals}>
          {(['created', 'updated', 'unchanged'] as const).map((key) => (
            <Fact key={key} label={m[key]} value={numberText(preview[key])} />
          ))}
          {preview.totals.map((total) => (
            <Fact key={total.label} isStrong {...total} />
          ))}
        </Group>
      )}
      <ColumnMatch preview={preview} onCorrect={setHeading} />
      <Changes preview={preview} of="updated" />
      <Changes preview={preview} of="created" />
      <LongGroup title={m.skipped} items={preview.skipped} rowOf={remarkRow('quiet')} />
      {heading !== undefined && (
        <ColumnSheet
          {...{ preview, heading }}
          onChange={(changes) => onChoose({ mapping: { ...input.mapping, ...changes } })}
          onClose={() => setHeading(undefined)}
        />
      )}
    </>
  );
}
