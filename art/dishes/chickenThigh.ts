import * as k from '../kit';

export const CHICKEN = { raw: '#eeab9c', poached: '#efd2a2', glazed: '#c98438' };

/** Boneless and skinless, about 200 by 140. */
export const chickenThigh = (colour: string) =>
  k
    .shape(
      'M-104 22C-96-14-70-30-44-42C-10-56 10-80 56-70C96-62 108-24 96 4C104 40 70 74 30 62C6 52-14 64-44 58C-70 54-108 52-104 22Z',
      colour,
    )
    .mottle(k.mix(colour, '#a8483a', 0.3), 40, 0.4, 0.6)
    .coat(
      k.line('M-84 22Q-10-6 70-48M-20 50Q30 14 92 4', k.darker(colour, 0.25), 4).blur(2),
      k.line('M-50 14Q0-2 40-24M40 62Q84 60 96 20M-100 20Q-84-18-50-36', '#fff3e2b0', 7).blur(3),
    )
    .puff(11, k.darker(colour, 0.5))
    .wet(40, 0.4)
    .shadow(5);

export const chickenPieces = (colour: string, count: number, area: k.Area) =>
  k
    .scatter(
      count,
      area,
      k
        .blob(27, colour, 0.26, 9)
        .stretch(1.25, 0.9)
        .coat(k.row(4, 13, k.line('M-5-26Q4 0-3 26', `${k.lighter(colour, 0.6)}40`, 2))),
    )
    .mottle(k.darker(colour, 0.22), 22, 0.35, 0.6)
    .puff(5, k.darker(colour, 0.5))
    .gloss(5, 0.5)
    .shadow(3, k.darker(colour, 0.7));
