const express = require('express');
const {createForecastRows} = require('./createForecastRows');
const ad = require('./fixtures/ad.json');
const reviewsSincePublication = require('./fixtures/reviews.json');

function createHttpError(status, message) {
  return Object.assign(new Error(message), {status});
}

function requireFound(value, message) {
  if (value === undefined) {
    throw createHttpError(404, message);
  }
  return value;
}

function sendArchive(request, response, archive) {
  const ranges = request.range(archive.length);
  if (ranges === -1) {
    throw createHttpError(416, `range=${request.headers.range}`);
  }
  const isPartial = Array.isArray(ranges);
  const {start, end} = isPartial
    ? ranges[0]
    : {start: 0, end: archive.length - 1};
  if (isPartial) {
    response.status(206);
    response.set('Content-Range', `bytes ${start}-${end}/${archive.length}`);
  }
  response.type('zip').send(Buffer.from(archive.subarray(start, end + 1)));
}

/** Every route of server/openapi.yaml. */
function createRouter({artifacts, getGuide, submittedReviews, now}) {
  const router = express.Router();

  const findSubmission = id =>
    submittedReviews.find(review => review.id === id);

  router.head('/health', (request, response) => response.status(204).end());

  router.get('/manifest', (request, response) =>
    response.json(artifacts.getManifest()),
  );

  router.get('/files/:fileName', (request, response) => {
    const archive = artifacts.archivesByUrl.get(request.path);
    sendArchive(request, response, requireFound(archive, request.path));
  });

  router.get('/places/:id/reviews', (request, response) => {
    const reviews = [...reviewsSincePublication, ...getGuide().reviews]
      .filter(review => review.placeId === request.params.id)
      .sort((first, second) => second.createdAt.localeCompare(first.createdAt))
      .slice(0, request.query.limit)
      .map(({placeId, ...review}) => review);
    response.json(reviews);
  });

  router.post('/places/:id/reviews', (request, response) => {
    const {id} = request.body;
    const placeId = request.params.id;
    requireFound(
      getGuide().places.find(place => place.venueRef === placeId),
      `placeId=${placeId}`,
    );
    if (findSubmission(id) === undefined) {
      submittedReviews.push({...request.body, placeId, status: 'pending'});
    }
    response.status(202).json({id, status: findSubmission(id).status});
  });

  router.get('/reviews/:id/status', (request, response) => {
    const {id} = request.params;
    const {status} = requireFound(findSubmission(id), `reviewId=${id}`);
    response.json({id, status});
  });

  router.get('/forecast', (request, response) => {
    const {townId} = request.query;
    const normals = requireFound(
      getGuide().climateNormals.find(entry => entry.townId === townId),
      `townId=${townId}`,
    );
    response.json(createForecastRows(normals, now()));
  });

  router.get('/forecasts', (request, response) =>
    response.json(
      getGuide().climateNormals.map(normals => ({
        townId: normals.townId,
        rows: createForecastRows(normals, now()),
      })),
    ),
  );

  router.get('/ad', (request, response) =>
    response.json({...ad, text: ad.text[request.query.language]}),
  );

  return router;
}

module.exports = {createRouter};
