import { msg } from '@erp/domain/core/text';
import type { Preview } from '@erp/domain/imports/contract';
import { Group } from '../../ui/group';
import { Chips } from '../../ui/inputs/choices';
import { LongGroup } from '../../ui/long-group';
import { Fact, Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { Txt } from '../../ui/txt';

const m = {
  matched: msg('Cột trong tệp được nhập vào', 'Where the file’s columns go'),
  correct: msg('Chạm vào một cột để sửa.', 'Tap a column to correct it.'),
  leftOut: msg('Cột không nhập', 'Columns left out'),
  holds: msg('Cột này chứa gì?', 'What does this column hold?'),
  leaveOut: msg('Không nhập cột này', 'Leave this column out'),
};

const fieldOf = ({ fields, mapping }: Preview, heading: string) => fields.find(({ key }) => mapping[key] === heading);

export function ColumnMatch({ preview, onCorrect }: { preview: Preview; onCorrect(heading: string): void }) {
  const leftOut = preview.headings.filter((heading) => !fieldOf(preview, heading));
  return (
    <>
      {leftOut.length < preview.headings.length && (
        <Group title={m.matched} footnote={m.correct}>
          {preview.headings.map((heading) => (
            <Fact
              key={heading}
              label={heading}
              value={fieldOf(preview, heading)?.label}
              onPress={() => onCorrect(heading)}
            />
          ))}
        </Group>
      )}
      <LongGroup
        title={m.leftOut}
        items={leftOut}
        rowOf={(heading) => <Row title={heading} onPress={() => onCorrect(heading)} />}
      />
    </>
  );
}

interface SheetProps {
  preview: Preview;
  heading: string;
  onChange(changes: Preview['mapping']): void;
  onClose(): void;
}

export function ColumnSheet({ preview, heading, onChange, onClose }: SheetProps) {
  const current = fieldOf(preview, heading)?.key;
  function choose(key: string) {
    onClose();
    onChange({ ...(current && { [current]: null }), ...(key !== 'none' && { [key]: heading }) });
  }
  return (
    <Sheet title={heading} onClose={onClose}>
      <Txt color="quiet">{m.holds}</Txt>
      <Chips<string>
        label={m.holds}
        options={{ none: m.leaveOut, ...Object.fromEntries(preview.fields.map(({ key, label }) => [key, label])) }}
        value={current ?? 'none'}
        onChange={choose}
      />
    </Sheet>
  );
}
