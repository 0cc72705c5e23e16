import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge} from '../../../components/Badge';
import {ListRow} from '../../../components/ListRow';
import {useSyncSummary} from '../useSyncSummary';

export function SyncStatusRow({onPress}: {onPress: () => void}): ReactElement {
  const {t} = useTranslation('settings');
  const summary = useSyncSummary();
  return (
    <ListRow
      icon={RefreshCw}
      title={t('sync.title')}
      badge={<Badge label={summary.title} tone={summary.tone} />}
      accessibilityLabel={`${t('sync.title')}, ${summary.title}`}
      onPress={onPress}
    />
  );
}
