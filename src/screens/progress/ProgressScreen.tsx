import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { FlatList, View, type ViewProps } from 'react-native';
import { app, useLog } from '@/application/app';
import { EmptyState } from '@/components/common/EmptyState';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { usePageProps } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { t } from '@/i18n';
import { layout, makeStyles } from '@/theme';
import { BadgeGrid } from './BadgeGrid';
import { LogCard } from './LogCard';
import { ProgressSummary } from './ProgressSummary';
import { useScrollToNewEntry } from './useScrollToNewEntry';
import { WaitingDrafts } from './WaitingDrafts';

const Summary = ({ onLayout }: Pick<ViewProps, 'onLayout'>) => (
  <View onLayout={onLayout} style={layout.stack}>
    <ProgressSummary />
    <BadgeGrid />
    <Section title={t('log.title')}>
      <WaitingDrafts />
    </Section>
  </View>
);

function LogFoot() {
  const styles = useStyles();
  const { entries, status } = useLog((log) => log);
  if (status === 'failed') {
    const action = { title: t('common.retry'), onPress: app.log.retry };
    return <Notice urgent message={t('log.readFailed')} action={action} />;
  }
  if (status === 'unread') return null;
  if (entries.length > 0) return <View style={styles.roomForToast} />;
  return (
    <EmptyState icon="restaurant" title={t('log.emptyTitle')} message={t('log.emptyMessage')} />
  );
}

function Log() {
  const entries = useLog((log) => log.entries);
  const { contentContainerStyle, ...page } = usePageProps();
  const list = useRef<FlatList>(null);
  useScrollToTop(list);
  const { onSummaryLayout, onEntryLayout } = useScrollToNewEntry(list);
  return (
    <FlatList
      {...page}
      ref={list}
      contentContainerStyle={[contentContainerStyle, layout.stack]}
      data={entries}
      renderItem={({ item }) => (
        <View onLayout={(event) => onEntryLayout(item.id, event)}>
          <LogCard entry={item} />
        </View>
      )}
      initialNumToRender={2}
      maxToRenderPerBatch={4}
      windowSize={7}
      ListHeaderComponent={<Summary onLayout={onSummaryLayout} />}
      ListFooterComponent={LogFoot}
    />
  );
}

export const ProgressScreen = () => (
  <Screen tab="Progress" title={t('tabs.Progress')}>
    <Log />
  </Screen>
);

/** The eggs that a first entry earns are announced below it, and not over it. */
const useStyles = makeStyles((_, fontScaled) => ({ roomForToast: { height: fontScaled(96) } }));
