import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from './AppText';
import {IconButton} from './IconButton';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  action?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  action,
}: ScreenHeaderProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center gap-y-2 pb-0.5 pt-3">
      {onBack && (
        <IconButton
          label={t('actions.back')}
          icon={ChevronLeft}
          background="surface"
          onPress={onBack}
        />
      )}
      <View className="min-w-[104px] flex-1 pl-3 pr-1">
        <AppText
          variant={onBack ? 'headline' : 'title'}
          role="heading"
          isScaleCapped>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary" isScaleCapped>
            {subtitle}
          </AppText>
        )}
      </View>
      {action}
    </View>
  );
}
