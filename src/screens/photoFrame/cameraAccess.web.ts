import { useEffect, useLayoutEffect } from 'react';

/** The preview asks by itself here. expo-camera's own request takes a busy camera for a refusal. */
export const useIsCameraAllowed = (): boolean | null => true;

/**
 * expo-camera never stops a stream that arrives after its preview has gone, and gives no way to
 * reach one. So its requests are watched for as long as the preview is mounted.
 */
export function useCameraRelease() {
  useLayoutEffect(() => {
    const { mediaDevices } = navigator;
    const { getUserMedia } = mediaDevices;
    const requests: Promise<MediaStream | null>[] = [];
    mediaDevices.getUserMedia = (constraints) => {
      const request = getUserMedia.call(mediaDevices, constraints);
      requests.push(request.catch(() => null));
      return request;
    };
    return () => {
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
