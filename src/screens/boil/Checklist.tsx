import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Checkbox } from '@/components/common/Checkbox';
import { Text } from '@/components/common/Text';
import { t } from '@/i18n';
import { layout, spacing } from '@/theme';

function Item({ title }: { title: string }) {
  const [checked, setChecked] = useState(false);
  return (
    <Checkbox checked={checked} onChange={setChecked}>
      <Text variant="label" style={layout.shrink}>
        {title}
      </Text>
    </Checkbox>
  );
}

/** A reminder only: Start never waits for it. */
export function Checklist() {
  return (
    <View style={[layout.wrap, styles.list]}>
      <Item title={t('boil.waterBoiling')} />
      <Item title={t('boil.iceBathReady')} />
    </View>
  );
}

const styles = StyleSheet.create({ list: { rowGap: 0, columnGap: spacing.lg } });
