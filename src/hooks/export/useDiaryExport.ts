import {useTranslation} from 'react-i18next';

import {useSubmission} from '../../components/form/useSubmission';
import {showToast} from '../../components/toast/showToast';
import {useAdapters} from '../../contexts/AdaptersContext';
import {useCategoriesById} from '../categories/useCategories';
import {useToday} from '../clock/useToday';
import {useLoadFullDiary} from '../entries/useLoadFullDiary';
import {useLoggedDates} from '../entries/useLoggedDates';
import {createDiaryCsv} from './diaryCsv';

interface DiaryExport {
  hasEntries: boolean;
  isExporting: boolean;
  /** Never rejects: a toast reports a failure or an empty diary. */
  startExport: () => Promise<void>;
}

export function useDiaryExport(): DiaryExport {
  const {t} = useTranslation('settings');
  const {sharing} = useAdapters();
  const today = useToday();
  const categoriesById = useCategoriesById();
  const loadFullDiary = useLoadFullDiary();
  const {dates, hasMore} = useLoggedDates(1);
  const hasEntries = dates.length > 0 || hasMore;

  async function shareDiary(): Promise<void> {
    await sharing.shareFile({
      fileName: `evenday-${today}.csv`,
      mimeType: 'text/csv',
      content: createDiaryCsv(await loadFullDiary(), categoriesById),
    });
  }

  const {submit, isSubmitting} = useSubmission(async () => {
    if (!hasEntries) {
      showToast({message: t('export.empty'), isError: true});
      return;
    }
    await shareDiary().catch(() =>
      showToast({message: t('export.failed'), isError: true}),
    );
  });

  return {hasEntries, isExporting: isSubmitting, startExport: submit};
}
