import type { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { app, useSaved } from '@/application/app';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { usePhotoUri } from '@/components/common/usePhotoUri';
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
import { Framed, ShotImage } from './Framed';
import { FramePicker } from './FramePicker';
import { ShotActions } from './ShotActions';
import { useIsInView } from './useIsInView';
import { Viewfinder } from './Viewfinder';

/** Leaves the frames in view on a wide screen. */
const PREVIEW_SHARE_OF_HEIGHT = 0.5;

/** Without `imageType` a browser gives a PNG. */
const SHOT_OPTIONS = { quality: 0.9, imageType: 'jpg' } as const;

export default function PhotoCapture({ navigation, route }: ScreenProps<'PhotoFrame'>) {
  const { id } = route.params;
  const { height } = useWindowDimensions();
  const camera = useRef<CameraView>(null);
  const [frame, setFrame] = useState(frames[0]);
  const [isReady, setReady] = useState(false);
  const [stage, setStage] = useState<'choosing' | 'retaking' | 'shooting' | 'saving'>('choosing');
  const [quarterTurns, setQuarterTurns] = useState(0);
  const [cameraFault, setCameraFault] = useState<CameraFault | null>(null);
  const isAllowed = useIsCameraAllowed();
  const isInView = useIsInView();
  const fault = isAllowed === false ? 'refused' : cameraFault;

  // A shot belongs to the draft from the moment that it is taken, so leaving loses nothing.
  const photo = useSaved(({ drafts }) => drafts[id]?.photo);
  const uri = usePhotoUri(photo?.frameId ? undefined : photo?.name);
  const shot = uri && stage !== 'retaking' && stage !== 'shooting' ? { uri, quarterTurns } : null;

  async function shoot() {
    setStage('shooting');
    const picture = await camera.current?.takePictureAsync(SHOT_OPTIONS).catch(() => null);
    if (!picture) app.toasts.show(t('photo.cameraFailed'), 'error');
    else if (await app.drafts.attachPhoto(id, picture.uri, null)) setQuarterTurns(0);
    setStage('choosing');
  }

  async function attach(framedUri: string | null) {
    if (!framedUri) app.toasts.show(t('photo.frameFailed'), 'error');
    const isAttached = framedUri && (await app.drafts.attachPhoto(id, framedUri, frame.id));
    setStage('choosing');
    if (isAttached && navigation.isFocused()) navigation.popTo('LogEntry', { id });
  }

  if (fault && !shot) {
    return (
      <Screen title={t('photo.title')}>
        <CameraFaultPage fault={fault} onRetry={() => setCameraFault(null)} />
      </Screen>
    );
  }

  const actions = shot ? (
    <ShotActions
      disabled={stage !== 'choosing'}
      onRetake={() => setStage('retaking')}
      onTurn={() => setQuarterTurns((quarterTurns + 1) % 4)}
      onSave={() => setStage('saving')}
    />
  ) : (
    <Button
      grow={1}
      icon="camera-outline"
      title={t('photo.take')}
      disabled={!isReady || uri === undefined || stage === 'shooting' || stage === 'saving'}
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
            <Viewfinder ref={camera} onReadyChange={setReady} onFault={setCameraFault} />
          )}
          {shot && <ShotImage shot={shot} />}
        </Framed>
        <FramePicker chosen={frame} onChoose={stage === 'saving' ? () => {} : setFrame} />
        {shot && <Text variant="caption">{t('photo.shotKept')}</Text>}
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { width: '100%', alignSelf: 'center', borderRadius: radius.card },
});
