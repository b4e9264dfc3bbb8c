import type {SocketMessage} from './push';

const TOKEN_REJECTED_CLOSE_CODE = 4401;
/** The server sends a heartbeat every 25 s. A connection that died without closing sends nothing. */
export const SILENCE_TIMEOUT_MS = 60_000;

/** One connection to the server's `/live` websocket. Its owner decides when to reconnect. */
export class LiveSocket {
  private socket: WebSocket | null = null;
  private silenceTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly apiUrl: string,
    private readonly emit: (message: SocketMessage) => void,
  ) {}

  open(accessToken: string): void {
    this.close();
    const socket = new WebSocket(`${this.apiUrl.replace(/^http/, 'ws')}/live`);
    // The token travels in a message, since proxies log URLs.
    socket.onopen = () => socket.send(JSON.stringify({accessToken}));
    socket.onmessage = ({data}) => this.receiveMessage(data);
    socket.onclose = ({code}) =>
      this.disconnect(code === TOKEN_REJECTED_CLOSE_CODE);
    this.socket = socket;
    this.restartSilenceTimer();
  }

  close(): void {
    clearTimeout(this.silenceTimer);
    if (this.socket) {
      this.socket.onmessage = null;
      this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
  }

  private receiveMessage(text: string): void {
    this.restartSilenceTimer();
    const {kind} = JSON.parse(text);
    if (kind === 'connected' || kind === 'data_changed') {
      this.emit({kind});
    }
  }

  private restartSilenceTimer(): void {
    clearTimeout(this.silenceTimer);
    this.silenceTimer = setTimeout(
      () => this.disconnect(false),
      SILENCE_TIMEOUT_MS,
    );
  }

  private disconnect(isTokenRejected: boolean): void {
    this.close();
    this.emit({kind: 'disconnected', isTokenRejected});
  }
}
