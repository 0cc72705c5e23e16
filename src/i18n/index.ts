import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';

import categories from './locales/en/categories.json';
import common from './locales/en/common.json';
import diary from './locales/en/diary.json';
import eligibility from './locales/en/eligibility.json';
import errors from './locales/en/errors.json';
import exercises from './locales/en/exercises.json';
import goals from './locales/en/goals.json';
import logging from './locales/en/logging.json';
import settings from './locales/en/settings.json';
import signIn from './locales/en/signIn.json';
import startup from './locales/en/startup.json';
import sync from './locales/en/sync.json';
import today from './locales/en/today.json';

const englishResources = {
  categories,
  common,
  diary,
  eligibility,
  errors,
  exercises,
  goals,
  logging,
  settings,
  signIn,
  startup,
  sync,
  today,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishResources;
  }
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  resources: {en: englishResources},
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt them.
  interpolation: {escapeValue: false},
});
