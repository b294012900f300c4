import {createCanvas} from '@napi-rs/canvas';
import Flatbush from 'flatbush';
import {getBoundingBox} from '../osm/geometry.js';
import {drawLabel} from './drawLabel.js';
import {LAND_COVER_KINDS, listLayers} from './layers.js';
import {
  expandBox,
  getTileBox,
  getTilePath,
  projectPath,
  TILE_SIZE,
  unprojectBox,
} from './mercator.js';
import {COLORS} from './palette.js';
import {cullPath, getRingArea, simplifyPath} from './paths.js';
import {placeLabels} from './placeLabels.js';

// More than half the widest stroke, in pixels.
const TILE_MARGIN = 32;
// In pixels and square pixels.
const FULL_DETAIL = {tolerance: 0.4, minRingArea: 8};
const LAND_COVER_DETAIL = {tolerance: 1.5, minRingArea: 150};

function indexShapes(shapes) {
  const index = new Flatbush(shapes.length);
  shapes.forEach(shape => index.add(...getBoundingBox(shape.paths)));
  index.finish();
  return index;
}

function generalizeShape({kind, paths}, isFilled, zoom) {
  const {tolerance, minRingArea} = LAND_COVER_KINDS.includes(kind)
    ? LAND_COVER_DETAIL
    : FULL_DETAIL;
  return paths
    .map(path => projectPath(path, zoom))
    .filter(path => !isFilled || getRingArea(path) >= minRingArea)
    .map(path => simplifyPath(path, tolerance));
}

function tracePaths(context, paths, [left, top]) {
  context.beginPath();
  for (const path of paths) {
    context.moveTo(path[0] - left, path[1] - top);
    for (let index = 2; index < path.length; index += 2) {
      context.lineTo(path[index] - left, path[index + 1] - top);
    }
  }
}

function drawLayer(context, {fill, stroke, width, dash}, pathLists, tileBox) {
  const marginBox = expandBox(tileBox, TILE_MARGIN);
  const cullPaths = paths => paths.map(path => cullPath(path, marginBox));
  if (fill) {
    context.fillStyle = fill;
    for (const rings of pathLists) {
      tracePaths(context, cullPaths(rings), tileBox);
      context.fill('evenodd');
    }
    return;
  }
  const isDashed = dash.length > 0;
  context.strokeStyle = stroke;
  context.lineWidth = width;
  context.lineCap = isDashed ? 'butt' : 'round';
  context.setLineDash(dash);
  for (const paths of pathLists) {
    // Culling would shift the dashes, which must continue on the adjacent tile.
    tracePaths(context, isDashed ? paths : cullPaths(paths), tileBox);
    context.stroke();
  }
}

/**
 * `shapes` are `{kind, paths}` in degrees; `labels` are as for `placeLabels`.
 * `prepareZoom({zoom, tiles, finerTiles})` returns a function from one of `tiles` to its RGBA pixels.
 */
export function createTileRenderer({shapes, labels}) {
  const shapeIndex = indexShapes(shapes);

  function prepareZoom({zoom, tiles, finerTiles}) {
    const layers = listLayers(zoom);
    const filledKinds = new Set(
      layers.filter(layer => layer.fill).map(layer => layer.kind),
    );
    const layoutsByTilePath = placeLabels({labels, zoom, tiles, finerTiles});
    const pathsByShape = new Map();

    function getPaths(shape) {
      if (!pathsByShape.has(shape)) {
        pathsByShape.set(
          shape,
          generalizeShape(shape, filledKinds.has(shape.kind), zoom),
        );
      }
      return pathsByShape.get(shape);
    }

    function groupPathsByKind(tileBox) {
      const pathListsByKind = new Map(layers.map(({kind}) => [kind, []]));
      const searchBox = unprojectBox(expandBox(tileBox, TILE_MARGIN), zoom);
      for (const index of shapeIndex
        .search(...searchBox)
        .sort((a, b) => a - b)) {
        pathListsByKind.get(shapes[index].kind)?.push(getPaths(shapes[index]));
      }
      return pathListsByKind;
    }

    return function renderTile(tile) {
      const tileBox = getTileBox(tile);
      const context = createCanvas(TILE_SIZE, TILE_SIZE).getContext('2d');
      context.lineJoin = 'round';
      context.fillStyle = COLORS.land;
      context.fillRect(0, 0, TILE_SIZE, TILE_SIZE);

      const pathListsByKind = groupPathsByKind(tileBox);
      for (const layer of layers) {
        const pathLists = pathListsByKind
          .get(layer.kind)
          .filter(paths => paths.length > 0);
        if (pathLists.length > 0) {
          drawLayer(context, layer, pathLists, tileBox);
        }
      }
      for (const layout of layoutsByTilePath.get(getTilePath(tile))) {
        drawLabel(context, layout, tileBox);
      }
      return context.getImageData(0, 0, TILE_SIZE, TILE_SIZE).data;
    };
  }

  return {prepareZoom};
}
