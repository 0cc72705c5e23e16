import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Divider} from 'react-native-paper';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {EffectBadge} from '../../../components/EffectBadge';
import {type DaySummary, EFFECT_HISTORY_DAY_COUNT} from '../../../guidance';
import {TrendChart} from '../chart/TrendChart';
import {FigureTiles} from '../components/FigureTiles';
import type {SummaryText} from './describeSummary';
import {FigureRows, SummaryRow} from './SummaryRows';

interface SummaryCardsProps {
  text: SummaryText;
  days: readonly DaySummary[];
}

export function SummaryCards({text, days}: SummaryCardsProps): ReactElement {
  const {t} = useTranslation('diary');
  return (
    <>
      <Card>
        <AppText variant="heading">{text.opening}</AppText>
        <FigureTiles figures={text.mainFigures} />
        <TrendChart days={days} />
        <Divider />
        <FigureRows
          figures={text.detailFigures.filter(figure => figure.value !== null)}
        />
        <AppText variant="caption" color="textSecondary">
          {text.definitions}
        </AppText>
      </Card>
      <Card
        title={t('summary.effectsTitle')}
        subtitle={t('insights.period', {dayCount: EFFECT_HISTORY_DAY_COUNT})}>
        <View className="gap-2">
          {text.effects.map(({categoryId, name, classification}) => (
            <SummaryRow key={categoryId} label={name}>
              <EffectBadge classification={classification} />
            </SummaryRow>
          ))}
          {text.effects.length === 0 && (
            <AppText>{t('summary.noEffects')}</AppText>
          )}
        </View>
      </Card>
      <Card title={t('summary.goalsTitle')}>
        <FigureRows figures={text.goalFigures} />
      </Card>
      {text.notes.length > 0 && (
        <Card title={t('summary.notesTitle')}>
          {text.notes.map(note => (
            <View key={note.heading} accessible>
              <AppText variant="secondary" color="textSecondary">
                {note.heading}
              </AppText>
              <AppText>{note.text}</AppText>
            </View>
          ))}
        </Card>
      )}
    </>
  );
}
