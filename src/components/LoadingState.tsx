import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';

import {AppText} from './AppText';

export function LoadingState({message}: {message: string}): ReactElement {
  return (
    <View className="items-center gap-3 py-8">
      <ActivityIndicator size={32} accessibilityLabel={message} />
      <AppText color="textSecondary" className="text-center">
        {message}
      </AppText>
    </View>
  );
}
