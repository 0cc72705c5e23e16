import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Effect} from '../../../guidance';
import {EffectRow} from './EffectRow';

export function EffectList({
  effects,
}: {
  effects: readonly Effect[];
}): ReactElement {
  return (
    <View className="-my-1.5">
      {effects.map(effect => (
        <EffectRow key={effect.categoryId} effect={effect} />
      ))}
    </View>
  );
}
