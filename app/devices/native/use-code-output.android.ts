import type { CameraOutput } from 'react-native-vision-camera';
import { useBarcodeScannerOutput, type TargetBarcodeFormat } from 'react-native-vision-camera-barcode-scanner';

/** Constant, since a new array rebuilds the output. */
const barcodeFormats: TargetBarcodeFormat[] = [
  'ean-13',
  'ean-8',
  'upc-a',
  'upc-e',
  'itf',
  'code-39',
  'code-128',
  'qr-code',
  'data-matrix',
];

export const useCodeOutput = (onRead: (code: string) => void): CameraOutput =>
  useBarcodeScannerOutput({
    barcodeFormats,
    onBarcodeScanned: ([barcode]) => barcode?.rawValue && onRead(barcode.rawValue),
    // One frame that could not be read is followed by the next.
    onError: () => {},
  });
