import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {getCategoryIcon} from '../../../components/categoryIcons';
import {FieldError} from '../../../components/FieldError';
import {useCategory} from '../../../hooks/categories/useCategories';
import {useCategoriesByUsage} from '../../../hooks/logging/useCategoriesByUsage';
import {useAppTheme} from '../../../themes/appTheme';
import {getTintColors} from '../../../themes/tones';
import type {Category} from '../../../types/records';
import {CategoryOption} from './CategoryOption';

const COLLAPSED_OPTION_COUNT = 5;

interface CategoryPickerProps {
  /** The selected category's id. An archived category is listed only while it is selected. */
  value: string | null;
  onChange: (categoryId: string, category: Category) => void;
  /** Adds a "New" option to the expanded list. */
  onCreate?: () => void;
  errorMessage?: string;
}

export function CategoryPicker({
  value,
  onChange,
  onCreate,
  errorMessage,
}: CategoryPickerProps): ReactElement {
  const {t} = useTranslation('logging');
  const theme = useAppTheme();
  const categories = useCategoriesByUsage();
  const selectedCategory = useCategory(value);
  const [optionLimit, setOptionLimit] = useState(COLLAPSED_OPTION_COUNT);

  const isSelectionListed = categories
    .slice(0, optionLimit)
    .some(category => category.id === value);
  const options =
    selectedCategory && !isSelectionListed
      ? [selectedCategory, ...categories]
      : categories;
  const hasMore = options.length > optionLimit;

  return (
    <View className="gap-1.5">
      <View className="-m-1 flex-row flex-wrap">
        {options.slice(0, optionLimit).map(category => (
          <CategoryOption
            key={category.id}
            label={category.name}
            icon={getCategoryIcon(category.icon)}
            iconColor={getTintColors(category.colour, theme).foreground}
            isSelected={category.id === value}
            onPress={() => onChange(category.id, category)}
          />
        ))}
        {hasMore && (
          <CategoryOption
            label={t('activity.moreCategories')}
            icon={Ellipsis}
            iconColor={theme.colors.textSecondary}
            onPress={() => setOptionLimit(Infinity)}
          />
        )}
        {!hasMore && onCreate && (
          <CategoryOption
            label={t('activity.newCategory')}
            icon={Plus}
            iconColor={theme.colors.primary}
            onPress={onCreate}
          />
        )}
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}
