import { isScannedCode, useObjectOutput, type CameraOutput, type ScannedObjectType } from 'react-native-vision-camera';

/** iOS reads UPC-A as EAN-13. The array is constant, since a new one rebuilds the output. */
const types: ScannedObjectType[] = ['ean-13', 'ean-8', 'upc-e', 'itf-14', 'code-39', 'code-128', 'qr', 'data-matrix'];

/** iOS has a reader of its own. Android's is in `use-code-output.android.ts`. */
export const useCodeOutput = (onRead: (code: string) => void): CameraOutput =>
  useObjectOutput({
    types,
    onObjectsScanned(objects) {
      const code = objects.find(isScannedCode)?.value;
      if (code) onRead(code);
    },
  });
