import { withWedgeCut } from '../../dishes/cutRound';
import { ovenGlove } from '../../dishes/gloves';
import * as k from '../../kit';

const RADIUS = 195;

const halfSlice = (shade: string) =>
  k.group(
    k.shape('M-42 16C-44-40 44-40 42 16Z', k.mix(shade, '#b98a30', 0.4)),
    k.shape('M-40 13C-41-38 41-38 40 13Z', shade),
  );

const potatoes = (count: number, area: k.Area, colour = '#fde68e') =>
  k.pieces(colour, count, area, halfSlice);

const onions = (count: number, area: k.Area) => k.strips('#fbf2da', count, area, 66, 6);

const layers = k.group(potatoes(34, 180), onions(22, 175), potatoes(18, 160), onions(9, 150));

const wholePotato = k.blob(52, '#eed58c', 0.08).stretch(1.35, 1).rough(34, 0.2).puff(14).shadow(8);

const inEgg = (radius: number) =>
  k.group(
    k.beatenEgg(radius),
    potatoes(24, radius - 45, '#fadc7c').fade(0.6),
    onions(10, radius - 50).fade(0.6),
    potatoes(11, radius - 60).wet(30, 0.5),
  );

const tortilla = k
  .blob(RADIUS, k.radial('#eeb040', ['#f4c550', 0.75], '#f0bc48'), 0.012, 24)
  .mottle('#d98a26', 60, 0.55, 0.75)
  .coat(k.scatter(22, 160, halfSlice('#fbdf84')).blur(2.5).fade(0.5))
  .mottle('#a85414', 24, 0.28, 0.65)
  .rough(34, 0.25)
  .puff(15, '#9a5210', 0.5)
  .wet(34, 0.25);

const inside = k.group(
  k.box(520, 90, 0, '#f7cb48'),
  k
    .grid(
      9,
      4,
      54,
      12,
      k.varied((random) => k.box(44, 8, 4, '#fdf2c4').at(random.around(16), 0, random.around(8))),
    )
    .shadow(1, '#a8700a'),
);

export const dish = k.group(
  k.tiles('blue'),
  k.rimmedPlate('clay').size(1.1),
  withWedgeCut({ top: tortilla, radius: RADIUS - 3, depth: 46, crust: '#dfa23a', inside }),
  k.fork().at(375, -120, 96),
  k.jug('white', k.liquid(k.LIQUIDS.oil)).at(-375, -220, 150, 0.65),
);

export const steps = [
  k.group(
    k.table('sage'),
    k.board().at(-10, 0, -4),
    k
      .group(
        ...k.times(8, (index) =>
          halfSlice('#f6e3a0')
            .shadow(3)
            .at(index * 30, 0, 80, 1.35),
        ),
      )
      .at(-90, -95),
    wholePotato.at(-205, -90, -10),
    k.onion('#efdcae').at(-190, 90),
    onions(26, [85, 45]).at(0, 70),
    k.knife().at(170, 125, -28),
    k.jug('white', k.liquid(k.LIQUIDS.oil)).at(320, -215, -25, 0.8),
  ),
  k.group(
    k.hob('low'),
    k.pan(
      k.liquid('#c9a028', 'still', 222),
      layers,
      k.disc(222, '#e6b93a38'),
      k.bubbles(70, 210, 8),
    ),
    k.spatula('red').at(115, 95, 34),
  ),
  k.group(
    k.planks('walnut'),
    k.bowl('white', k.liquid(k.LIQUIDS.oil)).at(-310, -165, 0, 0.56),
    k.sieve(potatoes(5, 70).size(1.5)).at(-310, -165, 150, 0.52),
    k.bowl('sky', inEgg(200)).at(45, 25),
    k.spatula('red').at(150, 100, 28),
    k.shells().at(-330, 190, 20, 0.8),
  ),
  k.group(
    k.hob('low', 'rose'),
    k.pan(
      k.disc(222, '#f9dd82').mottle('#dc9a34', 26, 0.3).rough(24, 0.3).puff(8).shadow(3),
      inEgg(182).blur(0.8),
    ),
    k.arrow(280, 55, 125),
    k.spatula('red').at(175, 115, 30),
  ),
  k.group(
    k.table('teal'),
    k.rimmedPlate('clay', tortilla.shadow(9)).at(-60, 45, 0, 0.9),
    k.pan(k.oil(130)).at(235, -150, 30, 0.8),
    k.arrow(255, 195, 280).at(-40, 30),
    ovenGlove('red').at(-290, 175, 150),
  ),
  k.group(
    k.hob('low', 'sky'),
    k.pan(tortilla.size(1.04).shadow(9)),
    k.spatula('red').at(-185, -115, 205),
    k.steam(2).at(20, -70),
  ),
];
