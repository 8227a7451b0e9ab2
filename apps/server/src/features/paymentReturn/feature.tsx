import {
  BROWSER_CHECKOUT_COOKIE,
  getPaymentReturnPath,
  idParamsSchema,
} from '@escape-room/contract';
import { paymentReturnText } from '@escape-room/i18n/server/paymentReturn';
import type { Dependencies } from '../../dependencies';
import { parseInput } from '../../http/parseInput';
import { getPageLanguage } from '../../http/requestLanguage';
import { PUBLIC_ROUTE } from '../../pages/publicRoute';
import { sendMessagePage } from '../../pages/sendMessagePage';
import type { Feature } from '../Feature';

/** The page states no result: anyone can edit the provider's status parameters. */
export function createPaymentReturnFeature({ config }: Dependencies<'config'>): Feature {
  return {
    registerRoutes(server) {
      server.get(getPaymentReturnPath(':id'), PUBLIC_ROUTE, (request, reply) => {
        const { id: paymentId } = parseInput(idParamsSchema, request.params, 'params');
        const browserUrl = `${config.browserAppUrl}/payments/${paymentId}`;
        if (request.headers.cookie?.split('; ').includes(BROWSER_CHECKOUT_COOKIE)) {
          return reply.redirect(browserUrl);
        }
        const text = paymentReturnText[getPageLanguage(request)];
        return sendMessagePage(
          reply,
          text,
          <>
            <a id="app-link" className="button" href={`escaperoom://payments/${paymentId}`}>
              {text.appAction}
            </a>
            <a className="button secondary" href={browserUrl}>
              {text.browserAction}
            </a>
            <script src="/assets/openAppLink.js" />
          </>,
        );
      });
    },
  };
}
