import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {MIN_SAMPLE_COUNT} from '../../../guidance';
import {LogButtons} from '../../logging/components/LogButtons';

export function MissingSamplesCard({
  sampleCount,
}: {
  sampleCount: number;
}): ReactElement {
  const {t} = useTranslation('diary');
  return (
    <Card>
      <EmptyState
        illustration="diary"
        title={t('classifications.insufficientData')}
        message={t('evidence.missingSamples', {
          count: MIN_SAMPLE_COUNT - sampleCount,
        })}>
        <LogButtons isOnCard />
      </EmptyState>
    </Card>
  );
}
