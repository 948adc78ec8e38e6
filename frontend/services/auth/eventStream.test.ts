import { EventStream } from './eventStream';

let sockets, onPhotosChanged, onTokenRefused, stream;

const receiveEvent = (type) => sockets.at(-1).onmessage({ data: JSON.stringify({ type }) });
const closeFromServer = (code = 1006) => sockets.at(-1).onclose({ code });

function measureRetryDelay() {
  const closedAt = Date.now();
  closeFromServer();
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  sockets = [];
  onPhotosChanged = jest.fn();
  onTokenRefused = jest.fn();
  const openWebSocket = (url) => {
    sockets.push({ url, send: jest.fn(), close: jest.fn() });
    return sockets.at(-1);
  };
  stream = new EventStream({
    adapters: { apiUrl: 'https://api.example.com', openWebSocket },
    getAuthToken: () => 'auth-token',
    onPhotosChanged,
    onTokenRefused,
  });
  stream.setEnabled(true);
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it('sends the token in the first message, and not in the URL', () => {
  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://api.example.com/events');
  expect(sockets[0].send).toHaveBeenCalledWith('{"token":"auth-token"}');
});

it.each(['ready', 'photosChanged'])('reports a photo change on %s', (type) => {
  receiveEvent(type);

  expect(onPhotosChanged).toHaveBeenCalledTimes(1);
});

it.each([
  [1008, 1],
  [1013, 0],
])('on close code %i, reports a refused token %i times', (code, expectedCount) => {
  closeFromServer(code);

  expect(onTokenRefused).toHaveBeenCalledTimes(expectedCount);
});

it('doubles the retry delay up to 60 s', () => {
  const delaysMs = Array.from({ length: 8 }, measureRetryDelay);

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000]);
});

it('resets the retry delay after a handshake', () => {
  measureRetryDelay();
  receiveEvent('ready');

  expect(measureRetryDelay()).toBe(1000);
});

it('replaces a socket whose handshake times out', () => {
  jest.advanceTimersByTime(11_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

it('keeps a socket whose handshake succeeded', () => {
  receiveEvent('ready');
  jest.advanceTimersByTime(600_000);

  expect(sockets[0].close).not.toHaveBeenCalled();
});

it('stops reconnecting when it is disabled', () => {
  closeFromServer();
  stream.setEnabled(false);
  jest.advanceTimersByTime(600_000);

  expect(sockets).toHaveLength(1);
});
