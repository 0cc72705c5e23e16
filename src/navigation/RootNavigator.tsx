import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import type {ReactElement} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

import {useAppStage} from '../hooks/app/useAppStage';
import {CategoriesScreen} from '../screens/categories/CategoriesScreen';
import {InsightEvidenceScreen} from '../screens/diary/InsightEvidenceScreen';
import {InsightsScreen} from '../screens/diary/InsightsScreen';
import {SummaryScreen} from '../screens/diary/SummaryScreen';
import {DisclaimerConsentScreen} from '../screens/eligibility/DisclaimerConsentScreen';
import {EligibilityScreen} from '../screens/eligibility/EligibilityScreen';
import {NotSuitableScreen} from '../screens/eligibility/NotSuitableScreen';
import {ExerciseDetailScreen} from '../screens/exercises/ExerciseDetailScreen';
import {ExercisePlayerScreen} from '../screens/exercises/ExercisePlayerScreen';
import {GoalsScreen} from '../screens/goals/GoalsScreen';
import {GoalsSetupScreen} from '../screens/goals/GoalsSetupScreen';
import {AppearanceScreen} from '../screens/settings/AppearanceScreen';
import {DeleteAccountScreen} from '../screens/settings/DeleteAccountScreen';
import {DisclaimerScreen} from '../screens/settings/DisclaimerScreen';
import {PasswordScreen} from '../screens/settings/PasswordScreen';
import {SyncStatusScreen} from '../screens/settings/SyncStatusScreen';
import {UrgentHelpScreen} from '../screens/settings/UrgentHelpScreen';
import {CodeSignInScreen} from '../screens/signIn/CodeSignInScreen';
import {PasswordSignInScreen} from '../screens/signIn/PasswordSignInScreen';
import {WelcomeScreen} from '../screens/signIn/WelcomeScreen';
import {FirstDownloadScreen} from '../screens/startup/FirstDownloadScreen';
import {LaunchScreen} from '../screens/startup/LaunchScreen';
import {LoadErrorScreen} from '../screens/startup/LoadErrorScreen';
import {useAppTheme} from '../themes/appTheme';
import {createNavigationTheme} from '../themes/libraryThemes';
import type {RootStackParamList} from '../types/navigation';
import {navigationRef} from './navigationRef';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Only the current stage's routes exist, so no navigation action can leave that stage. */
const ROUTES_BY_STAGE: Record<ReturnType<typeof useAppStage>, ReactElement> = {
  starting: <Stack.Screen name="Launch" component={LaunchScreen} />,
  loadError: <Stack.Screen name="LoadError" component={LoadErrorScreen} />,
  signedOut: (
    <>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="CodeSignIn" component={CodeSignInScreen} />
      <Stack.Screen name="PasswordSignIn" component={PasswordSignInScreen} />
    </>
  ),
  eligibility: (
    <Stack.Screen name="Eligibility" component={EligibilityScreen} />
  ),
  notSuitable: (
    <>
      <Stack.Screen name="NotSuitable" component={NotSuitableScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </>
  ),
  disclaimer: (
    <Stack.Screen
      name="DisclaimerConsent"
      component={DisclaimerConsentScreen}
    />
  ),
  firstDownload: (
    <Stack.Screen name="FirstDownload" component={FirstDownloadScreen} />
  ),
  goalsSetup: <Stack.Screen name="GoalsSetup" component={GoalsSetupScreen} />,
  ready: (
    <>
      <Stack.Screen
        name="Tabs"
        component={TabNavigator}
        options={{animation: 'fade'}}
      />
      <Stack.Screen name="Goals" component={GoalsScreen} />
      <Stack.Screen name="Categories" component={CategoriesScreen} />
      <Stack.Screen name="Insights" component={InsightsScreen} />
      <Stack.Screen name="InsightEvidence" component={InsightEvidenceScreen} />
      <Stack.Screen name="Summary" component={SummaryScreen} />
      <Stack.Screen name="ExerciseDetail" component={ExerciseDetailScreen} />
      <Stack.Screen name="ExercisePlayer" component={ExercisePlayerScreen} />
      <Stack.Screen name="Appearance" component={AppearanceScreen} />
      <Stack.Screen name="Password" component={PasswordScreen} />
      <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
      <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
      <Stack.Screen name="UrgentHelp" component={UrgentHelpScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </>
  ),
};

export function RootNavigator(): ReactElement {
  const stage = useAppStage();
  const theme = useAppTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const animation = useReducedMotion() ? 'none' : 'default';

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <Stack.Navigator screenOptions={{headerShown: false, animation}}>
        {ROUTES_BY_STAGE[stage]}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
