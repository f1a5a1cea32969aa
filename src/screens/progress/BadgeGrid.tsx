import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSaved } from '@/application/kitchen';
import { Icon, type IconName } from '@/components/common/Icon';
import { Section } from '@/components/common/Section';
import { Tap } from '@/components/common/Tap';
import { Text } from '@/components/common/Text';
import { Sheet } from '@/components/layout/Sheet';
import { badges } from '@/content/badges';
import { countTowards, type Badge } from '@/domain/progress/badges';
import { t } from '@/i18n';
import { dayText } from '@/i18n/dates';
import { colors, layout, radius, size, spacing, withText } from '@/theme';

const ruleText = ({ rule }: Badge) => t(`progress.rule.${rule.type}`, { count: rule.threshold });

const Medal = ({ badge, unlocked }: { badge: Badge; unlocked: boolean }) => (
  <View style={[layout.centred, styles.medal, unlocked && styles.unlocked]}>
    <Icon
      name={badge.icon as IconName}
      color={unlocked ? 'text' : 'lockedInk'}
      size={size.largeIcon}
    />
  </View>
);

function BadgeDetail({ badge, onDismiss }: { badge: Badge; onDismiss: () => void }) {
  const progress = useSaved((state) => state.progress);
  const unlockedAt = progress.badges[badge.id];
  return (
    <Sheet title={badge.title} dismissTitle={t('common.done')} onDismiss={onDismiss}>
      <View style={[layout.row, styles.detail]}>
        <Medal badge={badge} unlocked={!!unlockedAt} />
        <View style={layout.fill}>
          <Text variant="label">{ruleText(badge)}</Text>
          <Text color="secondary">
            {unlockedAt
              ? t('progress.unlockedOn', { date: dayText(unlockedAt) })
              : t('progress.soFar', {
                  done: countTowards(badge, progress),
                  threshold: badge.rule.threshold,
                })}
          </Text>
        </View>
      </View>
    </Sheet>
  );
}

export function BadgeGrid() {
  const unlockedAt = useSaved(({ progress }) => progress.badges);
  const [opened, open] = useState<Badge | null>(null);
  return (
    <Section title={t('progress.badges')}>
      <View style={layout.wrap}>
        {badges.map((badge) => {
          const unlocked = badge.id in unlockedAt;
          const rule = ruleText(badge);
          return (
            <Tap
              key={badge.id}
              aria-label={`${badge.title}, ${rule}, ${t(unlocked ? 'progress.unlocked' : 'progress.locked')}`}
              onPress={() => open(badge)}
              style={[layout.card, styles.tile]}
            >
              <Medal badge={badge} unlocked={unlocked} />
              <Text
                variant="label"
                color={unlocked ? 'text' : 'lockedInk'}
                style={layout.centredText}
              >
                {badge.title}
              </Text>
              <Text variant="caption" style={layout.centredText}>
                {rule}
              </Text>
            </Tap>
          );
        })}
      </View>
      {opened && <BadgeDetail badge={opened} onDismiss={() => open(null)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: withText(96),
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  medal: {
    width: size.target,
    height: size.target,
    borderRadius: radius.round,
    backgroundColor: colors.locked,
  },
  unlocked: { backgroundColor: colors.yolk },
  detail: { paddingBottom: spacing.sm },
});
