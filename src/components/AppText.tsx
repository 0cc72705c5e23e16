import type {ReactElement} from 'react';
import {Text} from 'react-native';
import type {TextProps} from 'react-native';

import {useAppTheme} from '../themes/appTheme';
import type {ColorRole} from '../themes/palettes';

const VARIANT_CLASSES = {
  display: 'font-rubik-semibold text-display',
  title: 'font-rubik-semibold text-title',
  headline: 'font-rubik-medium text-headline',
  lead: 'font-rubik-regular text-lead',
  heading: 'font-rubik-medium text-heading',
  label: 'font-rubik-medium text-body',
  body: 'font-rubik-regular text-body',
  secondaryLabel: 'font-rubik-medium text-secondary',
  secondary: 'font-rubik-regular text-secondary',
  captionLabel: 'font-rubik-medium text-caption',
  caption: 'font-rubik-regular text-caption',
} as const;

export const SCALE_CAP_PROPS = {
  maxFontSizeMultiplier: 1.3,
  testID: 'scale-capped-text',
} as const;

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorRole;
  /** Limits font scaling, for text that is already large or sits in a fixed-size shape. */
  isScaleCapped?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isScaleCapped = false,
  className = '',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const {colors} = useAppTheme();
  return (
    <Text
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={[{color: colors[color]}, style]}
      {...(isScaleCapped && SCALE_CAP_PROPS)}
      {...textProps}
    />
  );
}
