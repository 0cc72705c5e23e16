import Layers from 'lucide-react-native/icons/layers';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Notice} from '../../../components/Notice';
import {useCategory} from '../../../hooks/categories/useCategories';
import {useTimeFormatter} from '../../../hooks/formatting/useTimeFormatter';
import type {ActivityEntry} from '../../../types/records';
import {getLocalMinuteOfDay} from '../../../utils/dates';

export function OverlapNotice({entry}: {entry: ActivityEntry}): ReactElement {
  const {t} = useTranslation('logging');
  const formatTime = useTimeFormatter();
  const category = useCategory(entry.categoryId);
  const message = t('activity.overlap', {
    name: category?.name ?? t('activity.unknownCategory'),
    time: formatTime(getLocalMinuteOfDay(entry.start, entry.utcOffsetMin)),
  });
  return <Notice isAlert tone="caution" icon={Layers} message={message} />;
}
