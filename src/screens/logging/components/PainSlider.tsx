import Slider from '@react-native-community/slider';
import {useId} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {AppText} from '../../../components/AppText';
import {MAX_PAIN_LEVEL, MIN_PAIN_LEVEL} from '../../../constants/limits';
import {useAppTheme} from '../../../themes/appTheme';
import {PAIN_SCALE_COLORS} from '../../../themes/palettes';
import {shadows} from '../../../themes/shadows';

const THUMB_SIZE = 32;
const TRACK_HEIGHT = 8;

const styles = StyleSheet.create({slider: {height: 48}});

interface PainSliderProps {
  level: number | null;
  onChange: (level: number) => void;
}

/** The native slider is transparent and only takes input: it has no gradient track and no unset state. */
export function PainSlider({level, onChange}: PainSliderProps): ReactElement {
  const {t} = useTranslation('logging');
  const {colors} = useAppTheme();
  const gradientId = useId();

  return (
    <View>
      {/* VoiceOver cannot adjust this slider under Fabric; its users have the buttons and the input. */}
      <View accessibilityElementsHidden>
        <View aria-hidden className="absolute inset-0 justify-center px-1">
          <Svg width="100%" height={TRACK_HEIGHT}>
            <Defs>
              <LinearGradient id={gradientId}>
                {PAIN_SCALE_COLORS.map((color, index) => (
                  <Stop
                    key={color}
                    offset={index / (PAIN_SCALE_COLORS.length - 1)}
                    stopColor={color}
                  />
                ))}
              </LinearGradient>
            </Defs>
            <Rect
              width="100%"
              height={TRACK_HEIGHT}
              rx={TRACK_HEIGHT / 2}
              fill={`url(#${gradientId})`}
            />
          </Svg>
        </View>
        {level !== null && (
          <View className="absolute inset-x-4 top-2">
            <View
              className="-ml-4 h-8 w-8 rounded-full"
              style={[
                shadows.thumb,
                {
                  left: `${(level / MAX_PAIN_LEVEL) * 100}%`,
                  backgroundColor: colors.thumb,
                },
              ]}
            />
          </View>
        )}
        <Slider
          accessibilityLabel={t('pain.scale')}
          aria-valuenow={level ?? MIN_PAIN_LEVEL}
          value={level ?? MIN_PAIN_LEVEL}
          minimumValue={MIN_PAIN_LEVEL}
          maximumValue={MAX_PAIN_LEVEL}
          step={1}
          tapToSeek
          onValueChange={onChange}
          // A first tap on level 0 does not change the native value.
          onSlidingComplete={onChange}
          thumbSize={THUMB_SIZE}
          thumbTintColor="transparent"
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          style={styles.slider}
        />
      </View>
      <View className="flex-row justify-between gap-4">
        <AppText variant="secondary" color="textSecondary" className="shrink">
          {t('pain.scaleStart')}
        </AppText>
        <AppText
          variant="secondary"
          color="textSecondary"
          className="shrink text-right">
          {t('pain.scaleEnd')}
        </AppText>
      </View>
    </View>
  );
}
