import { useState } from 'react';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { t } from '@/i18n';
import { openAddTimer, openBoil } from '@/navigation/actions';
import { layout, makeStyles, radius, size } from '@/theme';

export function QuickActions() {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  const choose = (open: () => void) => () => {
    setOpen(false);
    open();
  };
  return (
    <>
      <Touchable
        aria-label={t('tabs.quickActions')}
        onPress={() => setOpen(true)}
        style={[layout.centred, styles.plus]}
      >
        <Icon name="add" color="onPrimary" size={radius.bar} />
      </Touchable>
      {isOpen && (
        <BottomSheet title={t('tabs.quickActions')} onDismiss={() => setOpen(false)}>
          <Button large icon="egg" title={t('boil.title')} onPress={choose(openBoil)} />
          <Button large icon="timer" title={t('timers.add')} onPress={choose(openAddTimer)} />
        </BottomSheet>
      )}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  plus: {
    position: 'absolute',
    top: (size.tabBar - size.largeButton) / 2,
    alignSelf: 'center',
    width: size.largeButton,
    height: size.largeButton,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
}));
