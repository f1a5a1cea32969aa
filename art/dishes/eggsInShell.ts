import * as k from '../kit';

/** A saucepan of eggs on the boil, with the last one going in on a slotted spoon. */
export function loweringEggs(count: number, shell: k.Shell) {
  const egg = k.egg(shell).size(0.84);
  const sunk = k.times(count - 1, (index) =>
    k
      .group(k.ripples(74), egg)
      .at(...k.polar(128, 210 + (index - (count - 2) / 2) * 64), index * 67),
  );
  return k.group(
    k.saucepan(k.water('boiling'), ...sunk),
    k.slottedSpoon(egg.turn(20)).at(80, 55, 28),
  );
}

export const iceBath = (tone: k.Tone, ...contents: k.Part[]) =>
  k.bowl(tone, k.water(), k.ice(18, 195), ...contents, k.ring(4, 182, k.ice(1, 5)));

export const shellFlakes = (colour = '#dfa470') => k.chunks(colour, 10, [70, 34], 10);

const BAG = 'M-190-215H190Q178-20 196 130Q204 215 110 218H-110Q-204 215-196 130Q-178-20-190-215Z';

/** A zip-top bag of eggs under a dark liquid, standing in a bowl. */
export const steepingBag = (tone: k.Tone, brew: string, egg: k.Part) =>
  k.group(
    k.bowl(tone),
    k
      .shape(BAG, '#d9e8ec')
      .coat(
        k.blob(186, brew, 0.04, 12).stretch(1.08, 0.92).at(0, 50),
        k.cluster(4, 92, egg.size(0.92)).stretch(1.08, 0.95).at(0, 50),
        k.blob(180, `${brew}30`, 0.04).at(0, 50),
        k.line('M-190-190H190', '#2f7fc0', 10),
        k.line('M-190-172H190', '#d8484a', 5),
        k
          .line(
            'M-150-140Q-165-20-140 90M140-145L105-60M-60-150L-30-95M165 40Q170 150 90 190',
            '#ffffff90',
            7,
          )
          .blur(2.5),
      )
      .wet(80, 0.3)
      .puff(4, '#4a6a78')
      .shadow(7)
      .at(0, -12, -8, 0.94),
  );
