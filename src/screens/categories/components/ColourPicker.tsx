import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Touchable} from '../../../components/Touchable';
import {CATEGORY_COLOURS} from '../../../constants/categories';
import {useAppTheme} from '../../../themes/appTheme';
import {getTintColors} from '../../../themes/tones';

const COLOUR_NAMES = Object.keys(
  CATEGORY_COLOURS,
) as (keyof typeof CATEGORY_COLOURS)[];

interface ColourPickerProps {
  value: string;
  onChange: (colour: string) => void;
}

export function ColourPicker({
  value,
  onChange,
}: ColourPickerProps): ReactElement {
  const {t} = useTranslation('categories');
  const theme = useAppTheme();

  return (
    <View
      role="radiogroup"
      aria-label={t('form.colour')}
      className="-m-[3px] flex-row flex-wrap">
      {COLOUR_NAMES.map(colourName => {
        const colour = CATEGORY_COLOURS[colourName];
        const isSelected = colour === value;
        return (
          <Touchable
            key={colourName}
            role="radio"
            label={t(`colours.${colourName}`)}
            aria-checked={isSelected}
            onPress={() => onChange(colour)}
            className="h-target grow basis-[19%] rounded-field p-[3px]">
            <View
              className="flex-1 items-center justify-center rounded-tile"
              style={{
                backgroundColor: getTintColors(colour, theme).foreground,
              }}>
              {isSelected && (
                <Check size={22} strokeWidth={3} color={theme.colors.surface} />
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
