/** Returns the ids that can have photos: listed places, and those that the operator has hidden. */
export async function listPhotoPlaceIds(database) {
  const {rows} = await database.query(
    'SELECT id FROM places UNION SELECT id FROM operator_places WHERE is_hidden',
  );
  return rows.map(row => row.id);
}

export async function replacePhotos(client, photos) {
  // Serialises concurrent imports, and blocks no reader.
  await client.query('LOCK TABLE photos IN EXCLUSIVE MODE');
  await client.query('DELETE FROM photos');
  for (const photo of photos) {
    await client.query(
      `INSERT INTO photos (file_name, place_id, sort_index, author, licence, image, thumbnail)
       VALUES ($1, $2, $3, $4, $5, $6, $7)`,
      [
        photo.fileName,
        photo.placeId,
        photo.sortIndex,
        photo.author,
        photo.licence,
        photo.image,
        photo.thumbnail,
      ],
    );
  }
}
