import * as k from '../../kit';

const SALSA = '#cc3418';

const tortilla = k
  .blob(150, k.radial('#f5d888', ['#f0cb6e', 0.85], '#dfae50'), 0.02, 18)
  .mottle('#b4661e', 20, 0.2, 0.8)
  .coat(k.scatter(26, 140, k.blob(6, '#7a3c1090', 0.4)).blur(1.6))
  .rough(30, 0.25)
  .puff(2.5)
  .shadow(5);

const jalapeno = (count: number, area: k.Area) =>
  k
    .scatter(
      count,
      area,
      k.group(k.disc(13, '#b9d27a'), k.hoop(14, '#3a7d28', 6), k.specks('#fbf0c0', 4, 7, 3)),
    )
    .shadow(2);

const avocadoSlice = k
  .shape(
    'M-80 0C-56-62 56-62 80 0C44-22-44-22-80 0Z',
    k.linear('#4f8a2a', ['#a9c84e', 0.3], ['#e9e894', 0.7]),
  )
  .puff(2, '#3a5a10')
  .shadow(3);

const avocadoFan = k.grid(1, 4, 0, 22, avocadoSlice);

const salsaSpoonful = k.group(
  k
    .blob(33, SALSA, 0.3, 11)
    .mottle('#8f1c0a', 18, 0.3, 0.6)
    .rough(14, 0.7)
    .wet(14, 0.5)
    .shadow(2.5),
  k.chunks('#e2492a', 3, 22, 9),
  k.dice('#f3c88c', 2, 24, 9),
  k.dice('#4f8a30', 1, 24, 9),
);

const salsaRound = k.group(...k.times(6, (index) => salsaSpoonful.at(...k.polar(84, index * 32))));

const ranchEgg = (turn: number) => k.group(k.friedEgg(), salsaRound.turn(turn));

const tortillas = k.group(tortilla.at(-88, -42), tortilla.at(88, 40));

export const dish = k.group(
  k.table('butter'),
  k.cloth('red').at(-280, 120, -12),
  k.plate(
    'teal',
    tortillas,
    ranchEgg(70).at(-98, -52),
    ranchEgg(-85).at(92, 42),
    avocadoFan.at(-85, 160, 205),
    k.crumbledCheese(22, [195, 140]).turn(25),
    k.herbLeaves(3, 50).at(60, -130),
    k.herbLeaves(3, [30, 100]).at(-5, 30),
    jalapeno(3, 44).at(140, -125),
  ),
  k.smallBowl('white', k.sauce(SALSA, 205)).at(370, -200),
  k.fork().at(345, 0, 96),
);

const aromatics = k.group(k.dicedOnion(120, 175), k.dice('#4f9a34', 36, 170, 15));

export const steps = [
  k.group(
    k.hob('medium', 'sky'),
    k.saucepan(
      k.puddle('#d9a53a', 200),
      aromatics,
      k.dicedOnion(50, 160),
      k.heap('#9a6a2a', 36).at(-40, -30),
    ),
    k.woodenSpoon().at(100, 80, 32),
    k.garlicBulb().at(-375, -170),
  ),
  k.group(
    k.hob('low', 'sage'),
    k.saucepan(
      k.sauce(SALSA, 222),
      aromatics.fade(0.4),
      k.chunks('#c22a12', 24, 185, 17).gloss(3, 0.5),
      k.bubbles(22, 190, 11),
    ),
    k.steam().at(0, -80),
  ),
  k.group(
    k.hob('medium'),
    k.pan(tortilla.size(1.15)),
    k
      .group(k.cloth('red').size(0.7), tortilla.size(0.75), tortilla.at(-10, -12, 0, 0.75))
      .at(375, 215, 14),
    k.pastryBrush().at(-290, -170, 205),
  ),
  k.group(
    k.hob('medium', 'rose'),
    k.pan(k.oil(195), k.bubbles(50, 190, 6), k.friedEgg().at(-90, 50), k.friedEgg().at(85, -55)),
    k.turner().at(165, 140, 35),
  ),
  k.group(
    k.planks('walnut'),
    k.plate(
      'white',
      tortillas,
      ranchEgg(90).at(-98, -50),
      k.friedEgg().at(92, 42),
      avocadoFan.at(-85, 160, 205),
    ),
    k.spoon(salsaSpoonful.stretch(1.25, 1)).at(170, -35, -35, 1.15),
    k.smallBowl('clay', k.crumbledCheese(30, 70).size(2.2)).at(-365, -160),
    k.parsleySprig().at(350, 170, -60),
  ),
];
