import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Video from 'react-native-video';

import type {VideoPlayerProps} from '../types/adapters';

export function VideoPlayer({
  url,
  accessibilityLabel,
  onLoad,
  onError,
}: VideoPlayerProps): ReactElement {
  return (
    <Video
      source={{uri: url}}
      accessibilityLabel={accessibilityLabel}
      controls
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      style={StyleSheet.absoluteFill}
      onLoad={onLoad}
      onError={onError}
    />
  );
}
