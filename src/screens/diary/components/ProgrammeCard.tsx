import range from 'lodash/range';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {PROGRAMME_WEEK_COUNT, type ProgrammeProgress} from '../../../guidance';
import {useAppTheme} from '../../../themes/appTheme';
import {describeFigures} from '../describeFigures';
import {FigureTiles} from './FigureTiles';

export function ProgrammeCard({
  progress: {weekNumber, baseline, recent},
}: {
  progress: ProgrammeProgress;
}): ReactElement {
  const {t} = useTranslation('diary');
  const {colors} = useAppTheme();
  const stage = weekNumber > PROGRAMME_WEEK_COUNT ? 'finished' : 'ongoing';

  return (
    <Card
      title={t(`programme.${stage}.title`)}
      subtitle={t(recent ? 'programme.comparison' : 'programme.noComparison')}>
      {stage === 'ongoing' && (
        <View aria-hidden className="flex-row gap-1">
          {range(PROGRAMME_WEEK_COUNT).map(weekIndex => (
            <View
              key={weekIndex}
              className="h-2 flex-1 rounded-full"
              style={{
                backgroundColor:
                  weekIndex < weekNumber
                    ? colors.chartLine
                    : colors.surfaceVariant,
              }}
            />
          ))}
        </View>
      )}
      {recent && (
        <FigureTiles
          figures={describeFigures(
            ['meanPain', 'activeMinutes'],
            {current: recent, previous: baseline},
            t,
          )}
        />
      )}
      <AppText variant="secondary" color="textSecondary">
        {t(`programme.${stage}.note`)}
      </AppText>
    </Card>
  );
}
