import { createPictures } from '@/application/pictures/createPictures';
import type { PictureCatalogue } from '@/domain/pictures/catalogue';
import type { ImageAsset } from '@/domain/pictures/imageAsset';
import type { ImageSource } from '@/services/images/types';
import { manualClock } from '../../doubles/manualClock';
import { manualNetwork } from '../../doubles/manualNetwork';
import { memoryStorage } from '../../doubles/memoryStorage';

/** One run of the app. Give the next one the same source and storage for a relaunch. */
export function launch<Source extends ImageSource>(
  catalogue: PictureCatalogue,
  imageSource: Source,
  { storage = memoryStorage(), online = true } = {},
) {
  const clock = manualClock();
  const network = manualNetwork(online);
  const pictures = createPictures({ imageSource, clock, network, storage }, catalogue);
  return {
    pictures,
    imageSource,
    clock,
    network,
    storage,
    status: () => pictures.status.getState(),
    savedRecord(key: string) {
      const { assets }: { assets: ImageAsset[] } = JSON.parse(
        storage.entries.get('pictures') ?? '',
      );
      return assets.find((asset) => asset.key === key);
    },
  };
}
