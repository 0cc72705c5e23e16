import compact from 'lodash/compact';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Vibration} from 'react-native';

import {useAnnouncement} from '../../../components/useAnnouncement';
import {useAdapters} from '../../../contexts/AdaptersContext';
import type {Exercise} from '../../../types/exercises';
import type {Playback} from './usePlayback';

const VIBRATION_MS = 120;

/** Keeps the screen on while playing, and signals each step by vibration and screen reader. */
export function useHandsFreeCues(
  {steps, stepTimings}: Exercise,
  {status, stepIndex}: Playback,
): void {
  const {t} = useTranslation('exercises');
  const {keepAwake} = useAdapters();
  const isFinished = status === 'finished';
  const {breathingPace} = stepTimings[stepIndex];
  const stepAnnouncement = compact([
    t('player.announcement', {
      number: stepIndex + 1,
      count: steps.length,
      text: steps[stepIndex],
    }),
    breathingPace && t('player.pace', breathingPace),
  ]).join(' ');

  useAnnouncement(isFinished ? t('player.finishedMessage') : stepAnnouncement);

  useEffect(() => {
    Vibration.vibrate(VIBRATION_MS);
  }, [stepIndex, isFinished]);

  useEffect(() => {
    if (status === 'playing') {
      return keepAwake.acquireWakeLock();
    }
  }, [keepAwake, status]);
}
