import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Tap } from '@/components/common/Tap';
import { Sheet } from '@/components/layout/Sheet';
import { t } from '@/i18n';
import { colors, layout, radius, size } from '@/theme';
import { openAddTimer, openBoil } from './actions';

export function QuickActions() {
  const [isOpen, setOpen] = useState(false);
  const choose = (open: () => void) => () => {
    setOpen(false);
    open();
  };
  return (
    <>
      <Tap
        aria-label={t('tabs.quickActions')}
        onPress={() => setOpen(true)}
        style={[layout.centred, styles.plus]}
      >
        <Icon name="add" color="onPrimary" size={radius.bar} />
      </Tap>
      {isOpen && (
        <Sheet title={t('tabs.quickActions')} onDismiss={() => setOpen(false)}>
          <Button large icon="egg" title={t('boil.title')} onPress={choose(openBoil)} />
          <Button large icon="timer" title={t('timers.add')} onPress={choose(openAddTimer)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  plus: {
    position: 'absolute',
    top: (size.tabBar - size.largeButton) / 2,
    alignSelf: 'center',
    width: size.largeButton,
    height: size.largeButton,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
});
