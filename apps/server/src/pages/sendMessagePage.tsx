import type { FastifyReply } from 'fastify';
import type { ReactNode } from 'react';
import { getPageLanguage } from '../http/requestLanguage';
import { sendPage } from './sendPage';

/** Sends a page of a heading and a paragraph, followed by content. */
export function sendMessagePage(
  reply: FastifyReply,
  { title, message }: { title: string; message: string },
  content?: ReactNode,
): FastifyReply {
  return sendPage(reply, {
    language: getPageLanguage(reply.request),
    title,
    content: (
      <>
        <h1>{title}</h1>
        <p>{message}</p>
        {content}
      </>
    ),
  });
}
