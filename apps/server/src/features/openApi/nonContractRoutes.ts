export interface RouteDescription {
  method: string;
  path: string;
  operation: { responses: object; [field: string]: unknown };
}

const SIGNED_URL_SECURITY = [{ urlExpiry: [], urlSignature: [] }];

export const SIGNATURE_SECURITY_SCHEMES = {
  urlExpiry: { type: 'apiKey', in: 'query', name: 'expires' },
  urlSignature: { type: 'apiKey', in: 'query', name: 'signature' },
  webhookSignature: { type: 'apiKey', in: 'header', name: 'x-signature' },
};

function describeFileRoute(
  method: string,
  path: string,
  operation: RouteDescription['operation'],
): RouteDescription {
  const parameters = [...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: { type: 'string' },
  }));
  const description = 'Another response supplies the complete URL.';
  return { method, path, operation: { tags: ['file'], description, parameters, ...operation } };
}

function describeDownload(
  operationId: string,
  path: string,
  mediaType: string,
  security: object[] = [],
): RouteDescription {
  const responses = { 200: { description: 'Success', content: { [mediaType]: {} } } };
  return describeFileRoute('GET', path, { operationId, security, responses });
}

function describeUpload(operationId: string, path: string): RouteDescription {
  return describeFileRoute('PUT', path, {
    operationId,
    security: SIGNED_URL_SECURITY,
    requestBody: { required: true, content: { 'image/*': {} } },
    responses: { 204: { description: 'Success' } },
  });
}

/** The contract has only the routes that the app calls with JSON. */
export const NON_CONTRACT_ROUTES: RouteDescription[] = [
  describeDownload('downloadRoomPhoto', '/room-photos/:photoHash/:size.jpg', 'image/jpeg'),
  describeDownload('downloadAvatar', '/users/:userId/avatars/:avatarId.jpg', 'image/jpeg'),
  describeDownload(
    'downloadTicket',
    '/bookings/:id/ticket/:language.pdf',
    'application/pdf',
    SIGNED_URL_SECURITY,
  ),
  describeDownload(
    'downloadCalendarEvent',
    '/bookings/:id/ticket/:language.ics',
    'text/calendar',
    SIGNED_URL_SECURITY,
  ),
  describeDownload(
    'downloadFinishPhoto',
    '/bookings/:id/finish-photo',
    'image/jpeg',
    SIGNED_URL_SECURITY,
  ),
  describeUpload('uploadAvatar', '/users/:userId/avatar'),
  describeUpload('uploadFinishPhoto', '/gm/bookings/:id/finish-photo/:userId'),
  {
    method: 'POST',
    path: '/webhooks/payments',
    operation: {
      tags: ['payment'],
      operationId: 'receivePaymentWebhook',
      summary: "Receive the payment provider's event, which triggers a status lookup",
      security: [{ webhookSignature: [] }],
      responses: { 200: { description: 'The event was processed or ignored' } },
    },
  },
];
