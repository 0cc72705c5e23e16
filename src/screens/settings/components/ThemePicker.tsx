import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Touchable} from '../../../components/Touchable';
import {type AppTheme, useAppTheme} from '../../../themes/appTheme';
import {ThemeThumbnail} from './ThemeThumbnail';

interface ThemePickerProps<Value> {
  title: string;
  subtitle?: string;
  options: {value: Value; label: string; themes: AppTheme[]}[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ThemePicker<Value extends string>({
  title,
  subtitle,
  options,
  value,
  onChange,
}: ThemePickerProps<Value>): ReactElement {
  const {colors} = useAppTheme();
  return (
    <Card title={title} subtitle={subtitle}>
      <View
        role="radiogroup"
        aria-label={title}
        className="-mx-1 flex-row gap-1">
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              label={option.label}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              className="flex-1 items-center gap-1.5 rounded-card pb-1">
              <View
                className="w-full max-w-32 rounded-card border-2 p-[3px]"
                style={{
                  borderColor: isSelected ? colors.primary : colors.surface,
                }}>
                <ThemeThumbnail themes={option.themes} />
              </View>
              <AppText variant={isSelected ? 'label' : 'body'} isScaleCapped>
                {option.label}
              </AppText>
              {isSelected ? (
                <CircleCheck
                  size={26}
                  color={colors.surface}
                  fill={colors.primary}
                />
              ) : (
                <Circle size={26} color={colors.outline} strokeWidth={1.5} />
              )}
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}
