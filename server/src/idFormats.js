// The `Slug` and `PlaceId` schemas of openapi.yaml, for the importers.

export const SLUG_FORMAT = {
  pattern: /^[a-z0-9]+(-[a-z0-9]+)*$/,
  maxLength: 100,
};

export const PLACE_ID_FORMAT = {
  pattern: /^(osm-(node|way|relation)-\d+|putokaz(-[a-z0-9]+)+)$/,
  maxLength: 120,
  message: 'expected osm-node-1, osm-way-1, osm-relation-1 or putokaz-<slug>',
};
