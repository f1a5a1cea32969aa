import type { ZodMiniType } from 'zod/mini';
import type { KitchenServices } from '@/services/types';
import type { Session } from '../session';

export const FORMAT_VERSION = 1;

export class NewerFormatError extends Error {}

export const encode = (content: object) => JSON.stringify({ version: FORMAT_VERSION, ...content });

function parseJson(text: string): { version?: unknown } | null {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * Returns a decoder of stored entries. A damaged entry is moved aside whole and gives null.
 * One from a newer release stays in place for that release, and throws.
 */
export const createDecoder =
  ({ storage, clock }: KitchenServices, session: Session) =>
  async <Content>(key: string, text: string, schema: ZodMiniType<Content>) => {
    const stored = parseJson(text);
    if (Number(stored?.version) > FORMAT_VERSION) throw new NewerFormatError();
    const content = stored?.version === FORMAT_VERSION ? schema.safeParse(stored).data : undefined;
    if (content) return content;

    await storage.set(`set-aside/${clock.now()}/${key}`, text);
    await storage.remove(key);
    session.setState({ setAside: true });
    return null;
  };
