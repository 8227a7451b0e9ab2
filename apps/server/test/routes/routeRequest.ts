import { createSignedUrl } from '../../src/http/signedUrl';

/** Unlike encodeURIComponent, encodes a lone surrogate, as the invalid UTF-8 that it would be. */
function encodeUrlValue(value) {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return text
    .split(/\p{Surrogate}/u)
    .map(encodeURIComponent)
    .join('%ED%A0%80');
}

/** An array repeats its field. */
function encodeFields(fields) {
  return Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => [value].flat().map((item) => `${name}=${encodeUrlValue(item)}`))
    .join('&');
}

function encodeBody({ body, form, image }) {
  if (form) return ['application/x-www-form-urlencoded', Buffer.from(encodeFields(form))];
  if (image) return ['image/jpeg', image];
  return ['application/json', body && Buffer.from(JSON.stringify(body))];
}

/** Sends a request of ROUTE_CASES. Its `rawBody`, if set, replaces the encoded body. */
export function sendRouteRequest(server, routeName, request) {
  const [method, pathPattern] = routeName.split(' ');
  const path = pathPattern.replace(/:(\w+)|\*/g, (_match, name = '*') =>
    encodeUrlValue(request.params[name] ?? ''),
  );
  const signatureFields = request.isSigned
    ? Object.fromEntries(new URL(createSignedUrl(server, method, path).url).searchParams)
    : {};
  const query = encodeFields({ ...signatureFields, ...request.query });
  const [contentType, body] = encodeBody(request);
  const { api } = request.caller ?? server;
  // An absolute URL keeps any path on the test server.
  return api[method.toLowerCase()](`${server.url}${path}?${query}`, request.rawBody ?? body, {
    'content-type': contentType,
    ...request.headers,
  });
}

/** Returns the `[part, fieldName]` of every input of request. */
export function listRequestFields(request) {
  const fields = ['params', 'query', 'body', 'form', 'headers'].flatMap((part) =>
    Object.keys(request[part] ?? {}).map((fieldName) => [part, fieldName]),
  );
  return request.isSigned ? [...fields, ['query', 'expires'], ['query', 'signature']] : fields;
}

export function replaceRequestField(request, [part, fieldName], value) {
  return { ...request, [part]: { ...request[part], [fieldName]: value } };
}
