import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useAppTheme} from '../themes/appTheme';
import {AppText} from './AppText';
import {Card} from './Card';

export function DisclaimerCard(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  return (
    <Card className="flex-row">
      <View>
        <Stethoscope size={22} color={colors.primary} />
      </View>
      <AppText variant="secondary" color="textSecondary" className="flex-1">
        {t('disclaimer')}
      </AppText>
    </Card>
  );
}
