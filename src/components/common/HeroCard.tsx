import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius } from '@/theme';

const STOPS = [colors.primary, colors.primaryPressed] as const;

export const HeroCard = ({ style, children, ...props }: ViewProps) => (
  <View {...props} style={[styles.card, style]}>
    <LinearGradient colors={STOPS} style={StyleSheet.absoluteFill} />
    {children}
  </View>
);

const styles = StyleSheet.create({
  card: { overflow: 'hidden', backgroundColor: colors.primary, borderRadius: radius.hero },
});
