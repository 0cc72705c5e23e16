import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {useAppTheme} from '../themes/appTheme';
import {AppText} from './AppText';

interface CardProps extends PropsWithChildren {
  title?: string;
  subtitle?: string;
  /** A `TextButton` or `IconButton` beside the title. */
  action?: ReactNode;
  /** Removes the gaps and most vertical padding, for a card that holds only `ListRow`s. */
  isList?: boolean;
  className?: string;
}

export function Card({
  title,
  subtitle,
  action,
  isList = false,
  className = '',
  children,
}: CardProps): ReactElement {
  const {colors} = useAppTheme();
  return (
    <View
      className={`rounded-card px-4 ${isList ? 'py-1.5' : 'gap-3 py-4'} ${className}`}
      style={{backgroundColor: colors.surface}}>
      {title !== undefined && (
        <View>
          <View className="z-10 flex-row flex-wrap items-center justify-between gap-2">
            <AppText
              variant="heading"
              role="heading"
              className="min-w-[50%] flex-1">
              {title}
            </AppText>
            {action && <View className="-mx-2 -my-3 max-w-full">{action}</View>}
          </View>
          {subtitle !== undefined && (
            <AppText variant="secondary" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
      )}
      {children}
    </View>
  );
}
