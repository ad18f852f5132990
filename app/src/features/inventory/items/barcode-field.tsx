import type { Input } from '@erp/domain/contract';
import { readGs1, withoutSymbology } from '@erp/domain/inventory/gs1';
import { shortGtin } from '@erp/domain/inventory/gtin';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState } from 'react';
import { useField, type Binding } from '../../../kit/fields';
import { useFormat } from '../../../kit/use-format';
import { IconButton } from '../../../ui/button';
import { TextBox } from '../../../ui/inputs/field';
import { Sheet } from '../../../ui/sheet';
import { stockWords } from '../labels';
import { Scanner } from '../scanner';

export function BarcodeField(binding: Binding<Input<'items/save'>>) {
  const field = useField(binding);
  const { today } = useFormat();
  const [isScanning, setScanning] = useState(false);
  if (!field) return null;

  const take = async (code: string) => {
    const gtin = readGs1(code, today).data?.gtin;
    field.onChange(gtin ? shortGtin(gtin) : withoutSymbology(code));
    setScanning(false);
    return true;
  };

  return (
    <>
      <TextBox
        {...field}
        value={field.value as string | null}
        autoCapitalize="none"
        // A keyboard scanner ends with Enter, which must not save a half-filled form.
        onSubmit={undefined}
        end={
          !field.isDisabled && (
            <IconButton label={stockWords.scan} icon={ScanBarcode} onPress={() => setScanning(true)} />
          )
        }
      />
      {isScanning && (
        <Sheet title={field.label} onClose={() => setScanning(false)}>
          <Scanner onScan={take} />
        </Sheet>
      )}
    </>
  );
}
