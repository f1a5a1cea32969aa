/** Carries calls to the system slowly and out of order, losing some before they land and some after. */
export function unreliableCarrier(dice, clockOf) {
  let rolls = 0;
  const roll = () => dice[rolls++ % dice.length];
  const underWay = new Set();

  const carrier = {
    failing: true,

    carry: (call) =>
      new Promise((resolve, reject) => {
        const fate = carrier.failing ? roll() % 10 : 9;
        underWay.add(call);
        clockOf().after(roll(), () => {
          underWay.delete(call);
          if (fate === 0) return reject(new Error('Lost on the way there'));
          const answer = call();
          clockOf().after(roll(), () =>
            fate === 1 ? reject(new Error('Lost on the way back')) : resolve(answer),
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
