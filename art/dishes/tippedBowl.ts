import * as k from '../kit';

/** Pours from the upper left, and its stream lands at the origin. */
export const tippedBowl = (tone: k.Tone, colour: string, ...contents: k.Part[]) =>
  k
    .group(
      k
        .bowl(
          tone,
          k
            .shape(
              'M232-34C150-70 130-170 10-170A160 170 0 0 0 10 170C130 170 150 70 232 34Z',
              colour,
            )
            .puff(10, k.darker(colour), 0.3),
          ...contents,
        )
        .at(-225, 0, 0, 0.46),
      k.pour(colour, [-122, 0], [0, 0], 20),
    )
    .turn(36);
