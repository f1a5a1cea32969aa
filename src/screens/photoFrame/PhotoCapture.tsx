import { CameraView } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { kitchen } from '@/application/kitchen';
import { Button } from '@/components/common/Button';
import { Dock } from '@/components/layout/Dock';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { frames } from '@/content/frames';
import { t } from '@/i18n';
import { radius } from '@/theme';
import { Compositor } from './Compositor';
import { Framed, framedStyles, ShotImage, type Shot } from './Framed';
import { FramePicker } from './FramePicker';

const reportCameraFault = () => kitchen.toasts.show(t('photo.cameraFailed'), 'error');

export function PhotoCapture({ onAttached }: { onAttached: () => void }) {
  const camera = useRef<CameraView>(null);
  const [frame, setFrame] = useState(frames[0]);
  const [canShoot, setCanShoot] = useState(false);
  const [shot, setShot] = useState<Shot | null>(null);
  const [isSaving, setSaving] = useState(false);

  const shotUri = shot?.uri;
  useEffect(() => (shotUri ? () => kitchen.photoDraft.discardShot(shotUri) : undefined), [shotUri]);

  async function shoot() {
    setCanShoot(false);
    const picture = await camera.current?.takePictureAsync({ quality: 0.9 }).catch(() => null);
    if (picture) setShot({ uri: picture.uri, quarterTurns: 0 });
    else reportCameraFault();
    setCanShoot(true);
  }

  async function attach(uri: string | null) {
    if (uri) {
      await kitchen.photoDraft.saveAndAttach(uri, frame.id);
      return onAttached();
    }
    setSaving(false);
    kitchen.toasts.show(t('photo.frameFailed'), 'error');
  }

  const actions = shot ? (
    <>
      <Button
        variant="outlined"
        grow={1}
        title={t('photo.retake')}
        disabled={isSaving}
        onPress={() => setShot(null)}
      />
      <Button
        variant="outlined"
        grow={1}
        repeatable
        title={t('photo.turn')}
        disabled={isSaving}
        onPress={() => setShot({ ...shot, quarterTurns: (shot.quarterTurns + 1) % 4 })}
      />
      <Button
        grow={9}
        title={t('photo.saveToPhotos')}
        disabled={isSaving}
        onPress={() => setSaving(true)}
      />
    </>
  ) : (
    <Button
      grow={1}
      icon="camera-outline"
      title={t('photo.take')}
      disabled={!canShoot}
      onPress={shoot}
    />
  );

  return (
    <Screen title={t('photo.title')} dock={<Dock>{actions}</Dock>}>
      {shot && isSaving && <Compositor shot={shot} frame={frame} onDone={attach} />}
      <Page>
        <Framed frame={frame} style={styles.preview}>
          {/* The camera runs on under a shot, so that a retake never starts on a dark first frame. */}
          <CameraView
            ref={camera}
            facing="back"
            onCameraReady={() => setCanShoot(true)}
            onMountError={reportCameraFault}
            style={framedStyles.layer}
          />
          {shot && <ShotImage shot={shot} />}
        </Framed>
        <FramePicker chosen={frame} onChoose={isSaving ? () => {} : setFrame} />
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({ preview: { borderRadius: radius.card } });
