export const isoTime = (epochMs: number) => new Date(epochMs).toISOString();
