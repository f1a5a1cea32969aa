import { ovenGlove } from '../../dishes/gloves';
import { foilCover, silkenCustard, steamingRack } from '../../dishes/steaming';
import { tippedBowl } from '../../dishes/tippedBowl';
import * as k from '../../kit';

const THINNED = '#fbd768';

const cuts = (colour: string, width: number) =>
  k
    .group(...[-32, 32].map((turn) => k.row(7, 58, k.box(width, 440, 0, colour)).turn(turn)))
    .within(k.disc(200, '#000000'));

const custard = silkenCustard('#fbda70');

const dressed = k.group(
  custard,
  k
    .group(
      k.hoop(204, '#7d3a10', 16),
      k.arc(188, 0, 130, '#9a4e14b0', 36),
      k.blob(85, '#b4661e70', 0.3).at(30, 40),
    )
    .blur(4)
    .within(k.disc(210, '#000000')),
  cuts('#b9701e', 9).blur(3).fade(0.6),
  cuts('#fff6cc', 2.5).at(3, 3),
  cuts('#7d3a10', 3.5),
  k.drops('#d98a1ab0', 16, 160),
  k.springOnionRings(24, 85),
);

const coveredDish = k.group(k.bowl('blue'), foilCover().size(0.94)).size(0.62);

export const dish = k.group(
  k.table('clay'),
  k.cloth('blue').at(-270, 130, 12),
  k.bowl('blue', dressed).size(1.08),
  k.spoon().at(355, -80, 98, 1.15),
  k.smallBowl('white', k.liquid(k.LIQUIDS.soy, 'still', 175)).at(-375, -215),
);

export const steps = [
  k.group(
    k.table('sage'),
    k.bowl('white', k.liquid(THINNED, 'still', 190), k.swirl()),
    k.fork().at(40, 45, 30, 1.15),
    k.pour('#d5e8ea', [-150, -105], [-55, -35], 17),
    k.jug('teal', k.water()).at(-268, -185, 214, 0.88),
    k.shells().at(360, -170, -20, 0.8),
  ),
  k.group(
    k.planks(),
    foilCover().at(-370, 190, 0, 0.65),
    k.bowl('blue', k.liquid(THINNED, 'still', 200)),
    k.sieve(k.puddle(THINNED, 115), k.bubbles(36, 110, 13)).at(35, -20, 35, 0.62),
    tippedBowl('white', THINNED).at(0, -45),
  ),
  k.group(
    k.hob('medium', 'sky'),
    k.pot('red', steamingRack('boiling'), coveredDish),
    ovenGlove('butter').at(215, 70, 20, 0.9),
    ovenGlove('butter').stretch(-1, 1).at(-215, 70, -20, 0.9),
    k.steam().at(0, -130),
  ),
  k.group(
    k.hob('off', 'butter'),
    k.pot('red', steamingRack('still'), coveredDish),
    k.lid(),
    k.steam(2).at(215, -130),
  ),
  k.group(
    k.table('teal'),
    foilCover().at(-380, -200, 0, 0.6),
    k.bowl('blue', dressed),
    k.pour(k.LIQUIDS.soy, [150, -105], [85, -45], 10),
    k.spoon(k.puddle(k.LIQUIDS.soy, 30).stretch(1.35, 1)).at(180, -125, -25, 1.1),
    k.tableKnife().at(-340, 20, 80, 0.9),
    k.springOnion().at(365, 150, -65, 0.8),
  ),
];
