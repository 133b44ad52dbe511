/**
 * A Jest setup file that makes `fetch` open a connection for each request. The Firestore emulator closes
 * a connection without a `Connection: close` header, and the SDK waits 5 to 15 s after two failed requests.
 */
const nodeFetch = globalThis.fetch;

globalThis.fetch = (input, init) => {
  const request = new Request(input, init);
  request.headers.set('Connection', 'close');
  return nodeFetch(request);
};
