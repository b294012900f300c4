import {trackRequest} from './waitUntilIdle';

const nodeFetch = globalThis.fetch;
const HTTP_NO_CONTENT = 204;

/** Reads the whole body, so that no socket is in use once the promise settles. */
async function fetchBuffered(request) {
  const response = await nodeFetch(request);
  const body = await response.arrayBuffer();
  return new Response(
    response.status === HTTP_NO_CONTENT ? null : body,
    response,
  );
}

/** The `fetch` of the app under test. Every request fails while `netInfo` reports no connection. */
export function createTestNetwork({netInfo}) {
  let handleRequest = () => undefined;

  return {
    async fetch(input, options) {
      if (netInfo.getNetworkType() === 'none') {
        throw new TypeError('Network request failed');
      }
      const request = new Request(input, options);
      const forwardRequest = () => trackRequest(fetchBuffered(request));
      return handleRequest(request, forwardRequest) ?? forwardRequest();
    },

    /**
     * `handler(request, forwardRequest)` returns a response, a promise of one, or
     * undefined to let the stand-in server answer.
     */
    interceptRequests(handler) {
      handleRequest = handler;
    },
  };
}
