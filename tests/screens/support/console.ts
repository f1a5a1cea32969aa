import { format } from 'node:util';

const complaints = [];

export function watchConsole() {
  console.error = console.warn = (...values) => void complaints.push(format(...values));
}

/** The errors and warnings so far. Any that a test leaves untaken fail it. */
export const takeComplaints = () => complaints.splice(0);
