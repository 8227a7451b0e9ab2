import { groupEndpoints, type Group, type Invite, type Language } from '@escape-room/contract';
import { formatDateTime, formatMoney } from '@escape-room/i18n';
import { commonText } from '@escape-room/i18n/server/common';
import { inviteText } from '@escape-room/i18n/server/invite';
import type { FastifyInstance } from 'fastify';
import { getPageLanguage } from '../../../http/requestLanguage';
import { sendPage } from '../../../pages/sendPage';
import type { PaymentDependencies } from '../payments/PaymentDependencies';
import { isBookingClosed } from '../transitions';
import { findInvite } from './getGroup';
import { InviteSummary, type InviteState } from './InviteSummary';

function getInviteState({
  status,
  bookingStatus,
  availableShareCount,
  shares,
}: Group): InviteState {
  if (status === 'failed' || isBookingClosed(bookingStatus)) return 'closed';
  if (status === 'funded') return 'funded';
  if (availableShareCount > 0) return 'open';
  return shares.slice(1).some(({ claimedUntil }) => claimedUntil) ? 'claimed' : 'reserved';
}

function formatPreviewDescription(invite: Invite, state: InviteState, language: Language): string {
  const text = inviteText[language];
  const formatInstant = (instant: string): string =>
    formatDateTime(instant, invite.venue.timeZone, language, 'shortDateTime');
  const game = `${invite.venue.name} · ${formatInstant(invite.startsAt)}`;
  return state === 'open'
    ? text.formatPreview(
        game,
        formatMoney(invite.shareAmountCents, language),
        formatInstant(invite.deadline),
      )
    : `${game}. ${text.notices[state].title}.`;
}

export function registerInvitePage(
  server: FastifyInstance,
  dependencies: PaymentDependencies,
): void {
  server.get('/join/:token', { config: { access: 'public' } }, async (request, reply) => {
    const { config, clock } = dependencies;
    const language = getPageLanguage(request);
    const text = inviteText[language];
    const { data: params } = groupEndpoints.getInvite.params.safeParse(request.params);
    const group = params && (await findInvite(dependencies, params.token));
    const exploreLink = (
      <a className="button" href={`${config.browserAppUrl}/`}>
        {text.findRoom}
      </a>
    );
    if (!group) {
      const { title, body } = text.notices.unknown;
      const content = (
        <>
          <h1>{title}</h1>
          <p>{body}</p>
          {exploreLink}
        </>
      );
      return sendPage(reply.code(404), { language, title, content });
    }

    const { organiserFirstName, inviteToken, room } = group;
    const state = getInviteState(group);
    const invitation = organiserFirstName
      ? text.formatInvitation(organiserFirstName)
      : text.anonymousInvitation;
    const title = `${invitation} ${room.name}`;
    const joinLinks = (
      <>
        <a className="button" href={`${config.browserAppUrl}/join/${inviteToken}`}>
          {state === 'open'
            ? `${text.payShare} (${formatMoney(group.shareAmountCents, language)})`
            : text.viewGroup}
        </a>
        <a className="button secondary" href={`escaperoom://join/${inviteToken}`}>
          {text.openApp}
        </a>
      </>
    );
    return sendPage(reply, {
      language,
      title,
      head: (
        <>
          <link rel="stylesheet" href="/assets/invite.css" />
          <meta name="robots" content="noindex" />
          <meta property="og:type" content="website" />
          <meta property="og:site_name" content={commonText[language].productName} />
          <meta property="og:title" content={title} />
          <meta
            property="og:description"
            content={formatPreviewDescription(group, state, language)}
          />
          <meta property="og:url" content={group.inviteUrl} />
          <meta
            property="og:image"
            content={room.thumbnailUrl ?? `${config.publicUrl}/assets/link-preview.png`}
          />
          <meta name="twitter:card" content="summary_large_image" />
        </>
      ),
      content: (
        <InviteSummary
          invite={group}
          state={state}
          invitation={invitation}
          language={language}
          currentTime={clock.getCurrentTime()}
          actions={state === 'closed' ? exploreLink : joinLinks}
        />
      ),
    });
  });
}
