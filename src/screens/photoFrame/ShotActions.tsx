import { Button } from '@/components/common/Button';
import { t } from '@/i18n';

interface Props {
  disabled: boolean;
  onRetake: () => void;
  onTurn: () => void;
  onSave: () => void;
}

export const ShotActions = ({ disabled, onRetake, onTurn, onSave }: Props) => (
  <>
    <Button
      variant="outlined"
      grow={1}
      title={t('photo.retake')}
      disabled={disabled}
      onPress={onRetake}
    />
    <Button
      variant="outlined"
      grow={1}
      repeatable
      title={t('photo.turn')}
      disabled={disabled}
      onPress={onTurn}
    />
    <Button grow={9} title={t('photo.saveToPhotos')} disabled={disabled} onPress={onSave} />
  </>
);
