import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {useAppTheme} from '../../../themes/appTheme';
import {TONE_ROLES} from '../../../themes/tones';
import {getPainBand, PAIN_BAND_TONES} from '../painLevels';

export function PainLevelTile({level}: {level: number}): ReactElement {
  const {colors} = useAppTheme();
  const {foreground, background} =
    TONE_ROLES[PAIN_BAND_TONES[getPainBand(level)]];
  return (
    <View
      className="h-11 w-11 items-center justify-center rounded-tile"
      style={{backgroundColor: colors[background]}}>
      <AppText variant="heading" color={foreground} isScaleCapped>
        {level}
      </AppText>
    </View>
  );
}
