import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Equal from 'lucide-react-native/icons/equal';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge} from '../../../components/Badge';
import {EffectBadge} from '../../../components/EffectBadge';
import type {Effect} from '../../../guidance';

const ICONS = {
  inconclusive: Hourglass,
  neutral: Equal,
  insufficientData: CircleDashed,
};

export function ClassificationBadge({
  classification,
}: Pick<Effect, 'classification'>): ReactElement {
  const {t} = useTranslation('diary');
  return classification === 'trigger' || classification === 'reliever' ? (
    <EffectBadge classification={classification} />
  ) : (
    <Badge
      icon={ICONS[classification]}
      label={t(`classifications.${classification}`)}
    />
  );
}
