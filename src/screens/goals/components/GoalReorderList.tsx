import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {ErrorNotice} from '../../../components/ErrorNotice';
import {useSubmission} from '../../../components/form/useSubmission';
import {IconButton} from '../../../components/IconButton';
import {useRecordActions} from '../../../hooks/records/useRecordActions';
import {useAppTheme} from '../../../themes/appTheme';
import type {Goal} from '../../../types/records';
import {moveGoal} from '../goalOrder';

export function GoalReorderList({
  goals,
}: {
  goals: readonly Goal[];
}): ReactElement {
  const {t} = useTranslation('goals');
  const {colors} = useAppTheme();
  const {saveRecords} = useRecordActions();
  const move = useSubmission((fromIndex: number, toIndex: number) =>
    saveRecords({goals: moveGoal(goals, fromIndex, toIndex)}),
  );

  return (
    <View className="gap-1.5">
      {goals.map(({id, text}, index) => (
        <View
          key={id}
          className="flex-row items-center gap-1.5 rounded-field py-1.5 pl-3 pr-1.5"
          style={{backgroundColor: colors.surfaceVariant}}>
          <AppText
            variant="label"
            isScaleCapped
            numberOfLines={3}
            className="flex-1">
            {text}
          </AppText>
          <IconButton
            label={t('list.moveUp', {text})}
            icon={ArrowUp}
            background="surface"
            disabled={index === 0}
            onPress={() => move.submit(index, index - 1)}
          />
          <IconButton
            label={t('list.moveDown', {text})}
            icon={ArrowDown}
            background="surface"
            disabled={index === goals.length - 1}
            onPress={() => move.submit(index, index + 1)}
          />
        </View>
      ))}
      <ErrorNotice message={move.errorMessage} />
    </View>
  );
}
