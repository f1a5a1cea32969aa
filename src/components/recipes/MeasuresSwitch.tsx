import type { ViewProps } from 'react-native';
import { app, useSaved } from '@/application/app';
import { MEASURES } from '@/domain/scaling/options';
import { t } from '@/i18n';
import { SegmentedControl } from '../common/SegmentedControl';

export function MeasuresSwitch({ style }: Pick<ViewProps, 'style'>) {
  const measures = useSaved(({ settings }) => settings.measures);
  return (
    <SegmentedControl
      label={t('recipe.measures')}
      values={MEASURES}
      value={measures}
      onChange={(chosen) => app.setSettings({ measures: chosen })}
      title={(system) => t(`recipe.systems.${system}`)}
      style={style}
    />
  );
}
