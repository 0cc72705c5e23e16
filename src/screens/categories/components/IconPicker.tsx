import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  CATEGORY_ICON_NAMES,
  getCategoryIcon,
} from '../../../components/categoryIcons';
import {useAppTheme} from '../../../themes/appTheme';
import {getTintColors} from '../../../themes/tones';
import {OptionGrid} from './OptionGrid';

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

  const options = CATEGORY_ICON_NAMES.map(iconName => {
    const Icon = getCategoryIcon(iconName);
    const isSelected = iconName === value;
    return {
      value: iconName,
      label: iconLabels[iconName],
      backgroundColor: isSelected ? foreground : surfaceVariant,
      content: <Icon size={22} color={isSelected ? surface : textSecondary} />,
    };
  });

  return (
    <OptionGrid
      label={t('form.icon')}
      maxColumnCount={6}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
