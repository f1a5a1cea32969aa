import { useKeepAwake } from '@/application/device';

export function StayAwake() {
  useKeepAwake();
  return null;
}
