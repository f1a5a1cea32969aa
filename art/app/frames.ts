import * as k from '../kit';

const MIDDLE_OF_BORDER = 492;

const border = (colour: string) =>
  k.shape(
    'M-560-560H560V560H-560Z M-400-444H400Q444-444 444-400V400Q444 444 400 444H-400Q-444 444-444 400V-400Q-444-444-400-444Z',
    colour,
  );

/** Repeats an item along all four sides. */
const alongSides = (count: number, gap: number, item: k.Part) =>
  k.ring(4, MIDDLE_OF_BORDER, k.row(count, gap, item).turn(90));

const inCorners = (item: k.Part) => k.ring(4, 655, item).turn(45);

const tossed = (item: k.Part) => k.scatter(1, 8, item);

const checks = k.row(18, 64, k.box(32, 1120, 0, '#c8402e88'));

const straw = (colour: string) =>
  k.varied((random) =>
    k
      .line(`M-80 0Q0 ${random.around(26)} 80 0`, colour, 7)
      .at(0, random.around(46), random.around(16)),
  );

export const FRAMES = {
  sunny: k.group(
    border('#f5a524'),
    alongSides(4, 176, k.disc(9, '#fff3d0')),
    alongSides(3, 176, tossed(k.friedEgg('soft').size(0.42))),
    inCorners(k.friedEgg().size(0.95)),
  ),
  herbs: k.group(
    border('#eef0dc'),
    alongSides(2, 440, k.woodySprig().size(1.05)),
    alongSides(1, 0, k.parsleySprig().size(0.85)),
    inCorners(k.basil().size(1.35)),
  ),
  gingham: k.group(
    border('#fdf7ec').coat(checks, checks.turn(90)),
    alongSides(27, 30, k.disc(17, '#fdf7ec').at(0, 48)),
    k.group(k.egg().at(-60, 20, -25), k.halvedEgg(3).at(50, 30, 15)).at(390, 400),
    k.strawberry().at(-455, -450, -30, 1.5),
    k.strawberry().at(-365, -478, 25, 1.15),
  ),
  nest: k.group(
    border('#7d5430'),
    alongSides(20, 52, straw('#a97c42')),
    alongSides(20, 52, straw('#d3a95e')),
    alongSides(13, 80, straw('#efd391')),
    k
      .group(
        k.egg('blue').at(-20, -60, -15),
        k.egg().at(85, 30, 60),
        k.egg('white').at(-35, 45, 10, 0.8),
      )
      .at(-430, 425),
    k.egg('blue').at(455, -450, 35, 0.85),
  ),
};
