import type { CameraView } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { kitchen } from '@/application/kitchen';
import { Button } from '@/components/common/Button';
import { Dock } from '@/components/layout/Dock';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { frames } from '@/content/frames';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { radius } from '@/theme';
import { useIsCameraAllowed } from './cameraAccess';
import { CameraFaultPage, type CameraFault } from './CameraFaultPage';
import { Compositor } from './Compositor';
import { Framed, ShotImage, type Shot } from './Framed';
import { FramePicker } from './FramePicker';
import { LeaveGuard } from './LeaveGuard';
import { ShotActions } from './ShotActions';
import { useIsInView } from './useIsInView';
import { Viewfinder } from './Viewfinder';

/** Leaves the frames in view on a wide screen. */
const PREVIEW_SHARE_OF_HEIGHT = 0.5;

export default function PhotoCapture({ navigation, route }: ScreenProps<'PhotoFrame'>) {
  const { id } = route.params;
  const { height } = useWindowDimensions();
  const camera = useRef<CameraView>(null);
  const [frame, setFrame] = useState(frames[0]);
  const [isReady, setReady] = useState(false);
  const [isShooting, setShooting] = useState(false);
  const [shot, setShot] = useState<Shot | null>(null);
  const [stage, setStage] = useState<'choosing' | 'saving' | 'attached'>('choosing');
  const [startFault, setStartFault] = useState<CameraFault | null>(null);
  const isAllowed = useIsCameraAllowed();
  const isInView = useIsInView();
  const fault = isAllowed === false ? 'refused' : startFault;

  const shotUri = shot?.uri;
  useEffect(() => (shotUri ? () => kitchen.drafts.discardShot(shotUri) : undefined), [shotUri]);
  // Leaving waits for a render, in which the guard is lifted.
  useEffect(() => {
    if (stage === 'attached' && isInView) navigation.popTo('LogEntry', { id });
  }, [stage, isInView, navigation, id]);

  async function shoot() {
    setShooting(true);
    const picture = await camera.current?.takePictureAsync({ quality: 0.9 }).catch(() => null);
    if (picture) setShot({ uri: picture.uri, quarterTurns: 0 });
    else kitchen.toasts.show(t('photo.cameraFailed'), 'error');
    setShooting(false);
  }

  async function attach(uri: string | null) {
    if (uri && (await kitchen.drafts.attachPhoto(id, uri, frame.id))) return setStage('attached');
    setStage('choosing');
    kitchen.toasts.show(t(uri ? 'photo.keepFailed' : 'photo.frameFailed'), 'error');
  }

  if (fault && !shot) {
    return (
      <Screen title={t('photo.title')}>
        <CameraFaultPage fault={fault} onRetry={() => setStartFault(null)} />
      </Screen>
    );
  }

  const actions = shot ? (
    <ShotActions
      disabled={stage !== 'choosing'}
      onRetake={() => setShot(null)}
      onTurn={() => setShot({ ...shot, quarterTurns: (shot.quarterTurns + 1) % 4 })}
      onSave={() => setStage('saving')}
    />
  ) : (
    <Button
      grow={1}
      icon="camera-outline"
      title={t('photo.take')}
      disabled={!isReady || isShooting}
      onPress={shoot}
    />
  );

  return (
    <Screen title={t('photo.title')} dock={<Dock>{actions}</Dock>}>
      {shot && stage === 'saving' && <Compositor shot={shot} frame={frame} onDone={attach} />}
      <Page>
        <Framed
          frame={frame}
          style={[styles.preview, { maxWidth: height * PREVIEW_SHARE_OF_HEIGHT }]}
        >
          {/* The camera runs on under a shot, so that a retake never starts on a dark first frame. */}
          {isAllowed && !fault && isInView && (
            <Viewfinder ref={camera} onReadyChange={setReady} onFault={setStartFault} />
          )}
          {shot && <ShotImage shot={shot} />}
        </Framed>
        <FramePicker chosen={frame} onChoose={stage === 'choosing' ? setFrame : () => {}} />
      </Page>
      <LeaveGuard active={shot !== null && stage !== 'attached'} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { width: '100%', alignSelf: 'center', borderRadius: radius.card },
});
