import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {useAppTheme} from '../../../themes/appTheme';
import type {Figure} from '../describeFigures';

/** Below this window width, three tiles fit in a row only with smaller labels. */
const MIN_FULL_LABEL_WIDTH = 360;

export function FigureTiles({
  figures,
}: {
  figures: readonly Figure[];
}): ReactElement {
  const {colors} = useAppTheme();
  const isNarrow = useWindowDimensions().width < MIN_FULL_LABEL_WIDTH;
  const labelVariant = isNarrow ? 'caption' : 'secondary';
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {figures.map(({label, value, comparison}) => (
        <View
          key={label}
          accessible
          className="min-w-[30%] max-w-full grow rounded-field px-2 py-2.5"
          style={{backgroundColor: colors.surfaceVariant}}>
          <AppText variant="headline">{value ?? '–'}</AppText>
          <AppText variant={labelVariant}>{label}</AppText>
          {comparison && (
            <AppText variant={labelVariant} color="textSecondary">
              {comparison}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}
