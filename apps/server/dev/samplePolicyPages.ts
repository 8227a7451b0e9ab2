import { commonText } from '@escape-room/i18n/server/common';
import type { FastifyInstance } from 'fastify';
import { getPageLanguage } from '../src/http/requestLanguage';
import { PUBLIC_ROUTE } from '../src/pages/publicRoute';
import { sendMessagePage } from '../src/pages/sendMessagePage';

export const SAMPLE_POLICY_URLS = { termsUrl: '/dev/terms', privacyUrl: '/dev/privacy' };

const SAMPLE_PAGES = [
  { path: SAMPLE_POLICY_URLS.termsUrl, titleKey: 'termsLink', variableName: 'TERMS_URL' },
  { path: SAMPLE_POLICY_URLS.privacyUrl, titleKey: 'privacyLink', variableName: 'PRIVACY_URL' },
] as const;

const MESSAGE_PREFIXES = {
  en: 'This is a sample page. In production, this link opens the operator’s own document, at',
  es: 'Esta es una página de ejemplo. En producción, este enlace abre el documento del operador, en',
};

export function registerSamplePolicyPages(server: FastifyInstance): void {
  for (const { path, titleKey, variableName } of SAMPLE_PAGES) {
    server.get(path, PUBLIC_ROUTE, (request, reply) => {
      const language = getPageLanguage(request);
      return sendMessagePage(reply, {
        title: commonText[language][titleKey],
        message: `${MESSAGE_PREFIXES[language]} ${variableName}.`,
      });
    });
  }
}
