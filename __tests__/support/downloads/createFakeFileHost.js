import {createArtifacts} from '../../../dev/standInServer/createArtifacts';
import {buildGuide, buildPlace} from '../guideFactories';

export const BASE_URL = 'http://127.0.0.1';

const LOGIN_PAGE = '<html><body>Enter your room number</body></html>';

function createRangeResponse(archive, {start, end}, body) {
  return new Response(body ?? archive.subarray(start, end + 1), {
    status: 206,
    headers: {'Content-Range': `bytes ${start}-${end}/${archive.length}`},
  });
}

/** Sends `bytes`, and then ends as `endStream` decides. */
function createIncompleteBody(bytes, endStream) {
  return new ReadableStream({
    start: controller => controller.enqueue(bytes),
    pull: endStream,
  });
}

const getFirstHalf = (archive, {start, end}) =>
  archive.subarray(start, Math.ceil((start + end) / 2));

const RESPONDERS = {
  none: (archive, range) => createRangeResponse(archive, range),
  500: () => new Response('', {status: 500}),
  416: () => new Response('', {status: 416}),
  loginPage: () => new Response(LOGIN_PAGE),
  ignoredRange: archive => new Response(archive),
  refusal() {
    throw new TypeError('connection refused');
  },
  drop: (archive, range) =>
    createRangeResponse(
      archive,
      range,
      createIncompleteBody(getFirstHalf(archive, range), controller =>
        controller.error(new Error('connection reset')),
      ),
    ),
  stall: (archive, range, signal) =>
    createRangeResponse(
      archive,
      range,
      createIncompleteBody(getFirstHalf(archive, range), controller =>
        signal.addEventListener('abort', () =>
          controller.error(new Error('aborted')),
        ),
      ),
    ),
  shortBody: (archive, range) =>
    createRangeResponse(archive, range, getFirstHalf(archive, range)),
  wrongRange(archive, {start, end}) {
    const shift = start > 0 ? -1 : 1;
    return createRangeResponse(archive, {
      start: start + shift,
      end: end + shift,
    });
  },
  corruptByte(archive, range) {
    const body = archive.slice(range.start, range.end + 1);
    body[0] += 1;
    return createRangeResponse(archive, range, body);
  },
};

export const RESPONSE_FAULTS = Object.keys(RESPONDERS);

/** A guide whose only place is named after the version. */
export const buildVersionedGuide = (version, overrides) =>
  buildGuide({
    places: [
      buildPlace({id: 'putokaz-pharmacy', nameEn: `Version ${version}`}),
    ],
    ...overrides,
  });

/**
 * The manifest and file routes as a `fetch` function. It opens no socket, so it
 * works under fake timers. `selectFault(request)` names one of RESPONSE_FAULTS
 * for a file request; `manifestFault` may be '500', 'loginPage' or 'refusal'.
 */
export function createFakeFileHost() {
  const artifacts = createArtifacts();
  const prunedPaths = new Set();

  function respondWithFile(path, {headers, signal}) {
    const [start, end] = headers.Range.match(/\d+/g).map(Number);
    const request = {id: path.match(/(\w+)-/)[1], path, start, end};
    const fault = host.selectFault(request) ?? 'none';
    host.fileRequests.push({...request, fault});
    return prunedPaths.has(path)
      ? new Response('', {status: 404})
      : RESPONDERS[fault](artifacts.archivesByUrl.get(path), request, signal);
  }

  const host = {
    fileRequests: [],
    selectFault: () => null,
    manifestFault: null,
    archivesByUrl: artifacts.archivesByUrl,
    publishGuide: artifacts.publishGuide,

    /** Makes every version of `id` published so far answer 404. */
    pruneItem(id) {
      [...artifacts.archivesByUrl.keys()]
        .filter(path => path.startsWith(`/files/${id}-`))
        .forEach(path => prunedPaths.add(path));
    },

    /** Publishes the next version of `id`, and returns its manifest entry. */
    publishItem(id, options) {
      const guideVersion = (artifacts.getManifest().bundle?.version ?? 0) + 1;
      return id === 'guide'
        ? artifacts.publishGuide(buildVersionedGuide(guideVersion), options)
        : artifacts.publishRegion(id, options);
    },

    async fetch(resource, options) {
      const {pathname} = new URL(resource.url ?? resource);
      if (pathname !== '/manifest') {
        return respondWithFile(pathname, options);
      }
      return host.manifestFault
        ? RESPONDERS[host.manifestFault]()
        : Response.json(artifacts.getManifest());
    },
  };
  return host;
}
