import {useFocusEffect} from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Play from 'lucide-react-native/icons/play';
import VideoOff from 'lucide-react-native/icons/video-off';
import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';

import {LoadingState} from '../../../components/LoadingState';
import {Notice} from '../../../components/Notice';
import {Touchable} from '../../../components/Touchable';
import {useAdapters} from '../../../contexts/AdaptersContext';
import {useVideoUrls} from '../../../hooks/exercises/useVideoUrls';
import {useSyncStatus} from '../../../hooks/sync/useSyncStatus';
import {useAppTheme} from '../../../themes/appTheme';

type VideoStatus = 'idle' | 'loading' | 'loaded' | 'failed';

interface ExerciseVideoProps {
  videoId: string;
  title: string;
}

const FRAME_CLASSES =
  'aspect-video w-full items-center justify-center overflow-hidden rounded-tile';

/** Downloads the video only after a tap on its poster. */
export function ExerciseVideo({
  videoId,
  title,
}: ExerciseVideoProps): ReactElement {
  const {t} = useTranslation(['exercises', 'common']);
  const {colors} = useAppTheme();
  const {VideoPlayer} = useAdapters();
  const {videoUrl, posterUrl} = useVideoUrls(videoId);
  const {isOnline} = useSyncStatus();
  const [status, setStatus] = useState<VideoStatus>('idle');
  const frameStyle = {backgroundColor: colors.surfaceVariant};

  // The screen stays mounted under the guided player, where the video would keep playing.
  useFocusEffect(useCallback(() => () => setStatus('idle'), []));

  if (!isOnline && status !== 'loaded') {
    return (
      <Notice
        icon={VideoOff}
        title={t('video.offlineTitle')}
        message={t('video.offlineMessage')}
      />
    );
  }
  if (status === 'failed') {
    return (
      <Notice
        isAlert
        tone="trigger"
        icon={CircleAlert}
        message={t('video.error')}
        action={{
          label: t('common:actions.retry'),
          onPress: () => setStatus('loading'),
        }}
      />
    );
  }
  if (status === 'idle') {
    return (
      <Touchable
        label={t('video.play')}
        onPress={() => setStatus('loading')}
        className={FRAME_CLASSES}
        style={frameStyle}>
        <Image
          source={{uri: posterUrl}}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
        <View
          className="h-16 w-16 items-center justify-center rounded-full"
          style={{backgroundColor: colors.surface}}>
          <Play size={26} color={colors.primary} fill={colors.primary} />
        </View>
      </Touchable>
    );
  }
  return (
    <View className={FRAME_CLASSES} style={frameStyle}>
      <VideoPlayer
        url={videoUrl}
        accessibilityLabel={t('video.label', {title})}
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
      />
      {status === 'loading' && (
        <View className="absolute inset-0 justify-center" style={frameStyle}>
          <LoadingState message={t('video.loading')} />
        </View>
      )}
    </View>
  );
}
