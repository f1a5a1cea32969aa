const FATES = [
  'lost on the way there',
  'lost on the way back',
  'never arrives',
  'never answered',
  'arrives after it was given up',
];
const ONE_IN = 20;
const LATE_MS = 4000;

/** Carries calls to the system slowly and out of order, and one in four meets one of the fates. */
export function unreliableCarrier(dice, clockOf) {
  let rolls = 0;
  const roll = () => dice[rolls++ % dice.length];
  const underWay = new Set<() => unknown>();

  const carrier = {
    failing: true,

    carry: (call) =>
      new Promise((resolve, reject) => {
        const fate = carrier.failing ? FATES[roll() % ONE_IN] : undefined;
        if (fate === 'never arrives') return;
        underWay.add(call);
        const delay = fate === 'arrives after it was given up' ? LATE_MS + roll() * 50 : roll();
        clockOf().after(delay, () => {
          underWay.delete(call);
          if (fate === 'lost on the way there') return reject(new Error(fate));
          const answer = call();
          if (fate === 'never answered') return;
          clockOf().after(roll(), () =>
            fate === 'lost on the way back' ? reject(new Error(fate)) : resolve(answer),
          );
        });
      }),

    /** When the app dies, a call that was under way may still land. */
    cutOff() {
      for (const call of underWay) if (roll() % 2) call();
      underWay.clear();
    },
  };
  return carrier;
}
