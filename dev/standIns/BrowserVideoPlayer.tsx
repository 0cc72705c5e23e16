import type {ReactElement} from 'react';

import type {VideoPlayerProps} from '../../src/types/adapters';

export function BrowserVideoPlayer({
  url,
  accessibilityLabel,
  onLoad,
  onError,
}: VideoPlayerProps): ReactElement {
  return (
    <video
      className="video-player"
      src={url}
      aria-label={accessibilityLabel}
      autoPlay
      controls
      playsInline
      onLoadedData={() => onLoad()}
      onError={() => onError()}
    />
  );
}
