import type {ReactElement} from 'react';

import type {Category} from '../types/records';
import {getCategoryIcon} from './categoryIcons';
import {IconTile} from './IconTile';

export function CategoryTile({
  category,
}: {
  category: Pick<Category, 'icon' | 'colour'>;
}): ReactElement {
  return (
    <IconTile icon={getCategoryIcon(category.icon)} colour={category.colour} />
  );
}
