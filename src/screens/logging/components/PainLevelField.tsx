import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {FieldError} from '../../../components/FieldError';
import {NumberInput} from '../../../components/form/NumberInput';
import {IconButton} from '../../../components/IconButton';
import {MAX_PAIN_LEVEL, MIN_PAIN_LEVEL} from '../../../constants/limits';
import {useAppTheme} from '../../../themes/appTheme';
import {TONE_ROLES} from '../../../themes/tones';
import {getPainBand, PAIN_BAND_TONES, parsePainLevel} from '../painLevels';
import {PainSlider} from './PainSlider';

interface PainLevelFieldProps {
  /** The typed text, which can be empty or out of range. */
  value: string;
  onChange: (value: string) => void;
  errorMessage?: string;
}

export function PainLevelField({
  value,
  onChange,
  errorMessage,
}: PainLevelFieldProps): ReactElement {
  const {t} = useTranslation('logging');
  const {colors} = useAppTheme();
  const level = parsePainLevel(value);
  const {foreground, background} =
    TONE_ROLES[
      level === null ? 'neutral' : PAIN_BAND_TONES[getPainBand(level)]
    ];

  function setLevel(newLevel: number): void {
    onChange(String(newLevel));
  }

  return (
    <View className="gap-1 pb-1">
      <View className="flex-row items-center justify-center gap-7">
        <IconButton
          label={t('pain.decrease')}
          icon={Minus}
          diameter={56}
          disabled={level === MIN_PAIN_LEVEL}
          onPress={() => setLevel(level === null ? MIN_PAIN_LEVEL : level - 1)}
        />
        <View
          className="h-[104px] w-[104px] rounded-full"
          style={{backgroundColor: colors[background]}}>
          <NumberInput
            label={t('pain.level')}
            value={value}
            onChangeText={onChange}
            placeholder="?"
            className="h-full w-full text-center font-rubik-semibold text-input-display"
            style={{color: colors[foreground]}}
          />
        </View>
        <IconButton
          label={t('pain.increase')}
          icon={Plus}
          diameter={56}
          disabled={level === MAX_PAIN_LEVEL}
          onPress={() => setLevel((level ?? MIN_PAIN_LEVEL) + 1)}
        />
      </View>
      <View accessible>
        <AppText variant="heading" className="text-center">
          {level === null
            ? t('pain.unsetTitle')
            : t(`pain.bands.${getPainBand(level)}`)}
        </AppText>
        <AppText
          variant="secondary"
          color="textSecondary"
          className="text-center">
          {level === null
            ? t('pain.unsetHint')
            : t('pain.descriptions', {returnObjects: true})[level]}
        </AppText>
      </View>
      <PainSlider level={level} onChange={setLevel} />
      <FieldError message={errorMessage} />
    </View>
  );
}
