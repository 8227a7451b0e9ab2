import { commonText } from '@escape-room/i18n/server/common';
import { deletionRequestText } from '@escape-room/i18n/server/deletionRequest';
import type { FastifyInstance } from 'fastify';
import type { AppConfig } from '../../dependencies';
import { getPageLanguage } from '../../http/requestLanguage';
import { PUBLIC_ROUTE } from '../../pages/publicRoute';
import { sendMessagePage } from '../../pages/sendMessagePage';
import { DELETION_REQUEST_PATH } from './deletionPages';

/** Released apps link to these paths, so the operator can change their targets without a release. */
export function registerOperatorPages(server: FastifyInstance, config: AppConfig): void {
  server.get('/terms', PUBLIC_ROUTE, (_request, reply) => reply.redirect(config.termsUrl));
  server.get('/privacy', PUBLIC_ROUTE, (_request, reply) => reply.redirect(config.privacyUrl));
  server.get('/contact', PUBLIC_ROUTE, (request, reply) => {
    const language = getPageLanguage(request);
    return sendMessagePage(
      reply,
      commonText[language].contactPage,
      <>
        <a className="button" href={`mailto:${config.operatorEmail}`}>
          {config.operatorEmail}
        </a>
        <a className="button secondary" href={DELETION_REQUEST_PATH}>
          {deletionRequestText[language].link}
        </a>
      </>,
    );
  });
}
