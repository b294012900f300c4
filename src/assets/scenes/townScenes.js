import {
  DAY_SKY,
  drawArch,
  drawCircle,
  drawCypress,
  drawEach,
  drawRectangle,
  drawRipples,
  drawRoof,
  EVENING_SKY,
} from './shapes';

const FAR_HILLS = 'M0 150l62-54 48 28 66-46 70 56 60-34 94 56v124H0z';

const drawBattlements = (x, y, count) =>
  drawEach(
    drawRectangle,
    Array.from({length: count}, (_, index) => [x + index * 14, y - 7, 8, 8]),
  );

const HOUSES = [
  [52, 168, 50],
  [108, 152, 56],
  [232, 158, 54],
  [292, 172, 56],
];

export const oldTown = {
  sky: DAY_SKY,
  layers: [
    ['#F2C46B', drawCircle(326, 76, 22)],
    ['#8FBDC0', FAR_HILLS],
    ['#3F8790', 'M0 176q120-60 400 0v60H0z'],
    [
      '#FAF3E3',
      drawEach((x, y, width) => drawRectangle(x, y, width, 60), HOUSES) +
        drawRectangle(182, 106, 32, 110),
    ],
    [
      '#C1492E',
      drawEach((x, y, width) => drawRoof(x - 4, y + 1, width + 8, 18), HOUSES) +
        drawRoof(179, 107, 38, 34),
    ],
    [
      '#1B6B7B',
      drawEach(drawArch, [
        [192, 134, 12, 20],
        [64, 190, 8, 13],
        [82, 190, 8, 13],
        [121, 176, 8, 13],
        [143, 176, 8, 13],
        [245, 182, 8, 13],
        [266, 182, 8, 13],
        [316, 194, 8, 13],
      ]) + drawCircle(198, 154, 6),
    ],
    ['#D8C39A', drawRectangle(28, 206, 344, 32) + drawBattlements(28, 206, 25)],
    ['#6B5B45', drawArch(188, 238, 20, 24)],
    ['#5BB0C0', drawRectangle(0, 236, 400, 44)],
    [
      '#A9DCE4',
      drawRipples([
        [56, 250, 56],
        [250, 256, 70],
      ]),
    ],
  ],
};

export const fortress = {
  sky: EVENING_SKY,
  layers: [
    ['#FDF3D8', drawCircle(84, 92, 26)],
    ['#B9B7A4', FAR_HILLS],
    ['#5E8577', 'M0 250l96-52 50-30h130l56 40 68 24v48H0z'],
    [
      '#C9B188',
      'M70 216l76-52v20l-76 46z' +
        drawRectangle(146, 134, 130, 44) +
        drawBattlements(150, 134, 9),
    ],
    [
      '#E4D2A9',
      drawRectangle(136, 112, 36, 68) +
        drawBattlements(136, 112, 3) +
        drawRectangle(236, 96, 50, 84) +
        drawBattlements(236, 96, 4),
    ],
    [
      '#4A3E2E',
      drawEach(drawArch, [
        [193, 178, 22, 28],
        [150, 140, 8, 15],
        [256, 128, 10, 18],
      ]) + drawRectangle(260, 64, 2, 30),
    ],
    ['#C1492E', 'M262 64l24 7-24 7z'],
    [
      '#24584B',
      'M0 262q150-56 400-8v26H0z' +
        drawEach(drawCypress, [
          [322, 250, 60],
          [342, 252, 44],
          [44, 256, 48],
        ]),
    ],
  ],
};

export const monastery = {
  sky: DAY_SKY,
  layers: [
    ['#F2C46B', drawCircle(76, 84, 22)],
    ['#8FBDC0', FAR_HILLS],
    ['#4E9A76', 'M0 214q200-64 400-6v72H0z'],
    ['#EADFC4', drawRectangle(112, 168, 170, 46)],
    [
      '#FAF3E3',
      drawRectangle(160, 150, 64, 64) +
        drawRectangle(178, 114, 28, 34) +
        drawRectangle(252, 118, 30, 96),
    ],
    [
      '#C1492E',
      'M108 169l10-13h42v13zM224 156h28v13h-28z' +
        drawRoof(154, 151, 76, 18) +
        'M175 115a17 19 0 0 1 34 0z' +
        drawRoof(249, 119, 36, 26),
    ],
    [
      '#C4972A',
      drawEach(drawRectangle, [
        [191, 80, 2.5, 18],
        [186, 85, 12.5, 2.5],
      ]),
    ],
    [
      '#1B6B7B',
      drawEach(drawArch, [
        [183, 214, 18, 30],
        [188, 132, 8, 13],
        [261, 146, 12, 20],
        [124, 196, 8, 16],
        [142, 196, 8, 16],
        [234, 196, 8, 16],
      ]),
    ],
    ['#1F7158', 'M0 236q200-44 400 0v44H0z'],
    [
      '#0C4B3A',
      drawEach(drawCypress, [
        [88, 226, 70],
        [68, 228, 50],
        [310, 226, 76],
        [330, 230, 52],
      ]),
    ],
  ],
};

