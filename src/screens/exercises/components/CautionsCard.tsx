import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {useAppTheme} from '../../../themes/appTheme';

export function CautionsCard({cautions}: {cautions: string[]}): ReactElement {
  const {t} = useTranslation('exercises');
  const {colors} = useAppTheme();
  return (
    <Card title={t('detail.cautions')}>
      {cautions.map((caution, index) => (
        <View key={index} className="flex-row gap-2.5">
          <CircleAlert size={20} color={colors.caution} />
          <AppText variant="secondary" className="flex-1">
            {caution}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
