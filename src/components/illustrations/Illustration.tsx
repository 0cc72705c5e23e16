import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';

import {useAppTheme} from '../../themes/appTheme';
import {
  CareScene,
  DiaryScene,
  GoalScene,
  MailScene,
  OfflineScene,
  SunriseScene,
  UmbrellaScene,
} from './scenes';

const SCENES = {
  diary: DiaryScene,
  sunrise: SunriseScene,
  care: CareScene,
  goal: GoalScene,
  mail: MailScene,
  offline: OfflineScene,
  error: UmbrellaScene,
};

export type IllustrationName = keyof typeof SCENES;

interface IllustrationProps {
  name: IllustrationName;
  height?: number;
}

export function Illustration({
  name,
  height = 132,
}: IllustrationProps): ReactElement {
  const {colors} = useAppTheme();
  const Scene = SCENES[name];
  return (
    <View aria-hidden>
      <Svg width="100%" height={height} viewBox="0 0 220 140">
        <Path
          d="M38 86C28 48 60 10 108 8c44-2 80 22 80 64 0 40-30 62-76 62-40 0-66-16-74-48z"
          fill={colors.primaryContainer}
        />
        <Circle cx={24} cy={52} r={4} fill={colors.chartBar} />
        <Circle cx={199} cy={98} r={5} fill={colors.primaryContainer} />
        <Circle cx={192} cy={30} r={3} fill={colors.chartLine} />
        <Scene colors={colors} />
      </Svg>
    </View>
  );
}
