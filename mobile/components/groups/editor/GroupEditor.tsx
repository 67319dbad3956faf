import { zodResolver } from '@hookform/resolvers/zod';
import { groupFields, type Rule } from '@ymd/core/contract/groups';
import { id } from '@ymd/core/contract/values';
import { checkRules } from '@ymd/core/groups/check';
import { isComplete } from '@ymd/core/groups/draft';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { TextField } from '@/components/ui/form/TextField';
import { MenuGroup } from '@/components/ui/Menu';
import { Segmented } from '@/components/ui/Segmented';
import { createGroup, type GroupDraft, saveGroup, useUnsentRules } from '@/hooks/useGroups';
import { useCatalog, usePreview } from '@/hooks/useRules';
import { useToday } from '@/hooks/useToday';
import { goBack } from '@/lib/navigation';
import { toast } from '@/stores/overlays';
import { refusalOf } from '../refusalOf';
import { MemberPicks } from './MemberPicks';
import { PreviewBar } from './PreviewBar';
import { RuleList } from './RuleList';

const schema = groupFields.extend({ memberIds: z.array(id) });

interface Props {
  initial: GroupDraft;
  /** The group to change. Without it, a new one is made. */
  groupId?: string;
  /** Where Back leads while nothing has been changed. */
  onUntouchedBack?: () => void;
}

export function GroupEditor({ initial, groupId, onUntouchedBack }: Props): ReactElement {
  const { t } = useTranslation();
  // Kept from the start, so that only this person's changes are sent, whatever syncs meanwhile.
  const [before] = useState(initial);
  const form = useForm<GroupDraft>({ defaultValues: before, resolver: zodResolver(schema) });
  const { control, formState } = form;
  const { isDirty, isSubmitted } = formState;
  const type = useController({ control, name: 'type' }).field;
  const match = useController({ control, name: 'match' }).field;
  const rules = useController({ control, name: 'rules' }).field;
  const memberIds = useController({ control, name: 'memberIds' }).field;

  const smart = type.value === 'smart';
  const catalog = useCatalog();
  const choices = { catalog, groupId, today: useToday() };
  const complete = smart ? rules.value.filter(isComplete) : [];
  const onServer = useUnsentRules(groupId) !== 'new';
  const preview = usePreview({ match: match.value, rules: complete }, onServer ? groupId : undefined);
  const current = preview.isPlaceholderData ? undefined : preview.data;
  const countOf = (rule: Rule): number | undefined => current?.rules[complete.indexOf(rule)]?.count;
  const problem = smart ? refusalOf(() => checkRules(rules.value, catalog, groupId)) : null;
  const unfinished = complete.length === 0 || complete.length < rules.value.length;

  const save = (draft: GroupDraft): void => {
    if (problem) throw new Error(problem.message);
    if (groupId) {
      saveGroup(groupId, before, draft, current?.count);
      goBack();
    } else router.replace(`/groups/${createGroup(draft, current?.count)}`);
    toast(t('common.saved'));
  };

  return (
    <FormScreen
      form={form}
      title={t(groupId ? 'groups.editor.title' : 'groups.start.title')}
      onSave={save}
      onBack={isDirty ? undefined : onUntouchedBack}
      bottomBar={complete.length > 0 && <PreviewBar query={preview} />}
    >
      <MenuGroup>
        <TextField
          control={control}
          name="name"
          label={t('groups.editor.name')}
          placeholder={t('groups.editor.namePlaceholder')}
        />
      </MenuGroup>
      {!groupId && before.rules.length === 0 && (
        <Segmented
          label={t('groups.editor.type')}
          options={schema.shape.type.options.map((value) => ({ value, label: t(`groups.type.${value}`) }))}
          value={type.value}
          onChange={type.onChange}
        />
      )}
      {smart ? (
        <RuleList
          match={match.value}
          rules={rules.value}
          choices={choices}
          countOf={countOf}
          problem={unfinished && !isSubmitted ? null : problem}
          onMatch={match.onChange}
          onRules={rules.onChange}
        />
      ) : (
        <MemberPicks studentIds={memberIds.value} onChange={memberIds.onChange} />
      )}
    </FormScreen>
  );
}
