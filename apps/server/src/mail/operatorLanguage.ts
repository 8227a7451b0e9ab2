import { COUNTRY_CONFIG, LAUNCH_COUNTRY, resolveLanguage } from '@escape-room/contract';

export const OPERATOR_LANGUAGE = resolveLanguage(COUNTRY_CONFIG[LAUNCH_COUNTRY].locale);
