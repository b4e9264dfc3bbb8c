import {LiveSocket, SILENCE_TIMEOUT_MS} from './liveSocket';

function openSocket() {
  const connection = {send: jest.fn(), close: jest.fn()};
  global.WebSocket = jest.fn(() => connection);
  const emit = jest.fn();
  const socket = new LiveSocket('https://api.aclara.test', emit);
  socket.open('access-1');
  return {connection, emit, socket};
}

it('keeps the token out of the URL', () => {
  openSocket();

  expect(WebSocket).toHaveBeenCalledWith('wss://api.aclara.test/live');
});

it('sends the token as its first message', () => {
  const {connection} = openSocket();

  connection.onopen();

  expect(connection.send).toHaveBeenCalledWith('{"accessToken":"access-1"}');
});

it.each([
  [4401, true],
  [1006, false],
])('reports close code %d as isTokenRejected=%p', (code, isTokenRejected) => {
  const {connection, emit} = openSocket();

  connection.onclose({code});

  expect(emit).toHaveBeenCalledWith({kind: 'disconnected', isTokenRejected});
});

it('disconnects when the server falls silent', () => {
  const {emit} = openSocket();

  jest.advanceTimersByTime(SILENCE_TIMEOUT_MS);

  expect(emit).toHaveBeenCalledWith({
    kind: 'disconnected',
    isTokenRejected: false,
  });
});

it('stays connected while heartbeats arrive', () => {
  const {connection, emit} = openSocket();

  jest.advanceTimersByTime(SILENCE_TIMEOUT_MS - 1);
  connection.onmessage({data: '{"kind":"heartbeat"}'});
  jest.advanceTimersByTime(SILENCE_TIMEOUT_MS - 1);

  expect(emit).not.toHaveBeenCalled();
});

it('reports nothing after its owner closes it', () => {
  const {emit, socket} = openSocket();

  socket.close();
  jest.advanceTimersByTime(SILENCE_TIMEOUT_MS);

  expect(emit).not.toHaveBeenCalled();
});
