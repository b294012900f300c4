/**
 * One overlay per level of detail of each installed pack, coarsest first: an
 * overlay enlarges tiles only above its own `maximumNativeZ`, and a missing tile
 * is transparent. The first level is the same in every pack, so it is used once.
 */
export function listTileOverlays(installedPacks) {
  return installedPacks
    .flatMap((pack, packIndex) =>
      pack.nativeZooms.slice(packIndex === 0 ? 0 : 1).map(maximumNativeZ => ({
        key: `${pack.sha256}-${maximumNativeZ}`,
        directory: pack.directory,
        maximumNativeZ,
      })),
    )
    .sort((a, b) => a.maximumNativeZ - b.maximumNativeZ);
}

/** Orders tile overlays by their detail, and keeps them all beneath the measuring line. */
export function getOverlayZIndex(maximumNativeZ) {
  return maximumNativeZ - 100;
}
