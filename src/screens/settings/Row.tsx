import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { layout, makeStyles, spacing, useSurfaces } from '@/theme';

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  children?: ReactNode;
}

export function Row({ icon, title, detail, children }: Props) {
  const styles = useStyles();
  const surfaces = useSurfaces();
  return (
    <View style={[surfaces.card, layout.wrap, styles.row]}>
      <View style={[layout.row, styles.text]}>
        <Icon name={icon} />
        <View style={layout.fill}>
          <Text variant="label">{title}</Text>
          {!!detail && <Text variant="caption">{detail}</Text>}
        </View>
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles((_, fontScaled) => ({
  row: { alignItems: 'center', justifyContent: 'flex-end', padding: spacing.md },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: fontScaled(160) },
}));
