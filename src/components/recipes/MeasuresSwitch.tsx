import type { ViewProps } from 'react-native';
import { kitchen, useSaved } from '@/application/kitchen';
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
      onChange={(chosen) => kitchen.setSettings({ measures: chosen })}
      title={(system) => t(`recipe.systems.${system}`)}
      style={style}
    />
  );
}
