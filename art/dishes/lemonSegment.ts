import * as k from '../kit';

/** A wedge lying on its side, 130 long, with its peel at the bottom. */
export const lemonSegment = k
  .group(
    k.shape('M-66-16Q0-26 66-16C58 52-58 52-66-16Z', '#f6c91c'),
    k.shape('M-60-17Q0-26 60-17C52 43-52 43-60-17Z', '#fdf6d2'),
    k.shape('M-54-17Q0-25 54-17C46 35-46 35-54-17Z', '#f9e067').wet(12, 0.6),
    k.line('M0-19L-40 10M0-19L-15 22M0-19L15 22M0-19L40 10', '#fdf6d2', 2.2),
  )
  .puff(3, '#b97a00')
  .shadow(6);
