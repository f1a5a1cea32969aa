import { withWedgeCut } from '../../dishes/cutRound';
import { lardons } from '../../dishes/lardons';
import * as k from '../../kit';

const PASTRY = { raw: '#f4e2b8', blind: '#ecca88', baked: '#dc9f4c' };

const fluted = (radius: number, colour: string) =>
  k.group(k.disc(radius - 8, colour), k.ring(36, radius - 18, k.disc(20, colour)));

const pastryCase = (colour: string, ...contents: k.Part[]) =>
  k.group(
    fluted(236, colour)
      .coat(
        k
          .ring(36, 222, k.oval(16, 4, `${k.darker(colour, 0.35)}90`))
          .turn(5)
          .blur(2),
      )
      .mottle(k.mix(colour, '#a85a1a', 0.3), 30, 0.4, 0.6)
      .rough(10, 0.2)
      .puff(5),
    k
      .group(k.disc(203, k.lighter(colour, 0.12)).rough(12, 0.15), ...contents)
      .within(k.disc(203, '#000000'))
      .hollow(7, '#6b3a0c', 0.5),
  );

const inTin = (pastry: k.Part) => k.group(fluted(247, '#74726f').gloss(3, 0.6).shadow(12), pastry);

const onTray = (pastry: k.Part) =>
  k.group(k.oven(), k.oblong(700, 560, '#9b9a96', []), inTin(pastry));

const scattered = k.group(lardons(24, 170), k.gratedCheese(70, 175));

const quiche = pastryCase(
  PASTRY.baked,
  k
    .disc(204, k.radial('#fbe08a', ['#f8d572', 0.8], '#e8ac48'))
    .mottle('#dc9430', 46, 0.45, 0.8)
    .rough(36, 0.25),
  lardons(22, 172).mottle('#f7d474', 26, 0.3, 0.9),
  k.gratedCheese(36, 180, '#eebb54').blur(1.2).fade(0.7),
  k
    .scatter(22, 180, k.blob(9, '#a85a1a', 0.5))
    .blur(3.5)
    .fade(0.5),
  k.pepper(36, 180),
);

const inside = k.group(
  k.box(520, 90, 0, '#fdeeb4'),
  k.dice('#c9603a', 16, [220, 8], 15),
  k.box(520, 12, 0, PASTRY.baked).at(0, 18),
  k.box(26, 90, 0, PASTRY.baked).at(218, 0),
);

const bakingBeans = k.pile(172, (reach) =>
  k
    .scatter(
      Math.round(reach ** 2 / 210),
      reach,
      k.disc(12, k.domed('#fbf3e2', '#d9c8a8', '#a08a68')).upright(),
    )
    .shadow(3),
);

export const dish = k.group(
  k.planks('walnut'),
  k.cloth('red').at(-250, 100, -12),
  k.plate('white').size(1.1),
  withWedgeCut({ top: quiche, radius: 230, depth: 38, crust: '#c98a3c', inside }).size(0.9),
  k.tableKnife().at(385, -150, 96),
);

export const steps = [
  k.group(
    k.planks(),
    k.dusting('#ffffff', 330),
    k.blob(215, PASTRY.raw, 0.04, 14).rough(70, 0.15).puff(3).shadow(3).at(-40, 10),
    k.dusting('#ffffff', 150).at(-80, 50),
    k.rollingPin().at(-20, -50, -22),
    inTin(k.disc(212, '#8d8b88').hollow(12)).at(330, 190, 0, 0.62),
    k.pinchBowl('blue').at(-380, -200),
  ),
  k.group(
    onTray(pastryCase(PASTRY.raw)),
    k.blob(228, '#fdf8ee', 0.14, 26).rough(44, 0.5).shadow(4),
    k.disc(178, '#b5a382').blur(5),
    bakingBeans,
  ),
  k.group(
    k.table('sky'),
    inTin(
      pastryCase(
        PASTRY.blind,
        k.line('M-30 10L0 30L24 26L70 64L96 66', '#9a6428', 3),
        k.blob(26, PASTRY.raw).stretch(1.5, 0.8).puff(3).shadow(2).at(48, 46, 35),
      ),
    ),
    k.paper(260, 260).at(-385, -170, 20),
    bakingBeans.at(-380, -165, 0, 0.55),
    k.chunks(PASTRY.raw, 4, 55, 26).at(365, 170),
  ),
  k.group(
    k.hob('medium', 'sage'),
    k.pan(k.oil(185), k.bubbles(50, 170, 6), lardons(36, 145).size(1.15)),
    k.paper(230, 230).at(385, 215, -12),
    lardons(9, 62).at(380, 205),
    k.woodenSpoon().at(-120, 105, 150),
  ),
  k.group(
    k.table('rose'),
    inTin(pastryCase(PASTRY.blind, scattered)).at(135, 75, 0, 0.8),
    k
      .bowl(
        'teal',
        k.liquid(k.LIQUIDS.custard, 'still', 195),
        k.pepper(40, 140),
        k.dusting('#9a6a3a', 70),
        k.swirl(),
      )
      .at(-190, -105, 0, 0.66),
    k.whisk().at(-195, -85, 128, 0.8),
    k.shells().at(300, -210, 10, 0.8),
  ),
  k.group(
    onTray(
      pastryCase(PASTRY.blind, k.liquid(k.LIQUIDS.custard, 'still', 202), scattered.fade(0.65)),
    ),
    k.pour(k.LIQUIDS.custard, [140, -95], [30, -20]),
    k.jug('teal', k.liquid(k.LIQUIDS.custard)).at(270, -182, -34),
  ),
  k.group(k.tiles('sage'), k.wireRack().size(1.2), inTin(quiche), k.steam().at(0, -80)),
];
