import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Screen} from '../../components/Screen';
import {useSyncActions} from '../../hooks/sync/useSyncActions';
import {GoalsEditor} from './components/GoalsEditor';

export function GoalsScreen(): ReactElement {
  const {t} = useTranslation('goals');
  const navigation = useNavigation();
  const {syncNow} = useSyncActions();

  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle')}
      onBack={navigation.goBack}
      onRefresh={syncNow}>
      <GoalsEditor />
    </Screen>
  );
}
