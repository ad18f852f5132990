import { useEffect, useRef, useState } from 'react';
import type { Permission, Permissioned } from '../../src/device';

export async function browserPermission(name: PermissionName): Promise<Permission> {
  // Not every browser can be asked about every permission.
  const state = await navigator.permissions.query({ name }).then(
    ({ state }) => state,
    () => 'prompt' as const,
  );
  return state === 'prompt' ? 'undecided' : state;
}

const stop = (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop());

export const camera: Permissioned = {
  permission: () => browserPermission('camera'),
  async requestPermission() {
    try {
      stop(await navigator.mediaDevices.getUserMedia({ video: true }));
    } catch (error) {
      // Any other failure, such as having no camera, is for the view to report.
      if ((error as Error).name === 'NotAllowedError') return 'denied';
    }
    return 'granted';
  },
};

export const videoStyle = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

/** Plays a camera in the `<video>` given this ref, for as long as the component is mounted. */
export function useCameraStream(facingMode: 'user' | 'environment') {
  const video = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack>();
  const [hasFailed, setFailed] = useState(false);

  useEffect(() => {
    const opening = (async () => {
      const stream = await navigator.mediaDevices.getUserMedia({ video: { facingMode, width: { ideal: 1280 } } });
      if (video.current) video.current.srcObject = stream;
      setTrack(stream.getVideoTracks()[0]);
      return stream;
    })();
    opening.catch(() => setFailed(true));
    return () => void opening.then(stop, () => {});
  }, [facingMode]);

  return { video, track, hasFailed };
}
