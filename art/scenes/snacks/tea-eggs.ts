import { iceBath, loweringEggs, shellFlakes, steepingBag } from '../../dishes/eggsInShell';
import * as k from '../../kit';

const BREW = '#47200c';
const STAINED_SHELL = '#94582a';
const COLUMNS = 15;
const ROWS = 9;

/** A shaken honeycomb, squeezed towards its edges so that it seems to wrap round the egg. */
const cracks = (colour: string, width: number) =>
  k.varied((random) => {
    const corners = k.times(COLUMNS * ROWS, (index) => {
      const across = ((index % COLUMNS) + random.around(0.55)) / (COLUMNS - 1) - 0.5;
      const down = (Math.floor(index / COLUMNS) + random.around(0.42)) / (ROWS - 1) - 0.5;
      return `${68 * Math.sin(across * 2.7)} ${86 * Math.sin(down * 2.7)}`;
    });
    const edges = corners.flatMap((corner, index) =>
      [
        (index + 1) % COLUMNS ? corners[index + 1] : undefined,
        index % 2 ? corners[index + COLUMNS] : undefined,
      ]
        .filter((end) => end !== undefined)
        .map((end) => k.line(`M${corner}L${end}`, colour, width * random.between(0.45, 1.4))),
    );
    return k.group(...edges);
  });

const marbled = k.varied((random) => {
  const pattern = `veins ${random.between(0, 1)}`;
  return k
    .group(
      k
        .eggShape('#f8e4bc')
        .mottle('#c48a48', 36, 0.4, 0.6)
        .coat(cracks('#9a5620', 4).seed(pattern).blur(2.2), cracks('#6a3010', 1.2).seed(pattern))
        .puff(17, '#57260c', 0.55),
      k.glint(56, 0.6),
    )
    .shadow(9);
});

const crazed = (shell: string) =>
  k
    .eggBody(shell)
    .coat(cracks(k.darker(shell, 0.65), 1.4))
    .shadow(9);

const starAnise = k
  .ring(
    8,
    0,
    k.group(k.shape('M0 0Q24-19 48 0Q24 19 0 0Z', '#8a4520'), k.oval(10, 4, '#d99a52').at(25, 0)),
  )
  .puff(2, '#2e1608')
  .shadow(4);

const cinnamon = k
  .box(190, 32, 6, '#ab622e')
  .coat(k.line('M-95-2Q0 4 95-3', '#57260c', 4), k.line('M-95-9H95', '#cf8a50', 2))
  .puff(5, '#3a1400')
  .shadow(5);

const teaLeaves = (count: number, area: number) => k.strips('#2a1c12', count, area, 20, 5);

const spices = k.group(
  starAnise.at(-90, -70),
  starAnise.at(105, 20, 20, 0.9),
  cinnamon.at(-35, 100, 20),
);

export const dish = k.group(
  k.table('sand'),
  k.cloth('red').at(280, 140, 14),
  k.plate(
    'blue',
    marbled.at(-88, -88, -35, 1.3),
    marbled.at(92, -80, 32, 1.3),
    marbled.at(-85, 98, -65, 1.3),
    marbled.at(100, 105, 20, 1.25),
    starAnise.at(4, 8, 10, 0.85),
  ),
  k.smallBowl('white', teaLeaves(70, 62).size(2.4)).at(-365, -190),
  cinnamon.at(-365, 170, 55),
  starAnise.at(365, -215),
);

const brewJug = k.jug('white', k.liquid(BREW));

export const steps = [
  k.group(
    k.hob('medium', 'sage'),
    k.saucepan(k.liquid(BREW, 'simmering', 220), spices),
    k.lid().fade(0.9).at(55, 30),
    k.steam(2).at(-190, -90),
  ),
  k.group(
    k.planks('pale'),
    k.saucepan(k.liquid('#74380f', 'still', 220), teaLeaves(90, 185), spices.turn(140)).at(-30, 0),
    k.spoon(teaLeaves(30, 28)).at(70, 85, 28, 1.3),
    k.sieve().at(-380, 205, 130, 0.42),
    k.steam().at(-50, -90),
  ),
  k.group(k.hob('medium', 'butter'), loweringEggs(5, 'brown')),
  k.group(
    k.tiles('rose'),
    iceBath(
      'blue',
      k.egg().at(-125, -50, 15, 0.8),
      k.egg().at(-95, 85, -40, 0.8),
      k.egg().at(25, 135, 80, 0.8),
    ).size(1.08),
    brewJug.at(65, -55, 140, 0.85),
  ),
  k.group(
    k.table('teal'),
    k.cloth('sand').at(0, 0, 84, 1.1),
    crazed('#dfa470').at(-185, 10, -16, 1.3),
    crazed('#dfa470').at(5, 20, 6, 1.6),
    k.egg().at(195, 85, 22, 1.2),
    k.spoon().at(75, -85, -22, 1.25),
  ),
  k.group(k.fridge(), steepingBag('blue', BREW, crazed('#c48a52')).turn(18)),
  k.group(
    k.table('sage'),
    k.plate(
      'white',
      crazed(STAINED_SHELL).at(-135, -50, -20, 1.1),
      marbled.at(130, -45, 22, 1.25),
      marbled.at(-5, 50, 0, 1.35),
      shellFlakes(STAINED_SHELL).at(110, 135, -30),
      shellFlakes(STAINED_SHELL).at(-10, -145),
    ),
  ),
];
