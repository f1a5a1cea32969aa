import { cannedImageSource } from '../../doubles/cannedImageSource';
import { manualNetwork } from '../../doubles/manualNetwork';
import { testPhone } from '../../doubles/testPhone';

/** Everything that outlives a launch: the shared doubles, and what only screens ask of a phone. */
export function newPhone({ stored = [], region = 'GB', online = true, ...display }) {
  const entries = new Map(stored.map(({ name, value }) => [name, value]));
  const { backupFiles, clock, system, storage, photoStore, stats, sound } = testPhone({ entries });
  let lastId = 0;

  const phone = {
    backupFiles,
    clock,
    system,
    storage,
    photoStore,
    stats,
    sound,
    network: manualNetwork(online),
    imageSource: cannedImageSource(),
    display: { width: 390, height: 844, fontScale: 1, colorScheme: 'light', ...display },
    inFront: true,
    /** `answer` is what the cook says when asked. Drawing the preview throws `fault`, if set. */
    camera: {
      permission: 'undetermined',
      answer: 'granted',
      fault: null,
      isBusy: false,
      previews: 0,
      shots: 0,
    },
    photos: { answer: 'saved', saved: [] },
    /** For each picture that was captured from a view, the sources of the images in it. */
    captures: new Map(),
    shared: [],
    announced: [],
    settingsOpened: 0,
    wakeLocks: 0,

    /** What stands in for `@/services` during one launch. */
    services: (appState) => ({
      alerts: system.connect(undefined, { openSettings: async () => void phone.settingsOpened++ }),
      backupFiles: phone.backupFiles,
      clock,
      device: {
        uuid: () => `id-${++lastId}`,
        region: () => region,
        needsHomeScreen: () => false,
        uses24HourClock: () => true,
        share: async (text) => (phone.shared.push(text), 'shared'),
      },
      imageSource: phone.imageSource,
      keepAppOffline() {},
      keepAwake() {
        phone.wakeLocks++;
        return () => void phone.wakeLocks--;
      },
      network: phone.network,
      persistStorage() {},
      photoLibrary: {
        async save(uri) {
          if (phone.photos.answer === 'saved') phone.photos.saved.push(uri);
          return phone.photos.answer;
        },
      },
      photoStore,
      appState,
      sound: {
        prepare() {},
        setSounding: (on) => (sound.sounding = on),
        setVibrating: (on) => (sound.vibrating = on),
      },
      stats,
      storage,
    }),
  };
  return phone;
}
