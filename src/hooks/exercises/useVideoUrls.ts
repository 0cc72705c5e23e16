import {
  getVideoUrls,
  type VideoUrls,
} from '../../api/exercises/exercisesService';
import {useAdapters} from '../../contexts/AdaptersContext';

export function useVideoUrls(videoId: string): VideoUrls {
  return getVideoUrls(useAdapters().apiUrl, videoId);
}
