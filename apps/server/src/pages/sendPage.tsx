import type { Language } from '@escape-room/contract';
import { commonText } from '@escape-room/i18n/server/common';
import type { FastifyReply } from 'fastify';
import type { ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

interface Page {
  language: Language;
  title: string;
  head?: ReactNode;
  content: ReactNode;
}

/** Pages use no inline script, which the Content Security Policy forbids. */
export function sendPage(
  reply: FastifyReply,
  { language, title, head, content }: Page,
): FastifyReply {
  const text = commonText[language];
  const markup = renderToStaticMarkup(
    <html lang={language}>
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="referrer" content="no-referrer" />
        <title>{`${title} · ${text.productName}`}</title>
        <link rel="icon" href="/assets/mark.svg" />
        <link rel="stylesheet" href="/assets/pages.css" />
        {head}
      </head>
      <body>
        <header>
          <img src="/assets/mark.svg" alt="" width={32} height={32} />
          {text.productName}
        </header>
        <main>{content}</main>
        <footer>
          <a href="/withdrawal">{text.withdrawalLink}</a>
          <a href="/contact">{text.contactLink}</a>
          <a href="/terms">{text.termsLink}</a>
          <a href="/privacy">{text.privacyLink}</a>
        </footer>
      </body>
    </html>,
  );
  return reply
    .type('text/html; charset=utf-8')
    .header('vary', 'accept-language')
    .send(`<!doctype html>${markup}`);
}
