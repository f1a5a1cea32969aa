import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { FlatList, View } from 'react-native';
import { app, useLog } from '@/application/app';
import { EmptyState } from '@/components/common/EmptyState';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { usePageProps } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import type { CookLog } from '@/domain/cookLog';
import { t } from '@/i18n';
import { layout, makeStyles } from '@/theme';
import { BadgeGrid } from './BadgeGrid';
import { LogCard } from './LogCard';
import { ProgressSummary } from './ProgressSummary';
import { useScrollToNewEntry } from './useScrollToNewEntry';
import { WaitingDrafts } from './WaitingDrafts';

const Summary = () => (
  <View style={layout.stack}>
    <ProgressSummary />
    <BadgeGrid />
    <Section title={t('log.title')}>
      <WaitingDrafts />
    </Section>
  </View>
);

/** The summary is a row too, because a FlatList that starts out empty can stay stuck that way. */
type Row = CookLog | { id: 'summary' };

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
  const list = useRef<FlatList<Row>>(null);
  useScrollToTop(list);
  const onRowLayout = useScrollToNewEntry(list);
  return (
    <FlatList<Row>
      {...page}
      ref={list}
      contentContainerStyle={[contentContainerStyle, layout.stack]}
      data={[{ id: 'summary' }, ...entries]}
      renderItem={({ item }) => (
        <View onLayout={(event) => onRowLayout(item.id, event)}>
          {'note' in item ? <LogCard entry={item} /> : <Summary />}
        </View>
      )}
      initialNumToRender={2}
      maxToRenderPerBatch={4}
      windowSize={7}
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
