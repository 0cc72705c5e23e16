import {
  type NavigationProp,
  type RouteProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import Share2 from 'lucide-react-native/icons/share-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Card} from '../../components/Card';
import {ControlCard} from '../../components/ControlCard';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {LoadingState} from '../../components/LoadingState';
import {Screen} from '../../components/Screen';
import {showToast} from '../../components/toast/showToast';
import {useAdapters} from '../../contexts/AdaptersContext';
import {useCarerSummary} from '../../hooks/diary/useCarerSummary';
import type {RootStackParamList} from '../../types/navigation';
import {LogButtons} from '../logging/components/LogButtons';
import {PeriodControl} from './components/PeriodControl';
import {describeSummary} from './summary/describeSummary';
import {formatShareText} from './summary/formatShareText';
import {SummaryCards} from './summary/SummaryCards';
import {useNamedEffects} from './summary/useNamedEffects';

export function SummaryScreen(): ReactElement {
  const {t} = useTranslation('diary');
  const navigation =
    useNavigation<NavigationProp<RootStackParamList, 'Summary'>>();
  const {dayCount} =
    useRoute<RouteProp<RootStackParamList, 'Summary'>>().params;
  const {sharing} = useAdapters();
  const summary = useCarerSummary(dayCount);
  const effects = useNamedEffects();
  const text =
    summary && summary.current.loggedDayCount > 0
      ? describeSummary(summary, effects, t)
      : null;

  function shareMessage(message: string): void {
    sharing
      .shareText(message)
      .catch(() =>
        showToast({message: t('summary.share.failed'), isError: true}),
      );
  }

  return (
    <Screen
      title={t('summary.title')}
      subtitle={text?.period}
      onBack={navigation.goBack}
      action={
        text && (
          <IconButton
            label={t('summary.share.open')}
            icon={Share2}
            background="surface"
            onPress={() => shareMessage(formatShareText(text, t))}
          />
        )
      }>
      <ControlCard>
        <PeriodControl
          value={dayCount}
          onChange={value => navigation.setParams({dayCount: value})}
        />
      </ControlCard>
      {summary && text ? (
        <SummaryCards text={text} days={summary.days} />
      ) : (
        <Card>
          {summary ? (
            <EmptyState
              illustration="diary"
              title={t('summary.empty.title', {dayCount})}
              message={t('summary.empty.message')}>
              <LogButtons isOnCard />
            </EmptyState>
          ) : (
            <LoadingState message={t('loading')} />
          )}
        </Card>
      )}
    </Screen>
  );
}
