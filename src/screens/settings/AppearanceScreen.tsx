import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ErrorNotice} from '../../components/ErrorNotice';
import {useSubmission} from '../../components/form/useSubmission';
import {Screen} from '../../components/Screen';
import {useAppearance} from '../../hooks/preferences/useAppearance';
import {createAppTheme, useAppTheme} from '../../themes/appTheme';
import type {ColorScheme} from '../../themes/palettes';
import type {ThemeAccent, ThemeMode} from '../../types/appearance';
import {ThemePicker} from './components/ThemePicker';

const SCHEMES: ColorScheme[] = ['light', 'dark'];
const MODES: ThemeMode[] = ['system', ...SCHEMES];
const ACCENTS: ThemeAccent[] = ['blue', 'green', 'purple'];

export function AppearanceScreen(): ReactElement {
  const {t} = useTranslation('settings');
  const navigation = useNavigation();
  const {isDark} = useAppTheme();
  const {appearance, setAppearance} = useAppearance();
  const {submit, errorMessage} = useSubmission(setAppearance);

  return (
    <Screen title={t('appearance.title')} onBack={navigation.goBack}>
      <ErrorNotice message={errorMessage} />
      <ThemePicker
        title={t('appearance.modeTitle')}
        subtitle={t('appearance.modeHint')}
        options={MODES.map(mode => ({
          value: mode,
          label: t(`appearance.modes.${mode}`),
          themes: (mode === 'system' ? SCHEMES : [mode]).map(scheme =>
            createAppTheme(scheme, appearance.accent),
          ),
        }))}
        value={appearance.mode}
        onChange={mode => submit({mode})}
      />
      <ThemePicker
        title={t('appearance.accentTitle')}
        options={ACCENTS.map(accent => ({
          value: accent,
          label: t(`appearance.accents.${accent}`),
          themes: [createAppTheme(isDark ? 'dark' : 'light', accent)],
        }))}
        value={appearance.accent}
        onChange={accent => submit({accent})}
      />
    </Screen>
  );
}
