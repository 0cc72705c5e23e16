import {useTranslation} from 'react-i18next';

import {CategoryTile} from '../../../components/CategoryTile';
import type {SheetHeaderProps} from '../../../components/sheet/SheetHeader';
import {joinDetails} from '../../../utils/formatting';
import type {BlockDetails} from '../components/BlockRow';

export function useBlockHeader({
  category,
  classification,
}: Omit<BlockDetails, 'block'>): SheetHeaderProps {
  const {t} = useTranslation(['today', 'common']);
  return {
    title: category.name,
    subtitle: joinDetails([
      t(`common:categoryTypes.${category.type}`),
      t(`block.effects.${classification}`),
    ]),
    leading: <CategoryTile category={category} />,
  };
}
