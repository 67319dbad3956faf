import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useGroups } from '@/hooks/useGroups';
import { GROUP_LOOKS } from './looks';

interface Props {
  /** A group's id, or null for everyone. */
  value: string | null;
  onChange: (groupId: string | null) => void;
}

/** Narrows a list to one group. A ministry without groups is not offered it. */
export function GroupFilterChip({ value, onChange }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { items: groups } = useGroups();
  const [open, setOpen] = useState(false);
  if (groups.length === 0 && value === null) return null;

  const options = groups.map(({ id, name, type, memberCount }) => ({
    value: id,
    label: name,
    icon: GROUP_LOOKS[type].icon,
    detail: `${t(`groups.type.${type}`)} · ${t('groups.members', { count: memberCount })}`,
  }));
  return (
    <>
      <Chip
        dropdown
        selected={value !== null}
        label={groups.find(({ id }) => id === value)?.name ?? t('groups.filter.label')}
        onPress={() => setOpen(true)}
      />
      <OptionSheet<string | null>
        open={open}
        onClose={() => setOpen(false)}
        title={t('groups.filter.title')}
        options={[{ value: null, label: t('groups.filter.everyone') }, ...options]}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
