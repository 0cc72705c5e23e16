import {useNavigation} from '@react-navigation/native';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import {useMemo} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Notice} from '../../../components/Notice';
import {detectPainRise} from '../../../guidance';
import {useGuidanceDiary} from '../../../hooks/entries/useGuidanceDiary';
import {DAYS_PER_WEEK} from '../../../utils/dates';

export function PainRiseBanner({today}: {today: string}): ReactElement | null {
  const {t} = useTranslation('today');
  const navigation = useNavigation();
  const diary = useGuidanceDiary();
  const hasPainRisen = useMemo(
    () => detectPainRise(diary, today),
    [diary, today],
  );

  return hasPainRisen ? (
    <Notice
      tone="caution"
      icon={Stethoscope}
      title={t('painRise.title')}
      message={t('painRise.message')}
      action={{
        label: t('painRise.action'),
        onPress: () =>
          navigation.navigate('Summary', {dayCount: DAYS_PER_WEEK}),
      }}
    />
  ) : null;
}
