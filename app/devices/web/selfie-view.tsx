import { useEffect } from 'react';
import type { SelfieViewProps } from '../../src/device';
import { useCameraStream, videoStyle } from './camera';
import { shrunkPhoto } from './pick-files';

export function SelfieView({ facing, onReady, onUnavailable }: SelfieViewProps) {
  const { video, hasFailed } = useCameraStream(facing === 'front' ? 'user' : 'environment');
  useEffect(() => void (hasFailed && onUnavailable()), [hasFailed, onUnavailable]);
  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      onPlaying={({ currentTarget }) => onReady({ capture: () => shrunkPhoto(currentTarget) })}
      style={{ ...videoStyle, transform: facing === 'front' ? 'scaleX(-1)' : undefined }}
    />
  );
}
