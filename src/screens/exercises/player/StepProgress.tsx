import range from 'lodash/range';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useAppTheme} from '../../../themes/appTheme';

interface StepProgressProps {
  stepIndex: number;
  stepCount: number;
}

export function StepProgress({
  stepIndex,
  stepCount,
}: StepProgressProps): ReactElement {
  const {colors} = useAppTheme();
  return (
    <View className="flex-row gap-1">
      {range(stepCount).map(index => (
        <View
          key={index}
          className="h-1.5 flex-1 rounded-full"
          style={{
            backgroundColor:
              index <= stepIndex ? colors.chartLine : colors.surfaceVariant,
          }}
        />
      ))}
    </View>
  );
}
