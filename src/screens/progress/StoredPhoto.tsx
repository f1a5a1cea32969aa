import { useEffect, useState } from 'react';
import { kitchen } from '@/application/kitchen';
import { Photo } from '@/components/common/Photo';

export function StoredPhoto({ name }: { name: string }) {
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    const opening = kitchen.log.openPhoto(name).catch(() => null);
    void opening.then((photo) => setUri(photo?.uri));
    return () => void opening.then((photo) => photo?.release());
  }, [name]);
  return <Photo uri={uri} />;
}
