import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from './AppText';
import {Screen} from './Screen';
import {ScreenHeader} from './ScreenHeader';
import {SegmentedProgressBar} from './SegmentedProgressBar';

const STEP_COUNT = 3;

interface OnboardingStepProps extends PropsWithChildren {
  stepNumber: 1 | 2 | 3;
  title: string;
  subtitle: string;
  footer: ReactNode;
}

/** A `Screen` with the onboarding progress above its title. */
export function OnboardingStep({
  stepNumber,
  title,
  subtitle,
  footer,
  children,
}: OnboardingStepProps): ReactElement {
  const {t} = useTranslation('eligibility');
  return (
    <Screen footer={footer}>
      <View>
        <View className="flex-row items-center gap-1.5 px-3 pt-4">
          <View className="flex-1">
            <SegmentedProgressBar
              filledCount={stepNumber}
              segmentCount={STEP_COUNT}
              isOnGradient
            />
          </View>
          <AppText variant="captionLabel" className="ml-1.5">
            {t('step', {stepNumber, stepCount: STEP_COUNT})}
          </AppText>
        </View>
        <ScreenHeader title={title} subtitle={subtitle} />
      </View>
      {children}
    </Screen>
  );
}
