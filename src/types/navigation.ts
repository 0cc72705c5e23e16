import type {NavigatorScreenParams} from '@react-navigation/native';

export type TabParamList = {
  Today: undefined;
  Diary: {date: string} | undefined;
  Exercises: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Launch: undefined;
  LoadError: undefined;
  FirstDownload: undefined;
  Welcome: undefined;
  CodeSignIn: {email: string};
  PasswordSignIn: {email: string};
  Eligibility: undefined;
  NotSuitable: undefined;
  DisclaimerConsent: undefined;
  GoalsSetup: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Goals: undefined;
  Categories: undefined;
  Insights: undefined;
  InsightEvidence: {categoryId: string};
  Summary: {dayCount: 7 | 30 | 84};
  ExerciseDetail: {exerciseId: string};
  ExercisePlayer: {exerciseId: string};
  Appearance: undefined;
  Password: undefined;
  SyncStatus: undefined;
  Disclaimer: undefined;
  UrgentHelp: undefined;
  DeleteAccount: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
