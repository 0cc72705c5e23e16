import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, RefreshControl, View} from 'react-native';

import {Card} from '../../components/Card';
import {ControlCard} from '../../components/ControlCard';
import {useErrorMessage} from '../../components/form/useErrorMessage';
import {ScreenFrame, useBottomPadding} from '../../components/ScreenFrame';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SegmentedControl} from '../../components/SegmentedControl';
import {showToast} from '../../components/toast/showToast';
import {useRefreshControlProps} from '../../components/useRefreshControlProps';
import {useExerciseLibrary} from '../../hooks/exercises/useExerciseLibrary';
import type {ExerciseKind} from '../../types/exercises';
import {ExerciseRow} from './components/ExerciseRow';
import {LibraryStatus} from './components/LibraryStatus';

const KINDS: readonly ExerciseKind[] = ['rehab', 'relaxation', 'mindfulness'];

export function ExercisesScreen(): ReactElement {
  const {t} = useTranslation('exercises');
  const {exercises, refreshLibrary} = useExerciseLibrary();
  const getErrorMessage = useErrorMessage();
  const [selectedKind, setSelectedKind] = useState<ExerciseKind>('rehab');
  const paddingBottom = useBottomPadding();
  const refreshControlProps = useRefreshControlProps(async () => {
    const errorCode = await refreshLibrary();
    if (errorCode && exercises) {
      showToast({message: getErrorMessage(errorCode), isError: true});
    }
  });

  return (
    <ScreenFrame>
      <FlatList
        contentContainerClassName="px-3"
        data={exercises?.filter(({kind}) => kind === selectedKind)}
        renderItem={({item}) => <ExerciseRow exercise={item} />}
        refreshControl={<RefreshControl {...refreshControlProps} />}
        ListHeaderComponent={
          <View className="gap-2.5">
            <ScreenHeader title={t('title')} subtitle={t('subtitle')} />
            <ControlCard>
              <SegmentedControl
                label={t('kindLabel')}
                options={KINDS.map(kind => ({
                  value: kind,
                  label: t(`kinds.${kind}`),
                }))}
                value={selectedKind}
                onChange={setSelectedKind}
              />
            </ControlCard>
          </View>
        }
        ListFooterComponent={<View style={{paddingBottom}} />}
        ListEmptyComponent={
          <Card className="mt-2.5">
            <LibraryStatus />
          </Card>
        }
      />
    </ScreenFrame>
  );
}
