import { t } from '@/i18n';
import type { SessionState } from '../session';
import { LOSS_KINDS, type Loss } from './state';

type Storage = Pick<SessionState, 'storageFault' | 'hasNewerLog' | 'hasRecovered'>;

/** Stays until its cause has gone. */
export const faultText = ({ storageFault }: Storage) =>
  storageFault && t(`storage.${storageFault}`);

/** What was lost, hidden or brought back, until the cook dismisses it. Empty if there is nothing. */
export function reportText({ hasNewerLog, hasRecovered }: Storage, losses: Loss[]) {
  const lost = LOSS_KINDS.flatMap((kind) => {
    const ofKind = losses.filter((loss) => loss.kind === kind);
    const count = ofKind.reduce((sum, loss) => sum + loss.count, 0);
    return ofKind.length ? t(`storage.lost.${kind}`, { count }) : [];
  });
  const wasSetAside = losses.some(({ kind }) => kind !== 'logMissing' && kind !== 'counts');
  return [
    ...lost,
    wasSetAside && t('storage.setAside'),
    hasNewerLog && t('storage.newerLog'),
    hasRecovered && t('storage.recovered'),
  ]
    .filter(Boolean)
    .join(' ');
}

export function saveFailedText({ storageFault, hasNewerLog }: Storage) {
  if (storageFault === 'unreadable') return t('storage.saveFailed.unreadable');
  const isNewer = storageFault === 'newer' || hasNewerLog;
  return t(isNewer ? 'storage.saveFailed.newer' : 'storage.saveFailed.full');
}
