import { kitchen, useSaved } from '@/application/kitchen';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { VIEW_MODES } from '@/domain/scaling/options';
import { t } from '@/i18n';

export const ViewModeSwitch = () => (
  <SegmentedControl
    label={t('recipe.viewMode')}
    values={VIEW_MODES}
    value={useSaved(({ settings }) => settings.viewMode)}
    onChange={(viewMode) => kitchen.setSettings({ viewMode })}
    title={(mode) => t(`recipe.viewModes.${mode}`)}
  />
);
