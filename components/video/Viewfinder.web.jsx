import { SECOND_MS } from '@tonight/rules/durations';
import { LIMITS } from '@tonight/rules/limits';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

// Browsers have no compressor, so they record small: about 6 MB in 30 s.
const BITS_A_SECOND = 1_500_000;
// H.264 first, since an iPhone plays no WebM.
const FORMATS = ['video/mp4;codecs=avc1,mp4a.40.2', 'video/webm;codecs=vp8,opus', 'video/mp4'];
const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' };

const release = (stream) => stream?.getTracks().forEach((track) => track.stop());
const openCamera = async (facing) =>
  navigator.mediaDevices.getUserMedia({
    audio: true,
    video: { facingMode: facing === 'front' ? 'user' : 'environment' },
  });

export function Viewfinder({ ref, facing, onReady, onFail }) {
  const picture = useRef(null);
  const recorder = useRef(null);
  const refuse = useEffectEvent((error) => onFail(error.name === 'NotAllowedError' ? 'denied' : 'unavailable'));

  useEffect(() => {
    const video = picture.current;
    let wanted = true;
    openCamera(facing).then(
      (stream) => (wanted ? (video.srcObject = stream) : release(stream)),
      (error) => wanted && refuse(error),
    );
    return () => {
      wanted = false;
      release(video.srcObject);
    };
  }, [facing]);

  useImperativeHandle(ref, () => ({
    record: (onStart) =>
      new Promise((resolve, reject) => {
        const mimeType = FORMATS.find((format) => MediaRecorder.isTypeSupported(format));
        const take = new MediaRecorder(picture.current.srcObject, { mimeType, videoBitsPerSecond: BITS_A_SECOND });
        let cutOff;
        take.onstart = () => {
          cutOff = setTimeout(() => take.stop(), LIMITS.videoSeconds * SECOND_MS);
          onStart();
        };
        take.onstop = () => clearTimeout(cutOff);
        take.ondataavailable = ({ data }) => resolve(URL.createObjectURL(data));
        take.onerror = reject;
        take.start();
        recorder.current = take;
      }),
    stop: () => recorder.current.stop(),
  }));

  const mirror = facing === 'front' && { transform: 'scaleX(-1)' };
  return (
    <video ref={picture} aria-hidden autoPlay muted playsInline onPlaying={onReady} style={{ ...FILL, ...mirror }} />
  );
}
