import { format } from 'node:util';

const complaints = [];

/** React's stacks run to a hundred lines, and would bury the message. */
const LINES_KEPT = 6;

export function watchConsole() {
  console.error = console.warn = (...values) =>
    void complaints.push(
      format(...values)
        .split('\n', LINES_KEPT)
        .join('\n'),
    );
}

/** The errors and warnings so far. Any that a test leaves untaken fail it. */
export const takeComplaints = () => complaints.splice(0);
