import { StyleSheet, Text as Inline } from 'react-native';
import { Text } from '@/components/common/Text';
import type { Span } from '@/domain/scaling/template';
import { colors, fonts } from '@/theme';

export const AmountText = ({ spans }: { spans: Span[] }) => (
  <Text>
    {spans.map(({ text, ingredientKey }, index) =>
      ingredientKey ? (
        <Inline key={index} style={styles.amount}>
          {text}
        </Inline>
      ) : (
        text
      ),
    )}
  </Text>
);

const styles = StyleSheet.create({
  amount: { fontFamily: fonts.bold, backgroundColor: colors.yolkTint },
});
