import * as k from '../../kit';

const stew = k.group(
  k.sauce(k.LIQUIDS.tomato, 226),
  k.pepperStrips(12, 185, '#ee6a22').fade(0.75),
  k.chunks('#c22a12', 24, 200, 11).gloss(3, 0.5),
);

const eggs = k.cluster(4, 118, k.nestledEgg(k.LIQUIDS.tomato).size(1.05));

const garnish = k.group(
  k.crumbledCheese(24, 200),
  k.herbLeaves(8, 200),
  k.choppedHerbs(24, 190),
  k.pepper(60, 180),
);

export const dish = k.group(
  k.planks('pale'),
  k.cloth('blue').at(-220, 120, -16),
  k.skillet(stew, eggs, garnish),
  k.toast().at(400, 170, -50, 0.8),
  k.toast().at(330, 275, -20, 0.8),
  k.tomato().at(-385, -200),
  k.parsleySprig().at(-370, 200, -60),
);

const softened = k.group(k.oil(200), k.dicedOnion(150, 185), k.pepperStrips(30, 160));

export const steps = [
  k.group(k.hob('medium', 'sage'), k.skillet(softened), k.woodenSpoon().at(110, 85, 30)),
  k.group(
    k.hob('medium'),
    k.skillet(
      k.blob(200, '#b8401490'),
      softened,
      k.heap('#c4381a', 50).at(-55, -35),
      k.heap('#9a6a2a', 42).at(50, -50),
      k.dice('#fff6dc', 26, 40, 10).at(10, 55),
      k.chilliFlakes(50, 150),
    ),
    k.garlicBulb().at(375, 170),
    k.pinchBowl('white', '#c4381a').at(-385, -170, 0, 0.8),
  ),
  k.group(
    k.hob('low', 'sky'),
    k.skillet(stew, k.line('M-130-50Q-40-30 70 50', '#4a1a10', 30).blur(3), k.bubbles(22, 190, 10)),
    k.woodenSpoon(k.sauce(k.LIQUIDS.tomato, 32)).at(110, 80, 32),
    k.steam().at(-20, -80),
  ),
  k.group(
    k.hob('low', 'butter'),
    k.skillet(
      stew,
      k
        .cluster(4, 118, k.sauce('#b02a12', 66).hollow(12, '#3a0800', 0.7).blur(1.5))
        .seed('hollows'),
      k
        .cluster(4, 118, k.rawEgg().size(0.74))
        .seed('hollows')
        .within(k.box(500, 500, 0, '#000000').at(-225, 0)),
    ),
    k.eggInCup().at(255, 135),
    k.shells().at(-385, -170, 60, 0.7),
  ),
  k.group(k.hob('low'), k.skillet(stew, eggs), k.lid().at(42, -18), k.steam(2).at(-200, -60)),
  k.group(
    k.table('teal'),
    k.skillet(stew, eggs, garnish).turn(50),
    k.smallBowl('clay', k.crumbledCheese(30, 70).size(2.2)).at(-360, -140),
    k.parsleySprig().at(-350, 140, -65),
    k.toast().at(375, -120, 65, 0.8),
  ),
];
