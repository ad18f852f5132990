import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import { useEffect, useRef } from 'react';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';
import type { ScannerViewProps } from '../../src/device';
import { useCameraStream, videoStyle } from './camera';

const FRAME_PAUSE_MS = 80;

// By default the decoder is fetched from a CDN, which an offline warehouse cannot reach.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

const detector = new BarcodeDetector({
  formats: ['ean_13', 'ean_8', 'upc_a', 'upc_e', 'itf', 'code_39', 'code_128', 'qr_code', 'data_matrix'],
});

export default function ScannerView(props: ScannerViewProps) {
  const { video, track, hasFailed } = useCameraStream('environment');
  const latest = useRef(props);
  useEffect(() => void (latest.current = props));
  useEffect(() => void (hasFailed && latest.current.onUnavailable()), [hasFailed]);

  useEffect(() => {
    // A laptop has no torch.
    track?.applyConstraints({ advanced: [{ torch: props.torch } as MediaTrackConstraintSet] }).catch(() => {});
  }, [track, props.torch]);

  useEffect(() => {
    let isRunning = true;
    async function readFrames() {
      while (isRunning) {
        const frame = video.current;
        const codes = frame && frame.readyState >= frame.HAVE_CURRENT_DATA ? await detector.detect(frame) : [];
        if (isRunning && codes[0]) latest.current.onRead(codes[0].rawValue);
        await new Promise((resolve) => setTimeout(resolve, FRAME_PAUSE_MS));
      }
    }
    readFrames().catch(() => isRunning && latest.current.onUnavailable());
    return () => void (isRunning = false);
  }, [video]);

  return <video ref={video} aria-hidden autoPlay muted playsInline style={videoStyle} />;
}
