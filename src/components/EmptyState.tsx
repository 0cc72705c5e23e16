import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from './AppText';
import {Illustration} from './illustrations/Illustration';
import type {IllustrationName} from './illustrations/Illustration';

interface EmptyStateProps extends PropsWithChildren {
  illustration: IllustrationName;
  title: string;
  message?: string;
}

/** Content for a `Card`: an illustration, an explanation and the next step in `children`. */
export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="gap-3 py-1">
      <Illustration name={illustration} />
      <View className="gap-1 px-2">
        <AppText variant="heading" role="heading" className="text-center">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textSecondary" className="text-center">
            {message}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}
