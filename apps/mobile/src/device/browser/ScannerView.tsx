import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import type { ScannerViewProps } from '../DeviceServices';
import { useScanLoop } from '../useScanLoop';
import { closeCamera, openCamera } from './camera';
import { decodeQrCode } from './decodeQrCode';

const VIDEO_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

export function ScannerView({ isActive, onFrameDecoded, onError }: ScannerViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [isPlaying, setIsPlaying] = useState(false);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const controller = new AbortController();
    openCamera().then(
      (stream) => {
        if (controller.signal.aborted || !videoRef.current) return closeCamera(stream);
        controller.signal.addEventListener('abort', () => closeCamera(stream));
        videoRef.current.srcObject = stream;
      },
      (error: Error) => {
        if (!controller.signal.aborted) reportError(error);
      },
    );
    return () => controller.abort();
  }, []);

  useScanLoop(async () => videoRef.current && decodeQrCode(videoRef.current), {
    isActive: isActive && isPlaying,
    onFrameDecoded,
    onError,
  });

  return (
    <video
      ref={videoRef}
      style={VIDEO_STYLE}
      onPlaying={() => setIsPlaying(true)}
      aria-hidden
      autoPlay
      muted
      playsInline
    />
  );
}
