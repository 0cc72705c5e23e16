import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {ErrorNotice} from '../../../components/ErrorNotice';
import {useSubmission} from '../../../components/form/useSubmission';
import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {useSyncActions} from '../../../hooks/sync/useSyncActions';
import type {FailedItem, RefusalReason} from '../../../types/sync';
import {useFailedItemDetails} from '../useFailedItemDetails';

const REASON_KEYS: Partial<
  Record<RefusalReason['code'], 'futureTime' | 'unknownCategory'>
> = {
  future_time: 'futureTime',
  unknown_category: 'unknownCategory',
};

interface FailedItemCardProps {
  item: FailedItem;
  onDiscard: () => void;
}

export function FailedItemCard({
  item,
  onDiscard,
}: FailedItemCardProps): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const {icon, title, subtitle, openEditor} = useFailedItemDetails(item);
  const retry = useSubmission(useSyncActions().retryFailedItem);
  const isDeletion = item.record.deleted;

  return (
    <Card>
      <View className="-my-1.5">
        <ListRow
          leading={<IconTile icon={icon} />}
          title={title}
          subtitle={subtitle}
          badge={isDeletion && <Badge label={t('sync.items.deleted')} />}
        />
      </View>
      <Notice
        icon={CircleAlert}
        message={t(`sync.reasons.${REASON_KEYS[item.error.code] ?? 'other'}`)}
      />
      <ErrorNotice message={retry.errorMessage} />
      <View className="flex-row flex-wrap gap-2">
        {openEditor && !isDeletion && (
          <Button
            variant="tonal"
            label={t('sync.edit')}
            onPress={openEditor}
            className="grow"
          />
        )}
        <Button
          variant="tonal"
          label={t('common:actions.retry')}
          isBusy={retry.isSubmitting}
          onPress={() => retry.submit(item)}
          className="grow"
        />
        <Button
          variant="dangerTonal"
          label={t('sync.discard')}
          onPress={onDiscard}
          className="grow"
        />
      </View>
    </Card>
  );
}
