import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import type {ToastConfig, ToastConfigParams} from 'react-native-toast-message';

import {useAppTheme} from '../../themes/appTheme';
import {shadows} from '../../themes/shadows';
import {AppText} from '../AppText';
import {TextButton} from '../TextButton';
import {useAnnouncement} from '../useAnnouncement';
import type {ToastContent} from './showToast';

const TAB_BAR_CLEARANCE = 86;

function ToastCard({
  message,
  actions = [],
  isError = false,
}: ToastContent): ReactElement {
  const {colors} = useAppTheme();
  const Icon = isError ? CircleAlert : CircleCheck;
  useAnnouncement(message);

  return (
    <View className="w-full max-w-[600px] px-3">
      <View
        className="min-h-button flex-row flex-wrap content-center items-center justify-end rounded-card pl-3.5 pr-2"
        style={[shadows.floating, {backgroundColor: colors.inverseSurface}]}>
        <View
          accessible
          role="status"
          className="max-w-full grow flex-row items-center gap-2 py-2.5">
          <View>
            <Icon size={20} color={colors.inversePrimary} />
          </View>
          <AppText
            variant="secondary"
            color="onInverseSurface"
            className="shrink">
            {message}
          </AppText>
        </View>
        <View className="max-w-full flex-row flex-wrap justify-end">
          {actions.map(({label, onPress}) => (
            <TextButton
              key={label}
              label={label}
              color="inversePrimary"
              // The toast's swipe responder claims any touch that moves 2 points.
              cancelable={false}
              onPress={() => {
                Toast.hide();
                onPress();
              }}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted, where a screen reader could still reach its actions.
  message: ({isVisible, props}: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastCard {...props} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      bottomOffset={insets.bottom + TAB_BAR_CLEARANCE}
    />
  );
}
