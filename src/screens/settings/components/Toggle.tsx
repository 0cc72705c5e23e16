import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {Touchable} from '../../../components/Touchable';
import {useAppTheme} from '../../../themes/appTheme';

const THUMB_TRANSLATION = 20;
const DISABLED_OPACITY = 0.4;
const ANIMATION_DURATION_MS = 150;

interface ToggleProps {
  label: string;
  isOn: boolean;
  disabled: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch with a 48-point touch target, which the platform's switch lacks. */
export function Toggle({
  label,
  isOn,
  disabled,
  onChange,
}: ToggleProps): ReactElement {
  const {colors} = useAppTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRANSLATION : 0, {
          duration: ANIMATION_DURATION_MS,
        }),
      },
    ],
  }));

  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      className="-mr-2 rounded-full p-2">
      <View
        className="h-8 w-[52px] items-start rounded-full p-1"
        style={{
          backgroundColor: isOn ? colors.primary : colors.outline,
          opacity: disabled ? DISABLED_OPACITY : undefined,
        }}>
        <Animated.View style={thumbStyle}>
          <View
            className="h-6 w-6 rounded-full"
            style={{backgroundColor: isOn ? colors.onPrimary : colors.thumb}}
          />
        </Animated.View>
      </View>
    </Touchable>
  );
}
