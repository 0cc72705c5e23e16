import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {useAppTheme} from '../../../themes/appTheme';
import type {Figure} from '../describeFigures';

export function FigureTiles({
  figures,
}: {
  figures: readonly Figure[];
}): ReactElement {
  const {colors} = useAppTheme();
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {figures.map(({label, value, comparison}) => (
        <View
          key={label}
          accessible
          className="min-w-[30%] max-w-full grow rounded-field px-2 py-2.5"
          style={{backgroundColor: colors.surfaceVariant}}>
          <AppText variant="headline">{value ?? '–'}</AppText>
          <AppText variant="secondary">{label}</AppText>
          {comparison && (
            <AppText variant="secondary" color="textSecondary">
              {comparison}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}
