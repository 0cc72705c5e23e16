import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge} from './Badge';

const EFFECT_ICONS = {trigger: TrendingUp, reliever: TrendingDown};

export function EffectBadge({
  classification,
}: {
  classification: 'trigger' | 'reliever';
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Badge
      tone={classification}
      icon={EFFECT_ICONS[classification]}
      label={t(`effects.${classification}`)}
    />
  );
}
