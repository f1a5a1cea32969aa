import * as k from '../kit';

const stitches = k.row(15, 34, k.box(2, 520, 0, '#ffffff50'));

/** A quilted mitten, with its cuff to the right. */
export const ovenGlove = (tone: k.Tone) =>
  k
    .shape(
      'M170-54L70-58C50-112-10-122-14-94C-14-78 6-68 8-56C-110-76-118 70-10 68L170 56Z',
      k.TONES[tone],
    )
    .coat(stitches.turn(45), stitches.turn(-45), k.box(34, 130, 0, k.TONES.cream).at(156, 0))
    .puff(9, '#2e1608', 0.35)
    .shadow(10);
