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

export const steps = [];
