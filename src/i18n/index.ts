import { I18n } from 'i18n-js';

import { en } from './en';
import type { Message, TranslationKey, TranslationParams } from './types';

const i18n = new I18n({ en }, { defaultLocale: 'en', locale: 'en' });

export function t(key: TranslationKey, params?: TranslationParams): string {
  return i18n.t(key, params);
}

export function translateMessage({ key, params }: Message): string {
  return t(key, params);
}
