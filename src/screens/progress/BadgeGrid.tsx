import { useState } from 'react';
import { View } from 'react-native';
import { useSaved } from '@/application/app';
import { Icon, type IconName } from '@/components/common/Icon';
import { Section } from '@/components/common/Section';
import { Touchable } from '@/components/common/Touchable';
import { Text } from '@/components/common/Text';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { badges } from '@/content/badges';
import { countTowards, type Badge } from '@/domain/progress/badges';
import { t } from '@/i18n';
import { dayText } from '@/i18n/dates';
import { layout, makeStyles, radius, size, spacing, useSurfaces } from '@/theme';

const ruleText = ({ rule }: Badge) => t(`progress.rule.${rule.type}`, { count: rule.threshold });

function Medal({ badge, unlocked }: { badge: Badge; unlocked: boolean }) {
  const styles = useStyles();
  return (
    <View style={[layout.centred, styles.medal, unlocked && styles.unlocked]}>
      <Icon
        name={badge.icon as IconName}
        color={unlocked ? 'onAccent' : 'textLocked'}
        size={size.largeIcon}
      />
    </View>
  );
}

function BadgeDetail({ badge, onDismiss }: { badge: Badge; onDismiss: () => void }) {
  const styles = useStyles();
  const progress = useSaved((state) => state.progress);
  const unlockedAt = progress.badges[badge.id];
  return (
    <BottomSheet title={badge.title} dismissTitle={t('common.done')} onDismiss={onDismiss}>
      <View style={[layout.row, styles.detail]}>
        <Medal badge={badge} unlocked={!!unlockedAt} />
        <View style={layout.fill}>
          <Text variant="label">{ruleText(badge)}</Text>
          <Text color="textSecondary">
            {unlockedAt
              ? t('progress.unlockedOn', { date: dayText(unlockedAt) })
              : t('progress.soFar', {
                  done: countTowards(badge, progress),
                  threshold: badge.rule.threshold,
                })}
          </Text>
        </View>
      </View>
    </BottomSheet>
  );
}

export function BadgeGrid() {
  const surfaces = useSurfaces();
  const styles = useStyles();
  const unlockedAt = useSaved(({ progress }) => progress.badges);
  const [opened, open] = useState<Badge | null>(null);
  return (
    <Section title={t('progress.badges')}>
      <View style={[surfaces.card, styles.grid]}>
        {badges.map((badge) => {
          const unlocked = badge.id in unlockedAt;
          const rule = ruleText(badge);
          return (
            <Touchable
              key={badge.id}
              aria-label={`${badge.title}, ${rule}, ${t(unlocked ? 'progress.unlocked' : 'progress.locked')}`}
              onPress={() => open(badge)}
              style={styles.tile}
            >
              <Medal badge={badge} unlocked={unlocked} />
            </Touchable>
          );
        })}
      </View>
      <Text variant="caption">
        {t('progress.badgeCount', {
          unlocked: Object.keys(unlockedAt).length,
          total: badges.length,
        })}
      </Text>
      {opened && <BadgeDetail badge={opened} onDismiss={() => open(null)} />}
    </Section>
  );
}

const useStyles = makeStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: spacing.xs },
  // Six to a row, so that the log beneath is in view.
  tile: { flexGrow: 1, flexBasis: '16%', alignItems: 'center', paddingVertical: spacing.xs },
  medal: {
    width: size.target,
    height: size.target,
    borderRadius: radius.round,
    backgroundColor: colors.locked,
  },
  unlocked: { backgroundColor: colors.accent },
  detail: { paddingBottom: spacing.sm },
}));
