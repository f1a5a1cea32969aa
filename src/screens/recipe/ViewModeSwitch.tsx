import type { StyleProp, ViewStyle } from 'react-native';
import { kitchen, useSaved } from '@/application/kitchen';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { VIEW_MODES } from '@/domain/scaling/options';
import { t } from '@/i18n';

interface Props {
  beforeChange?: () => void;
  style?: StyleProp<ViewStyle>;
}

export const ViewModeSwitch = ({ beforeChange, style }: Props) => (
  <SegmentedControl
    label={t('recipe.viewMode')}
    values={VIEW_MODES}
    value={useSaved(({ settings }) => settings.viewMode)}
    onChange={(viewMode) => {
      beforeChange?.();
      kitchen.setSettings({ viewMode });
    }}
    title={(mode) => t(`recipe.viewModes.${mode}`)}
    style={style}
  />
);
