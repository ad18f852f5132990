import { useEffect } from 'react';
import { photo } from '../../../e2e/photo';
import { memoryDevice } from '../support/memory-device';

const granted = { permission: async () => 'granted', requestPermission: async () => 'granted' };

const shutter = { capture: async () => photo };

function SelfieView({ onReady }) {
  useEffect(() => onReady(shutter), [onReady]);
  return null;
}

/** Stands in for a phone's hardware. `surroundings` is what that hardware would find. */
export function testPhone(address) {
  const surroundings = {
    barcode: undefined,
    document: undefined,
    tappedPush: undefined,
    position: undefined,
    shared: [],
  };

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
    push: {
      ...granted,
      canUse: () => false,
      onTap(listener) {
        listener(surroundings.tappedPush);
        return () => {};
      },
    },
    locator: { ...granted, position: async () => surroundings.position },
    camera: granted,
    SelfieView,
    hasCameraApp: true,
    pickPhoto: async () => photo,
    pickDocument: async () => surroundings.document,
    ScannerView,
    signal: () => {},
    DatePicker: () => null,
    share: async (file) => void surroundings.shared.push(file),
  };
}
