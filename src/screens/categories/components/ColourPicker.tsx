import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {CATEGORY_COLOURS} from '../../../constants/categories';
import {useAppTheme} from '../../../themes/appTheme';
import {getTintColors} from '../../../themes/tones';
import {OptionGrid} from './OptionGrid';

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

  const options = COLOUR_NAMES.map(colourName => {
    const colour = CATEGORY_COLOURS[colourName];
    return {
      value: colour,
      label: t(`colours.${colourName}`),
      backgroundColor: getTintColors(colour, theme).foreground,
      content: colour === value && (
        <Check size={22} strokeWidth={3} color={theme.colors.surface} />
      ),
    };
  });

  return (
    <OptionGrid
      label={t('form.colour')}
      maxColumnCount={5}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
