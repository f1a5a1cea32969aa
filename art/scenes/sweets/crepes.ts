import { lemonSegment } from '../../dishes/lemonSegment';
import * as k from '../../kit';

const BATTER = '#f9e7b4';
const PALE = '#f9e2a2';

const laced = (sheet: k.Part) =>
  sheet
    .mottle('#dc9a3e', 70, 0.6, 0.75)
    .mottle('#b4621c', 34, 0.35, 0.6)
    .coat(
      k
        .scatter(420, 260, k.blob(5, PALE, 0.4), k.blob(3, PALE, 0.4).stretch(2, 1))
        .blur(1.4)
        .fade(0.7),
    );

const sheet = k.blob(200, k.radial(PALE, [PALE, 0.9], '#d2923a'), 0.018, 40);

const lacy = laced(sheet).shadow(2.5);

const freckled = sheet
  .coat(k.scatter(90, 185, k.blob(7, '#b4661ec0', 0.4), k.blob(4, '#cf8a32', 0.4)).blur(1.8))
  .shadow(2.5);

/** One thickness of a crêpe folded in four, with its point at the origin. */
const fold = (radius: number) =>
  k.varied((random) => {
    const edge = k.times(13, (index) => k.polar(radius + random.around(5), index * 7 - 132));
    const outline = k.loop([
      [-14, -12],
      [0, 4],
      [14, -12],
      k.polar(radius - 12, -48),
      ...edge.reverse(),
      k.polar(radius - 12, -132),
    ]);
    return laced(k.shape(outline, PALE))
      .coat(k.hoop(radius, '#b86a20a0', 12).blur(3))
      .puff(4, '#9a5a1a', 0.4)
      .shadow(3.5);
  });

const quarter = k.group(fold(250), fold(234).turn(1.5), fold(216).turn(-1)).shadow(6);

const sugar = (area: k.Area) => k.salt(150, area).size(0.8);

export const dish = k.group(
  k.table('sage'),
  k.cloth('blue').at(-285, 120, -12),
  k.plate(
    'blue',
    k.grid(1, 3, 0, -82, quarter.at(0, 118, 0, 0.98)).at(0, 0, 40),
    sugar([170, 150]).at(30, -30),
    lemonSegment.at(95, 150, -35),
    lemonSegment.at(-165, -50, 95),
  ),
  k.pinchBowl('white').at(365, -205),
  k.lemonHalf().at(-365, -215),
  k.fork().at(345, 0, 96),
);

const paperSquare = k
  .box(140, 120, 4, '#fbfaf6')
  .coat(k.grid(10, 9, 14, 14, k.disc(1.8, '#d8d2c4')))
  .shadow(4);

const kitchenPaper = k
  .group(paperSquare.turn(9), paperSquare.coat(k.box(60, 150, 0, '#f8d564b0').blur(9).at(-58, 0)))
  .shadow(7);

export const steps = [
  k.group(
    k.planks('oak'),
    k.bowl(
      'teal',
      k.heap('#fffdf7', 190),
      k.blob(112, BATTER, 0.06).hollow(9, '#8a6a3a'),
      k.yolk(38).at(-48, -30),
      k.yolk(38).at(28, -52),
    ),
    k.whisk().at(50, 55, 30, 0.95),
    k.jug('white', k.liquid(k.LIQUIDS.milk)).at(350, -175, -25, 0.7),
    k.shells().at(-365, 140, 60, 0.8),
  ),
  k.group(
    k.fridge(),
    k.bowl('teal', k.liquid(BATTER), k.bubbles(30, 190, 6)),
    k
      .box(530, 530, 40, '#ffffff38')
      .coat(k.line('M-230-60L-40-235M-215 20L30-230M90 225L235 80', '#ffffffb0', 7).blur(2.5))
      .turn(8),
  ),
  k.group(
    k.hob('medium', 'butter'),
    k.pan(k.oil(190).fade(0.6), k.swirl(170, k.LIQUIDS.butter)),
    kitchenPaper.at(70, 50, 30, 1.1),
    k.smallBowl('white', k.butter().size(3.4)).at(-375, -175, 15, 0.9),
  ),
  k.group(
    k.hob('medium', 'sky'),
    k.pan(k.puddle(BATTER, 175).at(-10, 5), k.swirl(130)),
    k.arrow(212, 120, 240),
    k.ladle(k.liquid(BATTER, 'still', 66)).at(160, 105, 30),
    k.pour(BATTER, [110, 72], [10, 10], 20),
  ),
  k.group(
    k.hob('medium', 'rose'),
    k.pan(),
    k.turner().at(195, 115, 30),
    lacy,
    k.arrow(222, 205, 300),
  ),
  k.group(
    k.table('teal'),
    k.board('pale').at(0, 0, 0, 1.12),
    k.group(freckled, sugar(200)).at(-125, -10, 0, 0.88),
    quarter.at(115, 150, 32, 0.76),
    k.arrow(120, 225, 320).at(70, 10),
    lemonSegment.at(220, -150, 30, 1.1),
    k.pinchBowl('clay').at(-365, 215, 0, 0.85),
  ),
];
