import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {useAppTheme} from '../../../themes/appTheme';
import {type Tone, TONE_ROLES} from '../../../themes/tones';

export interface StatusHeaderProps {
  title: string;
  message: string;
  icon: LucideIcon;
  tone: Tone;
}

export function StatusHeader({
  title,
  message,
  icon: Icon,
  tone,
}: StatusHeaderProps): ReactElement {
  const {colors} = useAppTheme();
  const roles = TONE_ROLES[tone];
  return (
    <View accessible aria-live="polite" className="items-center gap-1 py-1">
      <View
        className="mb-2 h-20 w-20 items-center justify-center rounded-full"
        style={{backgroundColor: colors[roles.background]}}>
        <Icon size={38} color={colors[roles.foreground]} />
      </View>
      <AppText variant="headline" isScaleCapped className="text-center">
        {title}
      </AppText>
      <AppText color="textSecondary" className="text-center">
        {message}
      </AppText>
    </View>
  );
}
