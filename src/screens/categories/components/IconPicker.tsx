import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  CATEGORY_ICON_NAMES,
  getCategoryIcon,
} from '../../../components/categoryIcons';
import {Touchable} from '../../../components/Touchable';
import {useAppTheme} from '../../../themes/appTheme';
import {getTintColors} from '../../../themes/tones';

interface IconPickerProps {
  value: string;
  /** The category colour, which fills the selected option. */
  colour: string;
  onChange: (iconName: string) => void;
}

export function IconPicker({
  value,
  colour,
  onChange,
}: IconPickerProps): ReactElement {
  const {t} = useTranslation('categories');
  const theme = useAppTheme();
  const {surface, surfaceVariant, textSecondary} = theme.colors;
  const {foreground} = getTintColors(colour, theme);
  const iconLabels: Record<string, string> = t('icons', {returnObjects: true});

  return (
    <View
      role="radiogroup"
      aria-label={t('form.icon')}
      className="-m-[3px] flex-row flex-wrap">
      {CATEGORY_ICON_NAMES.map(iconName => {
        const Icon = getCategoryIcon(iconName);
        const isSelected = iconName === value;
        return (
          <Touchable
            key={iconName}
            role="radio"
            label={iconLabels[iconName] ?? iconName}
            aria-checked={isSelected}
            onPress={() => onChange(iconName)}
            className="h-target min-w-target grow basis-[16%] rounded-field p-[3px]">
            <View
              className="flex-1 items-center justify-center rounded-tile"
              style={{
                backgroundColor: isSelected ? foreground : surfaceVariant,
              }}>
              <Icon size={22} color={isSelected ? surface : textSecondary} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
