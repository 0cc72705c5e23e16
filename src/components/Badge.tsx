import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useAppTheme} from '../themes/appTheme';
import {TONE_ROLES} from '../themes/tones';
import type {Tone} from '../themes/tones';
import {AppText} from './AppText';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({
  label,
  tone = 'neutral',
  icon: Icon,
}: BadgeProps): ReactElement {
  const {colors} = useAppTheme();
  const {foreground, background} = TONE_ROLES[tone];
  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-full px-2 py-0.5"
      style={{backgroundColor: colors[background]}}>
      {Icon && (
        <View>
          <Icon size={13} color={colors[foreground]} />
        </View>
      )}
      <AppText variant="captionLabel" color={foreground} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
