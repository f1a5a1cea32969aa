import { Text as Inline } from 'react-native';
import { Text, type Props as TextProps } from '@/components/common/Text';
import type { Span } from '@/domain/scaling/spans';
import { fonts, makeStyles } from '@/theme';

export function RichText({ spans, ...props }: TextProps & { spans: Span[] }) {
  const styles = useStyles();
  return (
    <Text {...props}>
      {spans.map(({ text, kind }, index) =>
        kind ? (
          <Inline key={index} style={styles[kind]}>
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
  time: { fontFamily: fonts.bold },
  heat: { fontFamily: fonts.bold },
}));
