import { LIMITS } from '@tonight/rules/limits';
import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

// 15 MB in 30 s, so a recording fits even if it can't be compressed.
const BITS_A_SECOND = 4_000_000;

/**
 * The live picture. Its ref has `record(onStart)`, which gives the recording's uri once it ends, and `stop()`.
 * `onFail` gets 'denied' or 'unavailable'.
 */
export function Viewfinder({ ref, facing, onReady, onFail }) {
  const camera = useRef(null);
  useImperativeHandle(ref, () => ({
    async record(onStart) {
      onStart();
      // An iPhone would choose HEVC, which many browsers can't play.
      return (await camera.current.recordAsync({ maxDuration: LIMITS.videoSeconds, codec: 'avc1' })).uri;
    },
    stop: () => camera.current.stopRecording(),
  }));
  return (
    <CameraView
      ref={camera}
      mode="video"
      facing={facing}
      videoQuality="720p"
      videoBitrate={BITS_A_SECOND}
      onCameraReady={onReady}
      onMountError={() => onFail('unavailable')}
      style={StyleSheet.absoluteFill}
    />
  );
}
