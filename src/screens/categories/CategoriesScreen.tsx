import {useNavigation} from '@react-navigation/native';
import partition from 'lodash/partition';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {useSheet} from '../../components/sheet/useSheet';
import {CATEGORY_TYPES} from '../../constants/categories';
import {useCategories} from '../../hooks/categories/useCategories';
import {useSyncActions} from '../../hooks/sync/useSyncActions';
import {CategoryGroupCard} from './components/CategoryGroupCard';
import {CategorySheet} from './components/CategorySheet';
import type {CategorySheetParams} from './components/CategorySheet';

export function CategoriesScreen(): ReactElement {
  const {t} = useTranslation(['categories', 'common']);
  const navigation = useNavigation();
  const {syncNow} = useSyncActions();
  const sheet = useSheet<CategorySheetParams>();
  const [archivedCategories, activeCategories] = partition(
    useCategories(),
    category => category.archived,
  );

  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle')}
      onBack={navigation.goBack}
      onRefresh={syncNow}
      footer={
        <Button
          icon={Plus}
          label={t('create')}
          onPress={() => sheet.open({})}
        />
      }>
      {activeCategories.length === 0 && (
        <Card>
          <EmptyState
            illustration="diary"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        </Card>
      )}
      {CATEGORY_TYPES.map(type => (
        <CategoryGroupCard
          key={type}
          title={t(`common:categoryTypes.${type}`)}
          subtitle={t(`typeDescriptions.${type}`)}
          categories={activeCategories.filter(
            category => category.type === type,
          )}
          onEdit={category => sheet.open({category})}
        />
      ))}
      <CategoryGroupCard
        title={t('archivedList.title')}
        subtitle={t('archivedList.subtitle')}
        categories={archivedCategories}
        onEdit={category => sheet.open({category})}
      />
      {sheet.params && <CategorySheet sheet={sheet} {...sheet.params} />}
    </Screen>
  );
}
