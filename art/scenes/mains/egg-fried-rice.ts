import * as k from '../../kit';

const friedRice = (radius: number) =>
  k.group(
    k.rice(radius, '#f3cf8a'),
    k
      .scatter(17, radius * 0.86, k.blob(21, '#fcd040', 0.4), k.blob(16, '#fde070', 0.4))
      .puff(4, '#d98a0a')
      .rough(14, 0.3)
      .shadow(3, '#7a4400'),
    k.peas(26, radius * 0.9),
  );

export const dish = k.group(
  k.table('clay'),
  k.cloth('cream', 'plain').at(-260, 150, 12),
  k.soupBowl('blue', friedRice(192), k.springOnionRings(26, 140)),
  k.chopsticks().at(250, 250, -72),
  k.smallBowl('white', k.liquid(k.LIQUIDS.soy)).at(-365, -190),
  k.springOnion().at(-350, 170, 62),
);

const soy = k.liquid(k.LIQUIDS.soy);

export const steps = [
  k.group(
    k.table('sky'),
    k.bowl('clay', k.rice(185)),
    k.smallBowl('white', k.peas(26, 62).size(2.4)).at(355, -130),
    k.peas(5, 55).at(340, 90),
  ),
  k.group(
    k.table('sage'),
    k.board().at(-70, 40, 180, 0.95),
    k.springOnion().at(-80, -110, -4),
    k.springOnionRings(30, 62).at(-10, 10),
    k.slices('#f5f6e2', '#dfe8bd', 18, 46, 11).at(-150, 15),
    k.dice('#fff6dc', 24, 34, 10).at(-275, 10),
    k.garlicClove().at(-300, 90),
    k.knife().at(-110, 155, 4),
    k.bowl('blue', k.beatenEgg()).at(265, -95, 0, 0.52),
    k.smallBowl('white', soy).at(290, 155),
  ),
  k.group(
    k.hob('high'),
    k.wok(
      k.oil(185),
      k.beatenEgg(140).within(k.blob(130, '#000000', 0.12, 14)),
      k.curds(95, undefined, 28),
    ),
    k.woodenSpoon().at(125, -80, -28),
  ),
  k.group(
    k.hob('high', 'sky'),
    k.wok(
      k.oil(200),
      k.group(k.rice(150), k.peas(24, 130)).at(45, 10),
      k.curds(62).stretch(0.9, 1.6).at(-145, -20, 12),
    ),
    k.turner().at(140, -90, -30),
    k.steam(2).at(0, -90),
  ),
  k.group(
    k.hob('medium', 'rose'),
    k.wok(
      friedRice(180),
      k.springOnionRings(22, 140),
      k.arc(205, 170, 235, '#7a3a12', 16).gloss(3),
    ),
    k.pour('#6a3010', [-270, -150], [-175, -95], 14),
    k.smallBowl('white', soy).at(-325, -180),
  ),
];
