import type { Language } from '@escape-room/contract';
import * as textByFeature from './features';

/** The English text, from which the keys of `t` are typed, as in `t('common.retry')`. */
export type AppTranslations = {
  [Feature in keyof typeof textByFeature]: (typeof textByFeature)[Feature]['en'];
};

export function getAppTranslations(language: Language): Record<string, object> {
  return Object.fromEntries(
    Object.entries(textByFeature).map(([feature, text]) => [feature, text[language]]),
  );
}
