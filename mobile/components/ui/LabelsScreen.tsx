import { LIMITS } from '@ymd/core/contract/limits';
import { foldName } from '@ymd/core/people/names';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Label, LabelWrites } from '@/hooks/addLabel';
import type { List } from '@/hooks/useList';
import { attempt } from '@/stores/attempt';
import { confirmDelete, prompt } from '@/stores/overlays';
import { EmptyState } from './EmptyState';
import { IconTile, type IconType } from './Icon';
import { IconButton } from './IconButton';
import { PersonRow } from './PersonRow';
import { QueryState } from './QueryState';
import { ListScreen } from './Screen';

interface Props {
  words: 'students.schools' | 'events.series';
  icon: IconType;
  labels: List<Label>;
  writes: LabelWrites;
  mayEdit: boolean;
  /** What a row says and opens, and what deleting it would cost. */
  describe: (label: Label) => { detail: string; onPress?: () => unknown; loss?: string };
}

/** A list of records that are only a name, to add to, rename and delete: schools and series. */
export function LabelsScreen({ words, icon, labels, writes, mayEdit, describe }: Props): ReactElement {
  const { t } = useTranslation();

  const askName = async (label?: Label): Promise<void> => {
    const isTaken = (typed: string): boolean =>
      labels.items.some(({ id, name }) => id !== label?.id && foldName(name) === foldName(typed));
    const name = await prompt({
      title: t(`${words}.${label ? 'rename' : 'add'}`),
      label: t('common.name'),
      initialValue: label?.name,
      maxLength: LIMITS.nameLength,
      confirmLabel: t('common.save'),
      validate: (typed) => (isTaken(typed) ? t(`${words}.taken`) : undefined),
    });
    if (name === null || name === label?.name) return;
    attempt(() => (label ? writes.update(label.id, { name }) : writes.create({ name })));
  };

  const row = ({ item, last }: { item: Label; last: boolean }): ReactElement => {
    const { id, name } = item;
    const { loss, ...shown } = describe(item);
    const remove = async (): Promise<void> => {
      if (await confirmDelete(t('common.deleteTitle', { name }), loss)) attempt(() => writes.remove(id));
    };
    const buttons = (
      <>
        <IconButton
          icon={Pencil}
          variant="plain"
          label={t('common.renameNamed', { name })}
          onPress={() => askName(item)}
        />
        <IconButton
          icon={Trash}
          variant="destructive"
          className="-ml-2"
          label={t('common.deleteNamed', { name })}
          onPress={remove}
        />
      </>
    );
    const tile = <IconTile icon={icon} tint="teal" size={44} />;
    return <PersonRow {...shown} name={name} avatar={tile} trailing={mayEdit && buttons} last={last} />;
  };

  const add = mayEdit ? { label: t(`${words}.add`), onPress: () => askName() } : undefined;
  return (
    <ListScreen
      title={t(`${words}.title`)}
      actions={add && <IconButton icon={Plus} variant="gold" {...add} />}
      data={labels.items}
      keyExtractor={({ id }) => id}
      renderItem={row}
      onRefresh={labels.refetch}
      empty={
        <QueryState query={labels}>
          {() => (
            <EmptyState
              icon={icon}
              title={t(`${words}.empty`)}
              message={t(`${words}.emptyHint`)}
              action={add}
            />
          )}
        </QueryState>
      }
    />
  );
}
