import { I18n } from 'i18n-js';

import { en } from './en';
import type { Message, TranslationKey, TranslationParams } from './types';

const i18n = new I18n({ en }, { defaultLocale: 'en', locale: 'en' });

// The default replaces placeholders one after another, which also expands a `%{name}` inside a parameter.
i18n.interpolate = (_, message, params) =>
  message.replace(/%\{(\w+)\}/g, (placeholder, name: string) =>
    String(params[name] ?? i18n.missingPlaceholder(i18n, placeholder, message, params)),
  );

export function t(key: TranslationKey, params?: TranslationParams): string {
  return i18n.t(key, params);
}

export function translateMessage({ key, params }: Message): string {
  return t(key, params);
}
