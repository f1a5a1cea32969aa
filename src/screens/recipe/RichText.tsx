import { Text as Inline } from 'react-native';
import { Text } from '@/components/common/Text';
import type { Span } from '@/domain/scaling/spans';
import { fonts, makeStyles } from '@/theme';

export function RichText({ spans }: { spans: Span[] }) {
  const styles = useStyles();
  return (
    <Text>
      {spans.map(({ text, kind }, index) =>
        kind === 'amount' ? (
          <Inline key={index} style={styles.amount}>
            {text}
          </Inline>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const useStyles = makeStyles((colors) => ({
  amount: { fontFamily: fonts.bold, backgroundColor: colors.accentTint },
}));
