import { addMilliseconds, DAY_MS, instantSchema } from '@escape-room/contract';
import sharp from 'sharp';
import { renderSVG } from 'uqr';
import * as z from 'zod';
import type { App } from '../../src/app';
import { formatQrPayload } from '../../src/features/bookings/ticketCredentials';
import { parseInput } from '../../src/http/parseInput';
import { PUBLIC_ROUTE } from '../../src/pages/publicRoute';
import { registerFormRoute } from '../../src/pages/registerFormRoute';
import { sendPage } from '../../src/pages/sendPage';
import type { AdjustableClock } from '../adjustableClock';
import { provideScannableTicket } from '../seed/provideScannableTicket';
import type { SeedDependencies } from '../seed/seedTransaction';
import { DEV_PAGE_STYLES, DevPage } from './DevPage';
import { findInviteUrl, findNextReminderTime } from './queries';

const clockFormSchema = z.object({
  currentTime: instantSchema.optional(),
  advanceMs: z.coerce.number().min(0).max(DAY_MS).default(0),
});

async function renderQrImageUrl(qrPayload: string): Promise<string> {
  const svgText = renderSVG(qrPayload, { ecc: 'M', border: 4, pixelSize: 16 });
  const pngBytes = await sharp(Buffer.from(svgText)).png().toBuffer();
  return `data:image/png;base64,${pngBytes.toString('base64')}`;
}

export function registerDevPage(
  { server, jobRunner }: App,
  dependencies: SeedDependencies & { clock: AdjustableClock },
  mailCatcherUrl: string,
): void {
  const { clock, config } = dependencies;

  server.get('/dev', PUBLIC_ROUTE, async (_request, reply) => {
    const ticket = await provideScannableTicket(dependencies);
    return sendPage(reply, {
      language: 'en',
      title: 'Try the product',
      head: <style>{DEV_PAGE_STYLES}</style>,
      content: (
        <DevPage
          browserAppUrl={config.browserAppUrl}
          mailCatcherUrl={mailCatcherUrl}
          currentTime={clock.getCurrentTime()}
          nextReminderTime={await findNextReminderTime(dependencies)}
          inviteUrl={await findInviteUrl(dependencies)}
          ticket={
            ticket && { ...ticket, qrImageUrl: await renderQrImageUrl(formatQrPayload(ticket)) }
          }
        />
      ),
    });
  });

  registerFormRoute(server, '/dev', async (request, reply) => {
    const { currentTime, advanceMs } = parseInput(clockFormSchema, request.body, 'body');
    clock.setCurrentTime(
      addMilliseconds(new Date(currentTime ?? clock.getCurrentTime()), advanceMs),
    );
    await jobRunner.runAllJobs();
    return reply.redirect('/dev#clock', 303);
  });
}
