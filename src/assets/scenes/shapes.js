/** A scene is a sky gradient and a list of `[fill, path]` layers on a canvas of this size. */
export const SCENE_WIDTH = 400;
export const SCENE_HEIGHT = 280;

export const DAY_SKY = ['#B5E3EB', '#F4F0DA'];
export const EVENING_SKY = ['#F6C98B', '#FBEBD0'];

export const drawRectangle = (x, y, width, height) =>
  `M${x} ${y}h${width}v${height}h${-width}z`;

export const drawCircle = (x, y, radius) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`;

/** A window or door with a round top, standing on `baseY`. */
export const drawArch = (x, baseY, width, height) =>
  `M${x} ${baseY}v${width / 2 - height}a${width / 2} ${width / 2} 0 0 1 ${width} 0v${height - width / 2}z`;

export const drawRoof = (x, baseY, width, height) =>
  `M${x} ${baseY}l${width / 2} ${-height}l${width / 2} ${height}z`;

export const drawCypress = (x, baseY, height) =>
  `M${x - 4} ${baseY}q-5 ${-height / 2} 4 ${-height}q9 ${height / 2} 4 ${height}z`;

export const drawPine = (x, baseY, height) =>
  drawRoof(x - height * 0.27, baseY, height * 0.54, height * 0.7) +
  drawRoof(
    x - height * 0.19,
    baseY - height * 0.4,
    height * 0.38,
    height * 0.6,
  );

/** Joins the paths that `drawShape` returns for each list of arguments. */
export const drawEach = (drawShape, argumentLists) =>
  argumentLists.map(args => drawShape(...args)).join('');

export const drawRipples = ripples =>
  drawEach((x, y, width) => drawRectangle(x, y, width, 2), ripples);
