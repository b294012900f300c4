/*
 * A summary is the part of a place that lists and the map need. All of them are
 * read at every start, so each is stored as an array, with an index into the
 * distinct opening schedules: under half the bytes of plain objects.
 */

export function encodeSummary(place, scheduleIndex) {
  return [
    place.id,
    place.category,
    place.subcategory,
    place.nameRu,
    place.nameEn,
    place.lat,
    place.lon,
    place.townId,
    scheduleIndex,
    place.hasWifi,
    place.isFeatured,
    place.prominence,
    place.priceLevel,
    place.rating,
    place.ratingCount,
    place.photos[0]?.thumbnailPath ?? null,
  ];
}

export function decodeSummary(values, openingSchedules) {
  return {
    id: values[0],
    category: values[1],
    subcategory: values[2],
    nameRu: values[3],
    nameEn: values[4],
    lat: values[5],
    lon: values[6],
    townId: values[7],
    openingSchedule: openingSchedules[values[8]],
    hasWifi: values[9],
    isFeatured: values[10],
    prominence: values[11],
    priceLevel: values[12],
    rating: values[13],
    ratingCount: values[14],
    thumbnailPath: values[15],
  };
}
