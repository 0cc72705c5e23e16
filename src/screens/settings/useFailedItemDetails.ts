import {useNavigation} from '@react-navigation/native';
import type {LucideIcon} from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Bell from 'lucide-react-native/icons/bell';
import Footprints from 'lucide-react-native/icons/footprints';
import Shapes from 'lucide-react-native/icons/shapes';
import Sun from 'lucide-react-native/icons/sun';
import Target from 'lucide-react-native/icons/target';
import {useTranslation} from 'react-i18next';

import {useEntrySheets} from '../../contexts/EntrySheetsContext';
import {useCategoriesById} from '../../hooks/categories/useCategories';
import {useToday} from '../../hooks/clock/useToday';
import {useTimeFormatter} from '../../hooks/formatting/useTimeFormatter';
import {useTimestampFormatter} from '../../hooks/formatting/useTimestampFormatter';
import type {FailedItem} from '../../types/sync';
import {parseTime} from '../../utils/dates';
import {formatDate} from '../../utils/formatting';

interface FailedItemDetails {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  /** Undefined when the record has no editor. */
  openEditor?: () => void;
}

export function useFailedItemDetails({
  collection,
  record,
}: FailedItem): FailedItemDetails {
  const {t} = useTranslation('settings', {keyPrefix: 'sync.items'});
  const {navigate} = useNavigation();
  const {openActivitySheet, openPainSheet} = useEntrySheets();
  const categoriesById = useCategoriesById();
  const today = useToday();
  const formatTime = useTimeFormatter();
  const formatTimestamp = useTimestampFormatter();

  switch (collection) {
    case 'activityEntries':
      return {
        icon: Footprints,
        title: categoriesById[record.categoryId]?.name ?? t(collection),
        subtitle: formatTimestamp(record.start, record.utcOffsetMin),
        openEditor: () => openActivitySheet({entry: record}),
      };
    case 'painEntries':
      return {
        icon: Activity,
        title: t(collection, {level: record.level}),
        subtitle: formatTimestamp(record.at, record.utcOffsetMin),
        openEditor: () => openPainSheet({entry: record}),
      };
    case 'goals':
      return {
        icon: Target,
        title: record.text,
        subtitle: t(collection),
        openEditor: () => navigate('Goals'),
      };
    case 'categories':
      return {
        icon: Shapes,
        title: record.name,
        subtitle: t(collection),
        openEditor: () => navigate('Categories'),
      };
    case 'plans':
      return {
        icon: Sun,
        title: t(collection),
        subtitle: formatDate(record.date, 'long'),
        openEditor:
          record.date === today
            ? () => navigate('Tabs', {screen: 'Today'}, {pop: true})
            : undefined,
      };
    case 'reminders':
      return {
        icon: Bell,
        title: t(collection),
        subtitle: formatTime(parseTime(record.time)),
        openEditor: () => navigate('Tabs', {screen: 'Settings'}, {pop: true}),
      };
  }
}
