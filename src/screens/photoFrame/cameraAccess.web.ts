import { useEffect, useEffectEvent, useLayoutEffect } from 'react';

/** The preview asks by itself here. expo-camera's own request takes a busy camera for a refusal. */
export const useIsCameraAllowed = (): boolean | null => true;

const STREAM_CHECK_MS = 250;

/**
 * expo-camera neither reports a stream that has ended, nor stops one that arrives after its preview
 * has gone, and gives no way to reach one. So its requests are watched while the preview is mounted.
 */
export function useCameraStream(onStopped: () => void) {
  const reportStop = useEffectEvent(onStopped);
  useLayoutEffect(() => {
    const { mediaDevices } = navigator;
    const { getUserMedia } = mediaDevices;
    const requests: Promise<MediaStream | null>[] = [];
    let latest: MediaStream | undefined;
    mediaDevices.getUserMedia = (constraints) => {
      const request = getUserMedia.call(mediaDevices, constraints);
      requests.push(request.then((stream) => (latest = stream)).catch(() => null));
      return request;
    };
    // Asked rather than listened for, since not every way of ending fires an event.
    const check = setInterval(() => {
      const [track] = latest?.getVideoTracks() ?? [];
      if (track?.readyState === 'ended' || track?.muted) reportStop();
    }, STREAM_CHECK_MS);
    return () => {
      clearInterval(check);
      mediaDevices.getUserMedia = getUserMedia;
      for (const request of requests) {
        void request.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
      }
    };
  }, []);
}

/** expo-camera says that it is ready before the first frame, when a shot would still fail. */
export function useCameraReady({ onReady }: { onReady: () => void }) {
  useEffect(() => {
    const listener = ({ target }: Event) => target instanceof HTMLVideoElement && onReady();
    document.addEventListener('canplaythrough', listener, true);
    return () => document.removeEventListener('canplaythrough', listener, true);
  }, [onReady]);
  return undefined;
}
