// Runs ky on React Native's own fetch, URLSearchParams and AbortController instead of Node's.

const URL_TEXT = 'https://api.example.com/rooms';

let ky;
let requests;
let responses;

/** Replies with the next entry of `responses`, or never if there is none. */
class FakeXmlHttpRequest {
  headers = {};
  isAborted = false;

  open(method, url) {
    Object.assign(this, { method, url });
  }

  setRequestHeader(name, value) {
    this.headers[name] = value;
  }

  getAllResponseHeaders() {
    return 'content-type: application/json';
  }

  send(body) {
    this.body = body;
    requests.push(this);
    const response = responses.shift();
    if (!response) return;
    Object.assign(this, { status: response.status, responseText: JSON.stringify(response.json) });
    this.onload();
  }

  abort() {
    this.isAborted = true;
    this.onabort();
  }
}

beforeAll(() => {
  for (const name of ['fetch', 'Headers', 'Request', 'Response', 'ReadableStream']) {
    delete globalThis[name];
  }
  jest.requireActual('react-native/Libraries/Core/setUpXHR');
  globalThis.XMLHttpRequest = FakeXmlHttpRequest;
  jest.requireActual('../../src/device/native/abortSignalPolyfill');
  ky = jest.requireActual('ky').default.create({ retry: { delay: () => 0 } });
});

beforeEach(() => {
  requests = [];
  responses = [];
});

it('sends a JSON body and search parameters, and parses the response', async () => {
  responses = [{ status: 200, json: { name: 'El Ñandú' } }];
  const searchParams = { city: 'Río Cuarto & Co', players: 4, date: undefined };
  const body = await ky.post(URL_TEXT, { json: { players: 4 }, searchParams }).json();
  expect(body).toEqual({ name: 'El Ñandú' });
  expect(requests).toMatchObject([
    {
      method: 'POST',
      url: `${URL_TEXT}?city=R%C3%ADo+Cuarto+%26+Co&players=4`,
      headers: { 'content-type': 'application/json' },
      body: '{"players":4}',
    },
  ]);
});

it('retries with the same body, and exposes the body of an error response', async () => {
  responses = [
    { status: 503, json: {} },
    { status: 409, json: { code: 'slot_unavailable' } },
  ];
  const { signal } = new AbortController();
  const error = await ky.put(URL_TEXT, { json: { stars: 5 }, signal }).catch((reason) => reason);
  expect(await error.response.json()).toEqual({ code: 'slot_unavailable' });
  expect(requests.map(({ body }) => body)).toEqual(['{"stars":5}', '{"stars":5}']);
});

it('aborts the request on timeout', async () => {
  const { signal } = new AbortController();
  await expect(ky.get(URL_TEXT, { timeout: 1, signal })).rejects.toMatchObject({
    name: 'TimeoutError',
  });
  expect(requests).toMatchObject([{ isAborted: true }]);
});

it('aborts the request without a retry when the signal aborts', async () => {
  const controller = new AbortController();
  const responsePromise = ky.get(URL_TEXT, { signal: controller.signal });
  setTimeout(() => controller.abort());
  await expect(responsePromise).rejects.toMatchObject({ name: 'AbortError' });
  expect(requests).toMatchObject([{ isAborted: true }]);
});
