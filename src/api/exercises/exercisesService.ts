import {HttpStatusCode, type AxiosInstance} from 'axios';

import type {ExerciseLibrary} from '../../types/exercises';
import type {components} from '../schema';

export interface VideoUrls {
  videoUrl: string;
  posterUrl: string;
}

/** Returns null if `etag` is still current. */
export async function fetchExerciseLibrary(
  http: AxiosInstance,
  etag?: string,
): Promise<ExerciseLibrary | null> {
  const response = await http.get<components['schemas']['ExerciseList']>(
    '/exercises',
    {
      headers: {'If-None-Match': etag},
      validateStatus: status =>
        status === HttpStatusCode.Ok || status === HttpStatusCode.NotModified,
    },
  );
  return response.status === HttpStatusCode.NotModified
    ? null
    : {etag: response.headers.etag, exercises: response.data.exercises};
}

export function getVideoUrls(apiUrl: string, videoId: string): VideoUrls {
  const videoUrl = `${apiUrl}/exercises/videos/${videoId}`;
  return {videoUrl, posterUrl: `${videoUrl}/poster`};
}
