import { soonestFirst, type Timer } from './timer';

/**
 * The rows of the ringing bar after a change. A stopped row keeps its place until the last is
 * stopped, unless an alarm that did not fit takes it. The timer `exceptId` gets no new row.
 */
export function nextAlarmRows(before: Timer[], ringing: Timer[], most: number, exceptId?: string) {
  const current = (row: Timer) => ringing.find(({ id }) => id === row.id);
  const rows = before.slice(0, most).map((row) => current(row) ?? row);
  for (const timer of soonestFirst(ringing)) {
    if (timer.id === exceptId || rows.includes(timer)) continue;
    const index = rows.length < most ? rows.length : rows.findIndex((row) => !current(row));
    if (index >= 0) rows[index] = timer;
  }
  return rows.some(current) ? rows : [];
}
