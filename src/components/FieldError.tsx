import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useAppTheme} from '../themes/appTheme';
import {AppText} from './AppText';
import {useAnnouncement} from './useAnnouncement';

export function FieldError({message}: {message?: string}): ReactElement | null {
  const {colors} = useAppTheme();
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" className="flex-row gap-1.5">
      <View className="pt-0.5">
        <CircleAlert size={16} color={colors.trigger} />
      </View>
      <AppText variant="secondary" color="trigger" className="shrink">
        {message}
      </AppText>
    </View>
  );
}
