import type { Adapters } from '@/services/adapters/types';
import type { ApiSchemas } from '@/services/api/client';

const HANDSHAKE_TIMEOUT_MS = 10_000;
const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
const POLICY_VIOLATION_CODE = 1008;

interface Options {
  adapters: Pick<Adapters, 'apiUrl' | 'openWebSocket'>;
  getAuthToken(): string | null;
  /** Also called after each connection, since events are not replayed. */
  onPhotosChanged(): void;
  /** The token was revoked or has expired, or the account was deleted. */
  onTokenRefused(): void;
}

/** A connection to `WS /events` that reconnects with exponential backoff while it is enabled. */
export class EventStream {
  private isEnabled = false;
  private socket: WebSocket | null = null;
  /** The handshake timeout while connecting, and the retry delay while disconnected. */
  private timer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;

  constructor(private readonly options: Options) {}

  setEnabled(isEnabled: boolean): void {
    if (isEnabled === this.isEnabled) return;
    this.isEnabled = isEnabled;
    this.failureCount = 0;
    if (isEnabled) this.connect();
    else this.disconnect();
  }

  private connect(): void {
    const { adapters, getAuthToken, onTokenRefused } = this.options;
    const socket = adapters.openWebSocket(`${adapters.apiUrl.replace(/^http/, 'ws')}/events`);
    socket.onopen = () => socket.send(JSON.stringify({ token: getAuthToken() }));
    socket.onmessage = ({ data }) =>
      this.handleEvent(JSON.parse(data) as ApiSchemas['ServerEvent']);
    socket.onclose = ({ code }) => {
      this.scheduleReconnect();
      if (code === POLICY_VIOLATION_CODE) onTokenRefused();
    };
    this.socket = socket;
    this.timer = setTimeout(() => this.scheduleReconnect(), HANDSHAKE_TIMEOUT_MS);
  }

  /** `signedOut` and `accountDeleted` need no case, because close code 1008 follows them. */
  private handleEvent({ type }: ApiSchemas['ServerEvent']): void {
    if (type === 'ready') {
      clearTimeout(this.timer);
      this.failureCount = 0;
    }
    if (type === 'ready' || type === 'photosChanged') this.options.onPhotosChanged();
  }

  private scheduleReconnect(): void {
    this.disconnect();
    const maxDelayMs = Math.min(
      INITIAL_RETRY_DELAY_MS * 2 ** this.failureCount,
      MAX_RETRY_DELAY_MS,
    );
    this.failureCount += 1;
    // The jitter spreads the reconnections that follow a server restart.
    this.timer = setTimeout(() => this.connect(), maxDelayMs * (1 - Math.random() / 2));
  }

  private disconnect(): void {
    clearTimeout(this.timer);
    if (!this.socket) return;
    this.socket.onopen = null;
    this.socket.onmessage = null;
    this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }
}
