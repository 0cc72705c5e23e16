import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {RefreshControl, ScrollView, View} from 'react-native';

import {ScreenFrame, useBottomPadding} from './ScreenFrame';
import {ScreenHeader} from './ScreenHeader';
import type {ScreenHeaderProps} from './ScreenHeader';
import {useRefreshControlProps} from './useRefreshControlProps';

interface ScreenProps extends PropsWithChildren, Partial<ScreenHeaderProps> {
  /** The main action, fixed at the bottom of the screen and above the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

export function Screen({
  title,
  footer,
  onRefresh,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const bottomPadding = {paddingBottom: useBottomPadding()};
  const refreshControlProps = useRefreshControlProps(onRefresh);
  const header = title !== undefined && (
    <ScreenHeader title={title} {...headerProps} />
  );
  const isHeaderFixed = headerProps.onBack !== undefined;

  return (
    <ScreenFrame>
      {isHeaderFixed && <View className="px-3 pb-2.5">{header}</View>}
      <ScrollView
        className="flex-1"
        contentContainerClassName="grow"
        // A hardware keyboard can then scroll content that has no control.
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={
          onRefresh && <RefreshControl {...refreshControlProps} />
        }>
        <View
          className="grow gap-2.5 px-3"
          style={footer ? undefined : bottomPadding}>
          {!isHeaderFixed && header}
          {children}
        </View>
      </ScrollView>
      {footer && (
        <View className="gap-2.5 px-3 pt-2.5" style={bottomPadding}>
          {footer}
        </View>
      )}
    </ScreenFrame>
  );
}