export const mosque = {
  sky: EVENING_SKY,
  layers: [
    ['#FDF3D8', drawCircle(86, 90, 24)],
    ['#B9B7A4', FAR_HILLS],
    ['#5E8577', 'M0 214q200-56 400-6v72H0z'],
    [
      '#FAF3E3',
      drawRectangle(146, 156, 96, 60) +
        drawRectangle(258, 92, 13, 124) +
        drawRectangle(254, 118, 21, 5),
    ],
    ['#3F8790', 'M154 157a40 42 0 0 1 80 0z' + drawRoof(256, 93, 17, 34)],
    ['#C4972A', drawRectangle(193, 102, 2.5, 14) + drawCircle(194, 101, 3)],
    [
      '#1B6B7B',
      drawEach(drawArch, [
        [184, 216, 20, 34],
        [158, 200, 12, 22],
        [218, 200, 12, 22],
      ]),
    ],
    [
      '#24584B',
      'M0 238q200-46 400 0v42H0z' +
        drawEach(drawCypress, [
          [116, 224, 62],
          [306, 226, 56],
        ]),
    ],
  ],
};

export const museum = {
  sky: DAY_SKY,
  layers: [
    ['#F2C46B', drawCircle(330, 80, 22)],
    ['#8FBDC0', FAR_HILLS],
    ['#4E9A76', drawRectangle(0, 200, 400, 80)],
    ['#B9A3C9', drawRectangle(112, 136, 176, 72)],
    [
      '#FAF3E3',
      drawRoof(98, 130, 204, 42) +
        drawRectangle(104, 130, 192, 10) +
        drawEach(
          drawRectangle,
          [112, 144, 176, 210, 242, 274].map(x => [x, 140, 14, 66]),
        ) +
        drawRectangle(100, 204, 200, 8),
    ],
    ['#6B4E9B', drawCircle(200, 113, 8) + drawArch(191, 204, 18, 40)],
    ['#EADFC4', drawRectangle(90, 212, 220, 8) + 'M172 220h56l44 60H128z'],
    [
      '#0C4B3A',
      drawEach(drawCypress, [
        [64, 222, 84],
        [42, 226, 58],
        [336, 222, 84],
        [358, 226, 58],
      ]),
    ],
  ],
};

export const table = {
  sky: EVENING_SKY,
  layers: [
    ['#FDF3D8', drawCircle(300, 104, 28)],
    ['#B9B7A4', 'M0 130l62-40 58 30 50-14 80 44H0z'],
    ['#5BB0C0', drawRectangle(0, 148, 400, 60)],
    [
      '#DDF1F0',
      drawRipples([
        [274, 158, 52],
        [286, 168, 30],
        [40, 166, 44],
      ]),
    ],
    ['#B5541C', drawRectangle(0, 196, 400, 84)],
    ['#FAF3E3', 'M84 190h232l44 90H40z'],
    ['#24584B', 'M138 204v-62q0-10 8-16v-24h10v24q8 6 8 16v62z'],
    ['#F2C46B', drawRectangle(138, 156, 26, 26)],
    ['#FFFFFF', 'M182 146h26q3 30-11 34v20h9v4h-22v-4h9v-20q-14-4-11-34z'],
    ['#8E1F2F', 'M184 160h22q-1 16-11 17-10-1-11-17z'],
    ['#E4D2A9', 'M214 214a42 12 0 1 0 84 0a42 12 0 1 0-84 0z'],
    ['#3F8790', 'M228 211q20-16 44-3l12-7v16l-12-5q-24 11-44-1z'],
  ],
};
