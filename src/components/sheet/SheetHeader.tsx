import X from 'lucide-react-native/icons/x';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Directions,
  GestureDetector,
  useFlingGesture,
} from 'react-native-gesture-handler';

import {useAppTheme} from '../../themes/appTheme';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** An `IconButton` before the close button. */
  action?: ReactNode;
}

export function SheetHeader({
  title,
  subtitle,
  leading,
  action,
  onDismiss,
}: SheetHeaderProps & {onDismiss: () => void}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const flingDown = useFlingGesture({
    direction: Directions.DOWN,
    disableReanimated: true,
    onActivate: onDismiss,
  });

  return (
    <GestureDetector gesture={flingDown}>
      <View className="px-[18px] pb-2 pt-2">
        <View
          className="mb-2 h-[5px] w-10 self-center rounded-full"
          style={{backgroundColor: colors.divider}}
        />
        <View className="flex-row items-center gap-2.5">
          {leading}
          <View className="flex-1">
            <AppText variant="headline" role="heading" isScaleCapped>
              {title}
            </AppText>
            {subtitle !== undefined && (
              <AppText variant="secondary" color="textSecondary" isScaleCapped>
                {subtitle}
              </AppText>
            )}
          </View>
          {action}
          <IconButton label={t('actions.close')} icon={X} onPress={onDismiss} />
        </View>
      </View>
    </GestureDetector>
  );
}
