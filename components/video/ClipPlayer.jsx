import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';

/** Plays at once, with the system's controls. */
export function ClipPlayer({ uri, label, onFail, style }) {
  const player = useVideoPlayer(uri, (created) => created.play());
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onFail?.());
  return <VideoView aria-label={label} player={player} nativeControls contentFit="contain" style={style} />;
}
