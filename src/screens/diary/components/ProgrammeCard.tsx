import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {SegmentedProgressBar} from '../../../components/SegmentedProgressBar';
import {PROGRAMME_WEEK_COUNT, type ProgrammeProgress} from '../../../guidance';
import {describeFigures} from '../describeFigures';
import {FigureTiles} from './FigureTiles';

export function ProgrammeCard({
  progress: {weekNumber, baseline, recent},
}: {
  progress: ProgrammeProgress;
}): ReactElement {
  const {t} = useTranslation('diary');
  const stage = weekNumber > PROGRAMME_WEEK_COUNT ? 'finished' : 'ongoing';

  return (
    <Card
      title={t(`programme.${stage}.title`)}
      subtitle={t(recent ? 'programme.comparison' : 'programme.noComparison')}>
      {stage === 'ongoing' && (
        <SegmentedProgressBar
          filledCount={weekNumber}
          segmentCount={PROGRAMME_WEEK_COUNT}
        />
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
