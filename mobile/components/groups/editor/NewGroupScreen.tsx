import { groupFields } from '@ymd/core/contract/groups';
import { LIMITS } from '@ymd/core/contract/limits';
import { READY_MADE } from '@ymd/core/groups/readyMade';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LastUpdated } from '@/components/sync/LastUpdated';
import { MenuGroup, MenuRow } from '@/components/ui/Menu';
import { Screen } from '@/components/ui/Screen';
import { WithRecord } from '@/components/ui/WithRecord';
import { useApiQuery } from '@/hooks/useApiQuery';
import { draftOf, type GroupDraft, useGroup } from '@/hooks/useGroups';
import { useCan } from '@/hooks/useMe';
import { GROUP_LOOKS, READY_MADE_LOOKS } from '../looks';
import { GroupEditor } from './GroupEditor';

const BLANK: GroupDraft = { name: '', type: 'smart', match: 'all', rules: [], memberIds: [] };

/** Rules from a link. Unreadable ones give a blank editor, where nothing wrong can be saved unseen. */
function rulesFrom(json: string): GroupDraft['rules'] {
  try {
    return groupFields.shape.rules.parse(JSON.parse(json));
  } catch {
    return [];
  }
}

function StartingPoints({ onPick }: { onPick: (draft: GroupDraft) => void }): ReactElement {
  const { t } = useTranslation();
  const counts = useApiQuery('readyMadeGroups.list', {}, { persist: true });
  return (
    <Screen title={t('groups.start.title')}>
      <MenuGroup>
        {(['smart', 'managed'] as const).map((type) => (
          <MenuRow
            key={type}
            {...GROUP_LOOKS[type]}
            label={t(`groups.kind.${type}`)}
            detail={t(`groups.start.${type}Hint`)}
            onPress={() => onPick({ ...BLANK, type })}
          />
        ))}
      </MenuGroup>
      <MenuGroup title={t('groups.start.readyMade')}>
        {READY_MADE.map(({ key, name, description, match, rules }) => (
          <MenuRow
            key={key}
            {...READY_MADE_LOOKS[key]}
            label={name}
            detail={description}
            value={counts.data?.items.find((item) => item.key === key)?.memberCount.toLocaleString('en')}
            onPress={() => onPick({ ...BLANK, name, match, rules })}
          />
        ))}
      </MenuGroup>
      <LastUpdated query={counts} />
    </Screen>
  );
}

/** Opens on the starting points, unless the link brings `rules` as JSON or the id of a group to `copy`. */
export function NewGroupScreen(): ReactElement {
  const { t } = useTranslation();
  const { rules, copy } = useLocalSearchParams<{ rules?: string; copy?: string }>();
  const allowed = useCan('manageGroups');
  const original = useGroup(copy);
  const [start, setStart] = useState<GroupDraft | null>(null);

  if (copy || !allowed)
    return (
      <WithRecord query={original} allowed={allowed}>
        {(group) => {
          const name = t('groups.editor.copyName', { name: group.name }).slice(0, LIMITS.nameLength);
          return <GroupEditor initial={{ ...draftOf(group), name }} />;
        }}
      </WithRecord>
    );
  if (rules) return <GroupEditor initial={{ ...BLANK, rules: rulesFrom(rules) }} />;
  if (start) return <GroupEditor initial={start} onUntouchedBack={() => setStart(null)} />;
  return <StartingPoints onPick={setStart} />;
}
