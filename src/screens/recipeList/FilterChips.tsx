import { useState, type Dispatch, type SetStateAction } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/common/Chip';
import { ScrollRow } from '@/components/common/ScrollRow';
import { Section } from '@/components/common/Section';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { CATEGORIES, DIFFICULTIES } from '@/domain/recipe';
import { NO_FILTERS, QUICK_MINUTES, type RecipeFilters } from '@/domain/search/filters';
import { t } from '@/i18n';
import { layout } from '@/theme';

type Chosen = Omit<RecipeFilters, 'query'>;

interface Props extends Chosen {
  onChange: Dispatch<SetStateAction<RecipeFilters>>;
}

interface Option {
  name: keyof Chosen;
  value: Chosen[keyof Chosen];
  title: string;
}

const TIME_LIMITS = [QUICK_MINUTES, 30, 60];

const filterOptions = (): Option[] => [
  { name: 'unreadOnly', value: true, title: t('recipes.unread') },
  { name: 'meatFreeOnly', value: true, title: t('recipes.meatFree') },
  ...CATEGORIES.map((value) => ({
    name: 'category' as const,
    value,
    title: t(`recipes.category.${value}`),
  })),
  ...TIME_LIMITS.map((value) => ({
    name: 'maxMinutes' as const,
    value,
    title: t('recipes.within', { minutes: value }),
  })),
  ...DIFFICULTIES.map((value) => ({
    name: 'difficulty' as const,
    value,
    title: t(`recipes.difficulty.level${value}`),
  })),
];

const GROUPS = ['category', 'maxMinutes', 'difficulty', 'only'] as const;
const groupOf = ({ name, value }: Option) => (value === true ? 'only' : name);

/** Offered beside the search field even when they are off. */
const SHORTCUTS: Partial<Chosen> = { unreadOnly: true, maxMinutes: QUICK_MINUTES };

export function FilterChips({ onChange, ...chosen }: Props) {
  const [isOpen, setOpen] = useState(false);
  const options = filterOptions();
  const isOn = ({ name, value }: Option) => chosen[name] === value;

  function chip(option: Option) {
    const { name, value, title } = option;
    const next = isOn(option) ? NO_FILTERS[name] : value;
    const toggle = () => onChange((filters) => ({ ...filters, [name]: next }));
    return <Chip key={title} title={title} checked={isOn(option)} onPress={toggle} />;
  }

  const isShortcut = ({ name, value }: Option) => SHORTCUTS[name] === value;
  return (
    <>
      <ScrollRow>
        <Chip
          title={t('recipes.filters')}
          trailingIcon="options-outline"
          onPress={() => setOpen(true)}
        />
        {options.filter((option) => isOn(option) && !isShortcut(option)).map(chip)}
        {options.filter(isShortcut).map(chip)}
      </ScrollRow>
      {isOpen && (
        <BottomSheet
          title={t('recipes.filters')}
          dismissTitle={t('common.done')}
          onDismiss={() => setOpen(false)}
        >
          {GROUPS.map((group) => (
            <Section key={group} title={t(`recipes.groups.${group}`)}>
              <View style={layout.wrap}>
                {options.filter((option) => groupOf(option) === group).map(chip)}
              </View>
            </Section>
          ))}
        </BottomSheet>
      )}
    </>
  );
}
