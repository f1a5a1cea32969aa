import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { makeStyles, radius, useColors } from '@/theme';

export function HeroCard({ style, children, ...props }: ViewProps) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View {...props} style={[styles.card, style]}>
      <LinearGradient
        colors={[colors.heroTop, colors.heroBottom]}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { overflow: 'hidden', backgroundColor: colors.heroTop, borderRadius: radius.hero },
}));
