import ChartSpline from 'lucide-react-native/icons/chart-spline';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Sun from 'lucide-react-native/icons/sun';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {CheckboxRow} from '../../components/CheckboxRow';
import {ErrorNotice} from '../../components/ErrorNotice';
import {useSubmission} from '../../components/form/useSubmission';
import {IconTile} from '../../components/IconTile';
import {Illustration} from '../../components/illustrations/Illustration';
import {ListRow} from '../../components/ListRow';
import {OnboardingStep} from '../../components/OnboardingStep';
import {useOnboarding} from '../../hooks/account/useOnboarding';

const OVERVIEW_ROWS = [
  {key: 'log', icon: NotebookPen},
  {key: 'plan', icon: Sun},
  {key: 'review', icon: ChartSpline},
] as const;

export function DisclaimerConsentScreen(): ReactElement {
  const {t} = useTranslation(['eligibility', 'common']);
  const {acceptDisclaimer} = useOnboarding();
  const {control, handleSubmit} = useForm({defaultValues: {isAccepted: false}});
  const {field, fieldState} = useController({
    control,
    name: 'isAccepted',
    rules: {required: t('consent.required')},
  });
  const {submit, isSubmitting, errorMessage} = useSubmission(
    handleSubmit(() => acceptDisclaimer()),
  );

  return (
    <OnboardingStep
      stepNumber={2}
      title={t('consent.title')}
      subtitle={t('consent.subtitle')}
      footer={
        <>
          <ErrorNotice message={fieldState.error?.message ?? errorMessage} />
          <Button
            label={t('common:actions.continue')}
            isBusy={isSubmitting}
            onPress={submit}
          />
        </>
      }>
      <Card>
        <Illustration name="sunrise" height={96} />
        <View className="gap-1">
          <AppText variant="heading" role="heading">
            {t('consent.disclaimerTitle')}
          </AppText>
          <AppText color="textSecondary">{t('common:disclaimer')}</AppText>
        </View>
        <CheckboxRow
          label={t('consent.accept')}
          isChecked={field.value}
          onChange={field.onChange}
        />
      </Card>
      <Card title={t('consent.overviewTitle')}>
        <View className="-my-1.5">
          {OVERVIEW_ROWS.map(({key, icon}) => (
            <ListRow
              key={key}
              leading={<IconTile icon={icon} />}
              title={t(`consent.overview.${key}.title`)}
              subtitle={t(`consent.overview.${key}.message`)}
            />
          ))}
        </View>
      </Card>
    </OnboardingStep>
  );
}
