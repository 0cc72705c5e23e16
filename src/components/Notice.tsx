import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useAppTheme} from '../themes/appTheme';
import {TONE_ROLES} from '../themes/tones';
import type {Tone} from '../themes/tones';
import {AppText} from './AppText';
import {TextButton} from './TextButton';
import type {LabelledAction} from './TextButton';
import {useAnnouncement} from './useAnnouncement';

interface NoticeProps {
  icon: LucideIcon;
  message: string;
  title?: string;
  tone?: Tone;
  action?: LabelledAction;
  /** Announces `message` to a screen reader when it appears or changes. */
  isAlert?: boolean;
}

export function Notice({
  icon: Icon,
  message,
  title,
  tone = 'neutral',
  action,
  isAlert = false,
}: NoticeProps): ReactElement {
  const {colors} = useAppTheme();
  const {foreground, background} = TONE_ROLES[tone];
  useAnnouncement(isAlert ? message : undefined);

  return (
    <View
      className="flex-row gap-2.5 rounded-field p-3"
      style={{backgroundColor: colors[background]}}>
      <View>
        <Icon size={20} color={colors[foreground]} />
      </View>
      <View className="flex-1">
        <View accessible role={isAlert ? 'alert' : undefined}>
          {title !== undefined && (
            <AppText variant="secondaryLabel" color={foreground}>
              {title}
            </AppText>
          )}
          <AppText variant="secondary" color={foreground}>
            {message}
          </AppText>
        </View>
        {action && (
          <TextButton
            {...action}
            color={tone === 'neutral' ? 'primary' : foreground}
            className="-mb-3 -ml-2 -mt-1 self-start"
          />
        )}
      </View>
    </View>
  );
}
