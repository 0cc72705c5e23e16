import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card} from '../../../components/Card';
import {CategoryTile} from '../../../components/CategoryTile';
import {ErrorNotice} from '../../../components/ErrorNotice';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/ListRow';
import {useSubmission} from '../../../hooks/forms/useSubmission';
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
  const restore = useSubmission(restoreCategory);
  if (categories.length === 0) {
    return null;
  }

  return (
    <Card title={title} subtitle={subtitle}>
      <View className="-my-1.5">
        {categories.map(category => (
          <ListRow
            key={category.id}
            leading={<CategoryTile category={category} />}
            title={category.name}
            onPress={() => onEdit(category)}
            trailing={
              category.archived ? (
                <IconButton
                  label={t('archivedList.restoreNamed', {name: category.name})}
                  icon={ArchiveRestore}
                  color="primary"
                  background="primaryContainer"
                  onPress={() => restore.submit(category)}
                />
              ) : undefined
            }
          />
        ))}
      </View>
      <ErrorNotice message={restore.errorMessage} />
    </Card>
  );
}
