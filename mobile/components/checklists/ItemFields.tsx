import type { StoredChecklist } from '@ymd/core/attendance/snapshot';
import { tickedStudents } from '@ymd/core/checklists/progress';
import { MOST_ITEMS } from '@ymd/core/contract/checklists';
import { LIMITS } from '@ymd/core/contract/limits';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { type Control, Controller, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OrderButtons } from '@/components/table/OrderButtons';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/form/FieldRow';
import { Input } from '@/components/ui/Input';
import { MenuGroup } from '@/components/ui/Menu';
import { Text } from '@/components/ui/Text';
import { type ChecklistItem, useTicks } from '@/hooks/useChecklists';
import { useCramped } from '@/hooks/useTextScale';
import { newId } from '@/services/device/ids';
import { confirm } from '@/stores/overlays';

export type ChecklistDraft = Pick<StoredChecklist, 'title' | 'items'>;

interface Props {
  control: Control<ChecklistDraft>;
  checklistId?: string;
}

export function ItemFields({ control, checklistId }: Props): ReactElement {
  const { t } = useTranslation();
  const cramped = useCramped();
  const ticks = useTicks(checklistId).items;
  // The library's own key would otherwise overwrite each item's id.
  const { fields, append, move, remove } = useFieldArray({ control, name: 'items', keyName: 'key' });
  const add = (): void => {
    if (fields.length < MOST_ITEMS)
      append({ id: newId(), text: '' }, { focusName: `items.${fields.length}.text` });
  };

  const askToRemove = async ({ id, text }: ChecklistItem, at: number): Promise<void> => {
    const count = tickedStudents(ticks, id).size;
    const question = {
      title: t('checklists.form.removeTitle', { item: text }),
      message: t('checklists.form.removeMessage', { count }),
    };
    if (count === 0 || (await confirm({ ...question, confirmLabel: t('common.remove'), destructive: true })))
      remove(at);
  };

  return (
    <>
      <MenuGroup title={t('checklists.form.items')}>
        {fields.map((item, at) => {
          const label = t('checklists.form.item', { count: at + 1 });
          return (
            <Controller
              key={item.key}
              control={control}
              name={`items.${at}.text`}
              render={({ field: { ref, value, onChange }, fieldState: { error } }) => (
                <View className="py-1 pl-4 pr-1 web:focus-within:bg-chosen">
                  <View className="flex-row flex-wrap items-center justify-end">
                    <Input
                      bare
                      ref={ref}
                      label={label}
                      placeholder={label}
                      value={value}
                      onChangeText={onChange}
                      maxLength={LIMITS.nameLength}
                      returnKeyType="next"
                      onSubmitEditing={value && at === fields.length - 1 ? add : undefined}
                      className={cramped ? 'w-full' : 'min-w-0 flex-1'}
                    />
                    <OrderButtons
                      name={value || label}
                      at={at}
                      count={fields.length}
                      onMove={(to) => move(at, to)}
                      onRemove={() => askToRemove(item, at)}
                    />
                  </View>
                  <FieldError message={error?.message} />
                </View>
              )}
            />
          );
        })}
      </MenuGroup>
      {fields.length === 0 && (
        <Text variant="meta" className="px-1">
          {t('checklists.form.itemsHint')}
        </Text>
      )}
      <Button
        variant="secondary"
        icon={Plus}
        label={t('checklists.form.addItem')}
        disabled={fields.length >= MOST_ITEMS}
        onPress={add}
      />
    </>
  );
}
