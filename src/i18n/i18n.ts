// Hermes has no Intl.PluralRules, and without it i18next applies English plural rules to French.
import 'intl-pluralrules';

import { createInstance, type PostProcessorModule } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';

import { en } from './en';
import { fr } from './fr';
import { habits } from './habits';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/*
 * i18next fills placeholders one after another, so a title holding "{{name}}" would be filled in
 * turn. A value's braces travel as a control character, which no stored text can contain.
 */
const HIDDEN_BRACE = '\u0001';
const showBraces: PostProcessorModule = {
  type: 'postProcessor',
  name: 'showBraces',
  process: (text) => text.replaceAll(HIDDEN_BRACE, '{'),
};

export const i18n = createInstance();

void i18n
  .use(initReactI18next)
  .use(showBraces)
  .init({
    resources: { en: { translation: en }, fr: { translation: fr } },
    lng: habits.language,
    fallbackLng: 'en',
    initAsync: false,
    interpolation: { escape: (value) => value.replaceAll('{', HIDDEN_BRACE) },
    postProcess: showBraces.name,
  });

// Screen readers choose their voice by this.
if (Platform.OS === 'web') document.documentElement.lang = habits.language;
