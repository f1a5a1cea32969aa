import { iceBath, loweringEggs, shellFlakes } from '../../dishes/eggsInShell';
import { dollop, MAYONNAISE, MUSTARD, spoonful } from '../../dishes/poursAndSpoonfuls';
import * as k from '../../kit';

const FILLING = '#fbd45c';

const piped = (radius: number) =>
  k
    .group(
      k.disc(radius * 0.7, FILLING),
      k.ring(8, radius * 0.55, k.oval(radius * 0.5, radius * 0.2, FILLING).turn(38)),
    )
    .puff(3, '#cf8a10', 0.6)
    .shadow(2.5, '#9a5a00');

const deviled = k.group(
  k.cutWhite().shadow(7),
  k
    .group(
      piped(46),
      piped(32).turn(20),
      piped(17),
      k.specks('#c4381a', 44, 36, 1.5),
      k.chives(3, 18),
    )
    .at(0, 12),
);

export const dish = k.group(
  k.table('sand'),
  k.cloth('olive', 'checks').at(270, 150, 16),
  k.plate(
    'olive',
    k.ring(7, 170, deviled.turn(-90).size(0.98)),
    deviled.at(0, 0, 12, 0.98),
    k.specks('#c4381a', 50, 230),
  ),
  k.pinchBowl('white', '#c4381a').at(-365, -190),
  k.smallBowl('white', k.chives(40, 62).size(2.4)).at(-370, 190),
);

const emptyWhite = k.group(
  k.cutWhite().shadow(7),
  k.disc(37, '#f9f0d6').hollow(9, '#a8824a', 0.55).at(0, 12),
);

const firmYolk = k.blob(40, '#f6d65e', 0.04).rough(7, 0.25).puff(12, '#c98a14').shadow(6);

const pipingBag = k
  .shape('M0-7L270-88Q330-60 350-14L410-44V44L350 14Q330 60 270 88L0 7Z', '#e9f1f0d0')
  .coat(
    k.oval(200, 110, FILLING).at(110, 0),
    k.line('M60-8L260-56M280 30L345 4', '#ffffffa0', 6).blur(2),
  )
  .puff(12, '#a8741c')
  .gloss(8, 0.6)
  .shadow(16);

export const steps = [
  k.group(k.hob('medium', 'sky'), loweringEggs(5, 'brown'), k.steam(2).at(-60, -110)),
  k.group(
    k.planks('pale'),
    iceBath('olive', k.cluster(3, 92, k.egg().size(0.9))).at(-75, 0),
    k.halfPeeledEgg().at(250, -85, 18, 1.1),
    k.peeledEgg().at(270, 105, -20, 1.1),
    shellFlakes().at(310, 235),
  ),
  k.group(
    k.table('teal'),
    k.plate('sand', k.grid(3, 2, 132, 172, emptyWhite).turn(-8)).at(-125, -15, 0, 0.95),
    k
      .group(k.bowl('white').size(1.12), k.sieve(k.cluster(4, 105, firmYolk.size(1.6))))
      .at(255, -95, 0, 0.5),
    k.halvedEgg(7).at(235, 150, 20),
    k.knife().at(90, 275, -6),
  ),
  k.group(
    k.tiles('rose'),
    k.bowl(
      'blue',
      k.whipped(FILLING, 200),
      dollop(MAYONNAISE, 62).at(-75, -55),
      k.puddle(MUSTARD, 32).at(-60, 80),
    ),
    spoonful(FILLING).at(85, 40, 28, 1.3),
    k.sieve(k.chunks('#f6d65e', 50, 150, 12)).at(-385, -205, -90, 0.45),
    k.pinchBowl('white').at(370, -190, 0, 0.85),
  ),
  k.group(
    k.table('butter'),
    k.plate(
      'blue',
      k.row(3, 135, deviled).at(0, -88),
      deviled.at(-135, 88),
      k.group(emptyWhite, piped(40).at(0, 12)).at(0, 88),
      emptyWhite.at(135, 88),
    ),
    pipingBag.at(4, 104, 32),
    k.pinchBowl('white', '#c4381a').at(-365, -170),
    k.chives(24, 50).at(-360, 170),
  ),
];
