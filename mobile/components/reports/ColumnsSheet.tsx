import { itemFields } from '@ymd/core/reports/columns';
import { FIELDS, SECTIONS } from '@ymd/core/reports/fields';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { OrderButtons } from '@/components/table/OrderButtons';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { MenuGroup } from '@/components/ui/Menu';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { BAR_TEXT_SCALE } from '@/components/ui/TopBar';
import { useChecklists, useGroupChecklists } from '@/hooks/useChecklists';
import type { Layouts } from '@/hooks/useLayouts';
import { useCramped } from '@/hooks/useTextScale';
import { deleteLayout, saveLayout } from './layoutActions';

const FIELD_CHOICES = Object.entries(FIELDS).map(([key, { label, section }]) => ({ key, label, section }));

interface Props {
  open: boolean;
  onClose: () => void;
  layouts: Layouts;
  groupId?: string;
}

/** Chooses and orders a report's columns. However the sheet is closed, the choice is kept. */
export function ColumnsSheet({ open, onClose, layouts, groupId }: Props): ReactElement {
  const { t } = useTranslation();
  const cramped = useCramped();
  const allItems = itemFields(useChecklists().items);
  const ownItems = itemFields(useGroupChecklists(groupId));
  // The report is asked for again when the sheet closes, not on every tap.
  const [draft, setDraft] = useState<string[]>();
  const fields = draft ?? layouts.fields.slice(1);

  const labels = new Map([...FIELD_CHOICES, ...allItems].map(({ key, label }) => [key, label]));
  const sections = [
    ...SECTIONS.map((name) => [name, FIELD_CHOICES.filter(({ section }) => section === name)] as const),
    ['checklists', groupId ? ownItems : allItems] as const,
  ];

  const without = (field: string): string[] => fields.filter((other) => other !== field);
  const move = (field: string, to: number): void =>
    setDraft([...without(field).slice(0, to), field, ...without(field).slice(to)]);
  const close = (): void => {
    if (draft) layouts.choose(layouts.chosen.id, draft);
    setDraft(undefined);
    onClose();
  };
  const closeThen = (action: () => unknown) => (): void => {
    close();
    action();
  };

  return (
    <Sheet
      tall
      open={open}
      onClose={close}
      title={t('reports.columns.title')}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="secondary"
            label={t('reports.layouts.save')}
            onPress={closeThen(() => saveLayout(layouts, ['name', ...fields]))}
            maxTextScale={BAR_TEXT_SCALE}
            className="grow"
          />
          <Button label={t('common.done')} onPress={close} maxTextScale={BAR_TEXT_SCALE} className="grow" />
        </View>
      }
    >
      <ScrollView contentContainerClassName="gap-2 px-4 pb-4">
        <MenuGroup title={t('reports.columns.shown')}>
          {fields.map((field, at) => (
            <View key={field} className="min-h-12 flex-row flex-wrap items-center justify-end pl-4 pr-1">
              <Text variant="row" className={`py-1 ${cramped ? 'w-full' : 'flex-1'}`}>
                {labels.get(field)}
              </Text>
              <OrderButtons
                name={labels.get(field) ?? ''}
                at={at}
                count={fields.length}
                onMove={(to) => move(field, to)}
                onRemove={() => setDraft(without(field))}
              />
            </View>
          ))}
        </MenuGroup>
        {sections.map(([section, choices]) => {
          const left = choices.filter(({ key }) => key !== 'name' && !fields.includes(key));
          return (
            left.length > 0 && (
              <Section key={section} title={t(`reports.columns.sections.${section}`)}>
                <ChipRow wrap>
                  {left.map(({ key, label }) => (
                    <Chip
                      key={key}
                      icon={Plus}
                      label={label}
                      aria-label={t('reports.columns.add', { name: label })}
                      onPress={() => setDraft([...fields, key])}
                    />
                  ))}
                </ChipRow>
              </Section>
            )
          );
        })}
        {layouts.chosen.saved && (
          <Button
            variant="destructive"
            label={t('reports.layouts.delete', { name: layouts.chosen.name })}
            onPress={closeThen(() => deleteLayout(layouts.chosen))}
            className="mt-4"
          />
        )}
      </ScrollView>
    </Sheet>
  );
}
