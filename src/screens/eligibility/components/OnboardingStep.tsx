import times from 'lodash/times';
import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {useAppTheme} from '../../../themes/appTheme';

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
  const {colors} = useAppTheme();

  return (
    <Screen footer={footer}>
      <View>
        <View className="flex-row items-center gap-1.5 px-3 pt-4">
          {times(STEP_COUNT, index => (
            <View
              key={index}
              className="h-1.5 flex-1 rounded-full"
              style={{
                backgroundColor:
                  index < stepNumber ? colors.primary : colors.surface,
              }}
            />
          ))}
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
