import {listTileOverlays} from '../../../src/services/map/listTileOverlays';

const buildPack = id => ({sha256: id, directory: id, nativeZooms: [9, 13, 16]});

test('overlays run from coarse to fine across packs, with the shared overview once', () => {
  const overlays = listTileOverlays(['coast', 'north'].map(buildPack));
  expect(
    overlays.map(overlay => `${overlay.directory} ${overlay.maximumNativeZ}`),
  ).toEqual(['coast 9', 'coast 13', 'north 13', 'coast 16', 'north 16']);
});

test('any one pack alone has the overview', () => {
  expect(listTileOverlays([buildPack('north')])[0].maximumNativeZ).toBe(9);
});
