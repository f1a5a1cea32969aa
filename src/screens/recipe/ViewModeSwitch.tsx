import { app, useSaved } from '@/application/app';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { VIEW_MODES } from '@/domain/scaling/options';
import { t } from '@/i18n';

export const ViewModeSwitch = () => (
  <SegmentedControl
    label={t('recipe.viewMode')}
    values={VIEW_MODES}
    value={useSaved(({ settings }) => settings.viewMode)}
    onChange={(viewMode) => app.setSettings({ viewMode })}
    title={(mode) => t(`recipe.viewModes.${mode}`)}
  />
);
