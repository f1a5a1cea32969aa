import * as k from '../../kit';

const SNOW = '#fffdf8';
const SHADE = '#b0906a';

const coil = (path: string) => k.shape(path, SNOW).puff(7, SHADE, 0.5).shadow(2.5, SHADE, 0.45);

/** Seen a little from the front, so that its twisted peak shows. */
const peak = k.group(
  coil('M-86 34C-92-4-40-20 0-20S94-4 86 38C78 88-78 90-86 34Z'),
  coil('M-78 22C-84-14-30-34 20-36C60-38 78-22 72-2C60 40-66 72-78 22Z'),
  coil('M-60-8C-62-36-24-48 14-52C44-56 56-46 50-30C38 4-54 34-60-8Z'),
  coil('M-36-36C-34-62 4-62 4-82C4-90-2-96-8-100C22-100 38-72 28-52C16-28-36-10-36-36Z'),
  k.line('M-58 62Q10 72 66 36M-52 30Q6 30 50-4M-38-4Q0-4 30-30', SHADE, 2).blur(1.2).fade(0.35),
);
const meringue = peak.shadow(7);

export const dish = k.group(
  k.table('butter'),
  k.cloth('white', 'plain').at(280, 140, 15),
  k.plate(
    'teal',
    meringue.at(-72, -135, -8, 0.92),
    meringue.at(88, -128, 8, 0.92),
    meringue.at(-158, 5, -10, 0.92),
    meringue.at(162, 15, 10, 0.92),
    meringue.at(2, -8, 0, 1.05),
    meringue.at(-78, 135, -5),
    meringue.at(92, 138, 6),
  ),
  meringue.at(-365, 185, -12, 0.9),
  k.chunks(SNOW, 9, 50, 7).at(-330, 285),
  k.pinchBowl('sky').at(-365, -190),
);

const beater = k
  .group(
    k.line('M60 0C20-52-46-44-46 0S20 52 60 0H200M60 0C20-18-46-16-46 0S20 18 60 0', '#85898a', 7),
  )
  .gloss(2);

const handMixer = k
  .group(
    k.grid(1, 2, 0, 72, beater),
    k.box(270, 150, 56, k.TONES.red).puff(14).gloss(10, 0.6).at(315, 0),
    k.box(190, 44, 22, k.TONES.cream).puff(6).shadow(6).at(335, 0),
    k.box(30, 22, 6, '#33302f').at(272, 0),
  )
  .shadow(12);

const linedTray = (...contents: k.Part[]) =>
  k.bakingTray(k.paper(640, 420).mottle('#dcc090', 400, 1, 0.7), ...contents);
const batch = linedTray(k.grid(3, 2, 190, 190, meringue.size(0.88)).at(0, 6)).size(0.92);
const stiff = k.whipped(SNOW, 210);

export const steps = [
  k.group(
    k.table('teal'),
    linedTray().at(390, -10, 96, 0.8),
    k.glassBowl(k.puddle('#fbf3d0', 175).fade(0.7), k.bubbles(20, 150), k.rawWhite(160)).at(-55, 0),
    k.lemonHalf().at(-365, -200),
    k.shells().at(-350, 235, 15, 0.8),
  ),
  k.group(
    k.tiles('sky'),
    k.glassBowl(
      k.blob(195, '#fdf9ea', 0.06, 18).rough(20, 0.25).puff(14, SHADE).shadow(4),
      k.ring(18, 185, k.bubbles(5, 18, 9)),
      k.swirl(150, '#d9c7a1'),
    ),
    handMixer.at(20, 10, 22),
  ),
  k.group(
    k.table('clay'),
    k.glassBowl(stiff),
    handMixer.at(-45, 45, 155),
    k.salt(70, 46).at(55, -50),
    k.spoon(k.heap('#ffffff', 32).stretch(1.25, 0.95)).at(125, -95, -28, 1.3),
    k.pinchBowl('blue').at(355, 170, 0, 1.1),
  ),
  k.group(
    k.table('slate'),
    k.glassBowl(stiff, peak.shadow(6, SHADE).at(-35, -15, 0, 1.5)),
    handMixer.at(150, 110, 25, 0.9),
    k.smallBowl('white', k.liquid('#6a3412')).at(-360, -180, 0, 0.75),
  ),
  k.group(
    k.table('sage'),
    linedTray(
      k.row(3, 190, meringue.size(0.88)).at(0, -90),
      k.row(2, 190, meringue.size(0.88)).at(-95, 102),
    ).size(0.92),
    k.spoon().at(205, 45, -20, 1.15),
    k.spoon(peak.shadow(3).size(0.5)).at(165, 105, 30, 1.15),
  ),
  k.group(k.oven(), batch),
  k.group(k.oven().mottle('#23262e', 400, 1.5, 0.86), batch.turn(-6)),
];
