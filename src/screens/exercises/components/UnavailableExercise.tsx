import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {Screen} from '../../../components/Screen';

export function UnavailableExercise(): ReactElement {
  const {t} = useTranslation('exercises');
  const navigation = useNavigation();
  return (
    <Screen title={t('title')} onBack={navigation.goBack}>
      <Card>
        <EmptyState
          illustration="diary"
          title={t('unavailable.title')}
          message={t('unavailable.message')}>
          <Button
            label={t('unavailable.action')}
            onPress={() =>
              navigation.dispatch(
                StackActions.popTo('Tabs', {screen: 'Exercises'}),
              )
            }
          />
        </EmptyState>
      </Card>
    </Screen>
  );
}
