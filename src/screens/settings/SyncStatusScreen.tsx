import {useNavigation} from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ConfirmationSheet} from '../../components/sheet/ConfirmationSheet';
import {useSheet} from '../../components/sheet/useSheet';
import {useTimestampFormatter} from '../../hooks/formatting/useTimestampFormatter';
import {useFailedItems} from '../../hooks/sync/useFailedItems';
import {useSyncActions} from '../../hooks/sync/useSyncActions';
import {useSyncStatus} from '../../hooks/sync/useSyncStatus';
import type {FailedItem} from '../../types/sync';
import {getDeviceUtcOffsetMin} from '../../utils/dates';
import {FailedItemCard} from './components/FailedItemCard';
import {StatusHeader} from './components/StatusHeader';
import {useSyncSummary} from './useSyncSummary';

export function SyncStatusScreen(): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const navigation = useNavigation();
  const summary = useSyncSummary();
  const {isSyncing, errorCode, pendingCount, lastSyncedAt} = useSyncStatus();
  const {syncNow, discardFailedItem} = useSyncActions();
  const failedItems = useFailedItems();
  const formatTimestamp = useTimestampFormatter();
  const discardSheet = useSheet<FailedItem>();
  const itemToDiscard = discardSheet.params;

  return (
    <Screen
      title={t('sync.title')}
      onBack={navigation.goBack}
      onRefresh={syncNow}
      footer={
        <Button
          icon={RefreshCw}
          label={t(errorCode ? 'common:actions.retry' : 'sync.syncNow')}
          isBusy={isSyncing}
          onPress={syncNow}
        />
      }>
      <Card>
        <StatusHeader {...summary} />
      </Card>
      {failedItems.map(item => (
        <FailedItemCard
          key={item.record.id}
          item={item}
          onDiscard={() => discardSheet.open(item)}
        />
      ))}
      <Card isList>
        <ListRow
          icon={Clock}
          title={t('sync.lastSynced')}
          subtitle={
            lastSyncedAt
              ? formatTimestamp(
                  lastSyncedAt,
                  getDeviceUtcOffsetMin(new Date(lastSyncedAt)),
                )
              : t('sync.neverSynced')
          }
        />
        <ListRow
          icon={CloudUpload}
          title={t('sync.waiting')}
          subtitle={t('sync.changeCount', {count: pendingCount})}
        />
      </Card>
      {itemToDiscard && (
        <ConfirmationSheet
          sheet={discardSheet}
          title={t('sync.discardTitle')}
          message={t('sync.discardMessage')}
          confirmLabel={t('sync.discardConfirm')}
          isDestructive
          onConfirm={() => discardFailedItem(itemToDiscard)}
        />
      )}
    </Screen>
  );
}
