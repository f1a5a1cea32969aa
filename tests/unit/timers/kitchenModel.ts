/** What the timers should be, worked out in plain numbers with none of the app's code. */
export function kitchenModel(now) {
  const timers = new Map();
  const model = { timers, boiledRuns: 0 };

  const run = (seconds) => ({ state: 'running', end: now() + seconds * 1000, left: null });

  model.advanceTimer = () => {
    for (const [id, timer] of timers) {
      if (timer.state === 'running' && timer.end <= now())
        timers.set(id, { ...timer, state: 'ringing', rang: true });
    }
  };

  model.start = (id, seconds, recipeId, isEgg) =>
    timers.set(id, { seconds, recipeId, isEgg, rang: false, ...run(seconds) });

  model.move = (id, move) => {
    const timer = timers.get(id);
    const { state, end, left } = timer;
    const change = (fields) => timers.set(id, { ...timer, ...fields });
    const ends = move === 'close' || (move === 'stop' && state === 'ringing');
    if ((ends || move === 'restart') && timer.rang && timer.isEgg && !timer.paid)
      model.boiledRuns++;

    if (ends) timers.delete(id);
    else if (move === 'restart') change({ ...run(timer.seconds), rang: false, paid: false });
    else if (move === 'pause' && state === 'running')
      change({ state: 'paused', end: null, left: Math.ceil((end - now()) / 1000) });
    else if (move === 'resume' && state === 'paused') change(run(left));
    else if (move === 'extend' && state === 'running') change({ end: end + 60_000 });
    else if (move === 'extend' && state === 'paused') change({ left: left + 60 });
    else if (move === 'extend') change(run(60));
  };

  model.setTime = (id, seconds) => {
    const timer = timers.get(id);
    // A countdown moves by whole seconds, so that a pot's eggs stay as far apart as they were.
    const end =
      timer.state === 'ringing'
        ? run(seconds).end
        : timer.end + (seconds - Math.ceil((timer.end - now()) / 1000)) * 1000;
    timers.set(id, {
      ...timer,
      ...(timer.state === 'paused' ? { left: seconds } : { state: 'running', end }),
    });
  };

  model.finish = (recipeId) => {
    for (const [id, timer] of timers) if (timer.recipeId === recipeId) model.move(id, 'close');
  };

  return model;
}
