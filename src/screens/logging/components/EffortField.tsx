import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {SegmentedControl} from '../../../components/SegmentedControl';

interface EffortFieldProps {
  value: number;
  onChange: (effort: number) => void;
}

export function EffortField({value, onChange}: EffortFieldProps): ReactElement {
  const {t} = useTranslation('logging');
  const effortNames = t('activity.efforts', {returnObjects: true});
  const options = effortNames.map((name, index) => ({
    value: index + 1,
    label: String(index + 1),
    accessibilityLabel: `${index + 1}, ${name}`,
  }));

  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText variant="label" className="shrink">
          {t('activity.effort')}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {effortNames[value - 1]}
        </AppText>
      </View>
      <SegmentedControl
        label={t('activity.effort')}
        options={options}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}
