import { pouringJug } from '../../dishes/poursAndSpoonfuls';
import * as k from '../../kit';

const OMELETTE = '#fcd348';
const BROWNED = '#d48a24';

const spiral = k.times(110, (index) => {
  const [x, y] = k.polar(1, index * 13);
  // Pushing each point out towards the corners squares the turns off.
  const reach = (3 + index * 0.42) / (Math.abs(x) ** 3 + Math.abs(y) ** 3) ** (1 / 3);
  return `${x * reach * 1.45} ${y * reach}`;
});

const slice = k
  .group(
    k.box(160, 112, 40, '#eeb030').mottle(BROWNED, 26, 0.5).at(2, 20),
    k
      .box(160, 112, 40, '#fedc5e')
      .coat(
        k
          .line(`M${spiral.join('L')}`, '#dc9622', 3)
          .blur(0.9)
          .mottle('#fbd048', 24, 0.35),
      )
      .rough(9, 0.13)
      .puff(4, BROWNED, 0.6),
  )
  .shadow(7);

/** Lies from top to bottom. */
const roll = (width: number, length = 380, browning = 0.3) =>
  k
    .box(width, length, 26, OMELETTE)
    .mottle(BROWNED, 38, browning, 0.7)
    .rough(30, 0.2)
    .puff(width / 9, '#b8700a', 0.7)
    .shadow(10);

const daikon = k.group(
  k.blob(50, '#fbfaf0', 0.1, 18).rough(7, 0.5).puff(14, '#9a9878').shadow(5),
  k.blob(15, '#7a3c14', 0.3).blur(3),
);

export const dish = k.group(
  k.planks('pale'),
  k.cloth('blue').at(-300, 140, -12),
  k
    .group(
      k.oblong(590, 430, '#2f4a68', []),
      k.row(3, 168, slice.turn(-4)).at(0, -92),
      k.row(2, 168, slice.turn(3)).at(-84, 72),
      daikon.at(172, 88, 0, 1.15),
    )
    .at(0, -15, -5),
  k.chopsticks('red').at(-130, 272, -6),
  k.smallBowl('white', k.liquid(k.LIQUIDS.soy)).at(385, -235, 0, 0.85),
);

const squarePan = (...contents: k.Part[]) =>
  k.group(
    k.box(330, 56, 24, '#a96a36').puff(7).shadow(14).at(440, 0),
    k.box(70, 64, 6, k.STEEL).at(290, 0),
    k.oblong(550, 450, '#4a4440', contents),
  );

const settingLayer = k.group(
  k.box(520, 420, 0, OMELETTE).mottle('#fee898', 50, 0.45).rough(50, 0.2).wet(44, 0.6),
  k.bubbles(18, 200, 14),
);

const oiledPad = k
  .box(110, 84, 10, '#fbf5e6')
  .coat(k.blob(50, '#efc85a').blur(9).at(-30, 0), k.line('M-55-26H55', '#d9c7a1', 3))
  .puff(5)
  .shadow(7);

const bambooMat = (slats: number) =>
  k
    .group(
      k.grid(1, slats, 0, 17, k.box(520, 16, 7, k.linear('#ecd49a', '#c49a54'))),
      k.row(4, 140, k.box(4, slats * 17, 0, '#fbf7ef')),
    )
    .shadow(5);

export const steps = [
  k.group(
    k.table('sage'),
    k.bowl(
      'blue',
      k.liquid(k.LIQUIDS.egg, 'still', 195),
      k.line('M-120-60L90-75L-135 0L60-5L-105 70L20 75', '#fee48a', 7).blur(2),
    ),
    k.chopsticks().at(0, 10, 26),
    k.shells().at(-365, 180, 30, 0.85),
    k.smallBowl('white', k.liquid(k.LIQUIDS.soy)).at(-365, -180, 0, 0.8),
    k.jug('white', k.liquid(k.LIQUIDS.broth)).at(365, -190, -30, 0.7),
  ),
  k.group(
    k.hob('low', 'butter'),
    squarePan(k.oil(170).fade(0.6).stretch(1.25, 1), k.puddle(OMELETTE, 20).at(-140, 100)),
    oiledPad.at(-10, -10, 20, 1.2),
    k.chopsticks('sand').at(10, 0, 34),
    k.smallBowl('white', k.liquid(k.LIQUIDS.oil)).at(-385, -190, 0, 0.85),
  ),
  k.group(
    k.hob('low', 'sky'),
    squarePan(settingLayer.at(150, 0), roll(90, 410, 0.35).at(-100, 0)),
    k.spatula('red').at(-175, 90, 125),
    k.arrow(130, 235, 315).at(20, 10),
  ),
  k.group(
    k.hob('low', 'rose'),
    squarePan(
      k.blob(200, k.LIQUIDS.egg, 0.08, 12).stretch(1.25, 1.15).puff(5).gloss(6).at(-50, 0),
      roll(125, 405, 0.45).at(-188, 0),
    ),
    pouringJug('white', k.LIQUIDS.egg).at(50, -30, -35),
  ),
  k.group(
    k.hob('low', 'sage'),
    squarePan(k.oil(150).fade(0.5).at(70, 0), roll(185, 390, 0.45).at(-155, 0)),
    k.spatula('red').at(15, 30, 20, 1.15),
    k.steam(2).at(-140, -80),
  ),
  k.group(
    k.table('teal'),
    k
      .group(
        bambooMat(26),
        roll(185, 570, 0.4).at(0, 30, 90),
        bambooMat(9).puff(24).shadow(8).at(0, 72),
      )
      .turn(-8),
  ),
  k.group(
    k.table('clay'),
    k.board('pale').size(1.08),
    roll(165, 230, 0.45).at(-175, -65, 90),
    k.row(2, 54, roll(48, 165).rough(9, 0.1)).at(5, -65, 4),
    slice.at(165, -100, 10),
    slice.at(175, 55, -8),
    daikon.at(265, 175, 0, 0.85),
    k.knife().at(-150, 150, 4),
  ),
];
