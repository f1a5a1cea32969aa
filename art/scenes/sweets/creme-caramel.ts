import * as k from '../../kit';

/** Its top sits off centre, so that one side of the custard shows. */
const unmoulded = k.group(
  k.disc(138, '#fbdf94').puff(16, '#c9861c', 0.6).shadow(10, '#5a2400'),
  k
    .group(
      k.line('M-40 90L-46 148M52 84L66 132M96 36L122 72', '#c46a16', 13),
      k.disc(110, k.radial('#8f3a0a', ['#b45a12', 0.7], '#dc8e28')),
    )
    .gloss(6, 0.9)
    .at(-8, -26),
  k.glint(120, 0.4).at(0, -20),
);

export const dish = k.group(
  k.table('rose'),
  k.cloth('cocoa').at(-280, 130, -14),
  k.plate(
    'white',
    k.puddle('#cf7a1a', 186),
    unmoulded,
    k.basil().at(140, 110, 20, 0.55),
    k.raspberry().at(112, 138),
    k.raspberry().at(158, 88),
  ),
  k.spoon().at(345, -90, 96),
);

const caramel = k.liquid(k.LIQUIDS.caramel);
const baked = k.ramekin('blue', k.liquid('#f9d878'), k.hoop(208, '#d9963a', 14).blur(6));

const foil = k.box(230, 500, 10, k.STEEL).rough(30, 0.4).wet(36, 0.8).shadow(8);
const covered = k.group(
  baked,
  k.blob(146, '#ffffff30', 0.08, 22).gloss(3, 1),
  k.line('M-110-50L20-112M-90 10L70-80M10 100L115 30', '#ffffffb0', 4).blur(1.2),
);

export const steps = [
  k.group(
    k.hob('medium', 'sky'),
    k.saucepan(
      k.liquid(k.LIQUIDS.caramel, 'simmering', 220),
      k.bubbles(50, 190, 15),
      k.swirl(160, '#f6b858'),
    ),
    k.ramekin('blue', caramel).at(300, 195, 0, 0.9),
    k.ramekin('blue').at(-370, -200, 0, 0.8),
  ),
  k.group(
    k.hob('medium', 'sage'),
    k.saucepan(
      k.liquid(k.LIQUIDS.milk, 'still', 220),
      k.swirl(175, '#d08a30').blur(2),
      k.hoop(220, '#cf8a3a', 8).blur(3),
    ),
    k.woodenSpoon().at(90, 70, 30),
    k.steam().at(-30, -150),
  ),
  k.group(
    k.tiles('rose'),
    k.bowl('teal', k.liquid('#fad468', 'still', 200), k.swirl(150)).at(-50, 20),
    k.pour(k.LIQUIDS.milk, [170, -110], [10, -30], 15),
    k.saucepan(k.liquid(k.LIQUIDS.milk, 'still', 225)).at(280, -180, 0, 0.56),
    k.whisk().at(-90, 80, 150),
    k.ramekin('blue', caramel).at(320, 190, 0, 0.8),
  ),
  k.group(
    k.oven(),
    k.roastingTin(
      'white',
      k.box(660, 470, 0, k.LIQUIDS.water),
      k.bubbles(40, [300, 210]),
      k.grid(2, 2, 250, 212, baked.size(0.78)),
    ),
    foil.at(290, 0, 6),
  ),
  k.group(
    k.planks('oak'),
    k.cloth('red', 'checks').at(-170, 70, -16),
    k.cluster(3, 162, baked.size(1.02)),
    k.steam(2).fade(0.6).at(90, -140),
  ),
  k.group(k.fridge(), k.grid(2, 2, 290, 280, covered.size(0.94))),
  k.group(
    k.table('butter'),
    k.plate('white', k.puddle('#cf7a1a', 170), unmoulded).at(-85, 20, 0, 0.92),
    k.ramekin('blue', k.oil(150)).at(265, -150, 0, 0.92),
    baked.at(285, 135, 0, 0.92),
    k.tableKnife().at(225, 195, 35),
  ),
];
