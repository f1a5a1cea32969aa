import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { retryPictures, useHasGivenUp } from '@/application/pictures';
import { Button } from '@/components/common/Button';
import { Picture } from '@/components/common/Picture';
import { t } from '@/i18n';
import { makeStyles } from '@/theme';

/** Once its download has given up, the whole placeholder is a Retry button. */
export function RecipePicture(props: ComponentProps<typeof Picture>) {
  const styles = useStyles();
  const hasGivenUp = useHasGivenUp(props.imageKey);
  if (!hasGivenUp) return <Picture {...props} />;
  return (
    <View style={[styles.placeholder, props.style]}>
      <Button
        variant="plain"
        inBar
        title={t('common.retry')}
        aria-label={t('recipe.retryPicture')}
        onPress={retryPictures}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({ placeholder: { backgroundColor: colors.track } }));
