import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {CategoryTile} from '../../../components/CategoryTile';
import {ErrorNotice} from '../../../components/ErrorNotice';
import {useSubmission} from '../../../components/form/useSubmission';
import {ListRow} from '../../../components/ListRow';
import {Touchable} from '../../../components/Touchable';
import type {Category} from '../../../types/records';
import {useCategoryActions} from '../useCategoryActions';

interface CategoryGroupCardProps {
  title: string;
  subtitle: string;
  categories: readonly Category[];
  onEdit: (category: Category) => void;
}

export function CategoryGroupCard({
  title,
  subtitle,
  categories,
  onEdit,
}: CategoryGroupCardProps): ReactElement | null {
  const {t} = useTranslation('categories');
  const {restoreCategory} = useCategoryActions();
  const restore = useSubmission(async (category: Category) => {
    const showConfirmation = await restoreCategory(category);
    showConfirmation();
  });
  if (categories.length === 0) {
    return null;
  }

  return (
    <Card title={title} subtitle={subtitle}>
      <View className="-my-1.5">
        {categories.map(category => (
          <ListRow
            key={category.id}
            leading={!category.archived && <CategoryTile category={category} />}
            title={category.name}
            onPress={() => onEdit(category)}
            trailing={
              category.archived ? (
                <Touchable
                  label={t('archivedList.restoreNamed', {name: category.name})}
                  onPress={() => restore.submit(category)}
                  className="-mr-2 min-h-target justify-center rounded-tile px-2">
                  <AppText
                    variant="secondaryLabel"
                    color="primary"
                    isScaleCapped>
                    {t('form.restore')}
                  </AppText>
                </Touchable>
              ) : undefined
            }
          />
        ))}
      </View>
      <ErrorNotice message={restore.errorMessage} />
    </Card>
  );
}
