import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import type {ColorRole} from '../../../themes/palettes';

interface BulletListProps {
  items: readonly string[];
  bulletColor?: ColorRole;
}

export function BulletList({
  items,
  bulletColor = 'primary',
}: BulletListProps): ReactElement {
  return (
    <View className="gap-2">
      {items.map(item => (
        <View key={item} className="flex-row gap-2.5">
          <AppText variant="label" color={bulletColor} aria-hidden>
            •
          </AppText>
          <AppText className="flex-1">{item}</AppText>
        </View>
      ))}
    </View>
  );
}
