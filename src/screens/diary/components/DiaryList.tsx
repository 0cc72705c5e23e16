import {
  type NavigationProp,
  type RouteProp,
  useNavigation,
  useRoute,
  useScrollToTop,
} from '@react-navigation/native';
import {type ReactElement, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, RefreshControl, View} from 'react-native';

import {Card} from '../../../components/Card';
import {LoadingState} from '../../../components/LoadingState';
import {ScreenFrame, useBottomPadding} from '../../../components/ScreenFrame';
import {useRefreshControlProps} from '../../../components/useRefreshControlProps';
import {useDiaryDates} from '../../../hooks/diary/useDiaryDates';
import type {TabParamList} from '../../../types/navigation';
import {DayCard} from './DayCard';
import {DiaryOverview} from './DiaryOverview';
import {SelectedDayCard} from './SelectedDayCard';

/** The overview, the selected day, then the logged days before it. */
export function DiaryList({
  onRefresh,
}: {
  onRefresh: () => Promise<unknown>;
}): ReactElement {
  const {t} = useTranslation('diary');
  const navigation = useNavigation<NavigationProp<TabParamList, 'Diary'>>();
  const requestedDate =
    useRoute<RouteProp<TabParamList, 'Diary'>>().params?.date;
  const {
    today,
    selectedDate,
    selectDate,
    listedDates,
    isLoading,
    loadNextPage,
  } = useDiaryDates();
  const refreshControlProps = useRefreshControlProps(onRefresh);
  const paddingBottom = useBottomPadding();
  const [overviewHeight, setOverviewHeight] = useState(0);
  const listRef = useRef<FlatList<string>>(null);
  useScrollToTop(listRef);

  useEffect(() => {
    if (!requestedDate) {
      return;
    }
    selectDate(requestedDate);
    if (overviewHeight > 0) {
      listRef.current?.scrollToOffset({
        offset: overviewHeight,
        animated: false,
      });
      navigation.setParams({date: undefined});
    }
  }, [requestedDate, overviewHeight, selectDate, navigation]);

  return (
    <ScreenFrame>
      <FlatList
        ref={listRef}
        testID="diary-list"
        data={listedDates}
        keyExtractor={date => date}
        renderItem={({item}) => (
          <View className="px-3 pt-2.5">
            <DayCard date={item} today={today} />
          </View>
        )}
        // A day's card is about one screen high.
        initialNumToRender={1}
        maxToRenderPerBatch={2}
        windowSize={5}
        onEndReached={loadNextPage}
        refreshControl={<RefreshControl {...refreshControlProps} />}
        ListHeaderComponent={
          <View className="gap-2.5 px-3">
            <View
              className="gap-2.5"
              onLayout={event =>
                setOverviewHeight(event.nativeEvent.layout.height)
              }>
              <DiaryOverview />
            </View>
            <View testID="selected-day">
              <SelectedDayCard
                selectedDate={selectedDate}
                today={today}
                onSelectDate={selectDate}
              />
            </View>
          </View>
        }
        ListFooterComponent={
          <View className="px-3" style={{paddingBottom}}>
            {isLoading && (
              <Card className="mt-2.5">
                <LoadingState message={t('loadingEarlier')} />
              </Card>
            )}
          </View>
        }
      />
    </ScreenFrame>
  );
}
