import { useEffect } from 'react';
import { memoryDevice } from '../support/memory-device';

const granted = { permission: async () => 'granted', requestPermission: async () => 'granted' };

/** Stands in for a phone's hardware. `surroundings` is what that hardware would find. */
export function testPhone(address) {
  const surroundings = { barcode: undefined, shared: [] };

  function ScannerView({ onRead }) {
    useEffect(() => {
      const frames = setInterval(() => surroundings.barcode && onRead(surroundings.barcode), 30);
      return () => clearInterval(frames);
    });
    return null;
  }

  return {
    ...memoryDevice(address),
    surroundings,
    camera: granted,
    ScannerView,
    signal: () => {},
    DatePicker: () => null,
    share: async (file) => void surroundings.shared.push(file),
  };
}
