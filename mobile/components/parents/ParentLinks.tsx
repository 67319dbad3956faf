import { displayName } from '@ymd/core/people/names';
import Link from 'lucide-react-native/icons/link';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuRow } from '@/components/ui/Menu';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { PersonRow } from '@/components/ui/PersonRow';
import { useMinistry } from '@/hooks/useMe';
import { parentWrites, setParentLink, useParents } from '@/hooks/useParents';
import { newId } from '@/services/device/ids';
import { NewParentRow } from './NewParentRow';
import { describeParent, type ParentDraft } from './parentValues';
import { UnlinkButton } from './UnlinkButton';

/** Held by the student's form, so that nothing is written until the student is saved. */
export interface ParentChanges {
  /** By parent id: true for a link made, false for one broken. */
  links: Record<string, boolean>;
  added: (ParentDraft & { id: string })[];
}

export const NO_LINK_CHANGES: ParentChanges = { links: {}, added: [] };

export function hasChanges({ links, added }: ParentChanges): boolean {
  return Object.keys(links).length + added.length > 0;
}

export function saveParentLinks(studentId: string, { links, added }: ParentChanges): void {
  for (const [parentId, linked] of Object.entries(links)) setParentLink(parentId, studentId, linked);
  for (const parent of added) parentWrites.create({ ...parent, studentIds: [studentId] });
}

interface Props {
  studentId: string;
  familyName: () => string;
  changes: ParentChanges;
  onChange: (changes: ParentChanges) => void;
}

export function ParentLinks({ studentId, familyName, changes, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { region } = useMinistry();
  const { items: parents } = useParents();
  const [picker, setPicker] = useState<'unused' | 'open' | 'closed'>('unused');
  const needsOptions = picker !== 'unused';
  const { links, added } = changes;

  const linked = parents.filter(({ id, studentIds }) => links[id] ?? studentIds.includes(studentId));
  const unsaved = added.filter(({ id }) => !linked.some((parent) => parent.id === id));
  // Formatting thousands of phone numbers would hold up the form, so it waits until the picker is wanted.
  const options = useMemo(
    () =>
      (needsOptions ? parents : []).map((parent) => ({
        value: parent.id,
        label: displayName(parent),
        detail: describeParent(parent, region),
      })),
    [needsOptions, parents, region],
  );
  const link = (id: string, on: boolean): void => onChange({ added, links: { ...links, [id]: on } });
  const drop = (id: string): void =>
    added.some((parent) => parent.id === id)
      ? onChange({ links, added: added.filter((parent) => parent.id !== id) })
      : link(id, false);

  return (
    <>
      <MenuGroup title={t('parents.title')}>
        {[...linked, ...unsaved].map((parent) => (
          <PersonRow
            last
            key={parent.id}
            name={displayName(parent)}
            detail={describeParent(parent, region)}
            trailing={<UnlinkButton person={parent} onPress={() => drop(parent.id)} />}
          />
        ))}
        {parents.length > linked.length && (
          <MenuRow icon={Link} label={t('parents.linkExisting')} onPress={() => setPicker('open')} />
        )}
        <NewParentRow
          familyName={familyName}
          onAdd={(parent) => onChange({ links, added: [...added, { ...parent, id: newId() }] })}
        />
      </MenuGroup>
      <OptionSheet
        open={picker === 'open'}
        onClose={() => setPicker('closed')}
        title={t('parents.linkExisting')}
        options={options}
        onChange={(id) => link(id, true)}
      />
    </>
  );
}
