export type Result<Value, Fault> = { ok: true; value: Value } | { ok: false; fault: Fault };

export const accept = <Value>(value: Value) => ({ ok: true, value }) as const;
export const refuse = <const Fault>(fault: Fault) => ({ ok: false, fault }) as const;
