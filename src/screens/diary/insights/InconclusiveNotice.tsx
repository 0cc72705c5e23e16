import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Touchable} from '../../../components/Touchable';
import type {Effect} from '../../../guidance';
import {useCategoriesById} from '../../../hooks/categories/useCategories';
import {useAppTheme} from '../../../themes/appTheme';
import {formatEffect} from '../../shared/formatPain';
import {getInconclusiveReason} from './describeEffect';

interface InconclusiveNoticeProps {
  effects: readonly Effect[];
  onPress: () => void;
}

export function InconclusiveNotice({
  effects,
  onPress,
}: InconclusiveNoticeProps): ReactElement {
  const {t} = useTranslation('diary');
  const {colors} = useAppTheme();
  const categoriesById = useCategoriesById();
  const title = t('classifications.inconclusive');
  const lines = effects.flatMap(effect => {
    const {categoryId, confounderCategoryId, effectPerHour} = effect;
    const category = categoriesById[categoryId];
    return category && effectPerHour !== null
      ? t(`effect.shortReasons.${getInconclusiveReason(effect, category)}`, {
          name: category.name,
          effect: formatEffect(effectPerHour),
          confounder:
            confounderCategoryId && categoriesById[confounderCategoryId]?.name,
        })
      : [];
  });

  return (
    <Touchable
      label={[title, ...lines].join('. ')}
      onPress={onPress}
      className="gap-0.5 rounded-field p-3"
      style={{backgroundColor: colors.surfaceVariant}}>
      <View className="flex-row items-center gap-1.5">
        <View>
          <Hourglass size={16} color={colors.text} />
        </View>
        <AppText variant="secondaryLabel" className="flex-1">
          {title}
        </AppText>
        <View>
          <ChevronRight size={18} color={colors.textSecondary} />
        </View>
      </View>
      {lines.map((line, index) => (
        <AppText key={index} variant="secondary" color="textSecondary">
          {line}
        </AppText>
      ))}
    </Touchable>
  );
}
