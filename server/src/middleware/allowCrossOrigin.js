const PREFLIGHT_HEADERS = {
  'Access-Control-Allow-Methods': 'GET, HEAD, POST',
  'Access-Control-Allow-Headers': 'Content-Type, If-Range, Range',
  'Access-Control-Max-Age': '7200',
};

/** Allows every origin: the API is public and has no cookies or credentials. */
export function allowCrossOrigin(request, response, next) {
  response.setHeader('Access-Control-Allow-Origin', '*');
  response.setHeader(
    'Access-Control-Expose-Headers',
    'Accept-Ranges, Content-Range, ETag, Retry-After',
  );
  if (request.method === 'OPTIONS') {
    response.status(204).set(PREFLIGHT_HEADERS).end();
  } else {
    next();
  }
}
