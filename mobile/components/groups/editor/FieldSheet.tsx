import { RULE_FIELDS, type RuleField } from '@ymd/core/contract/groups';
import { FIELDS } from '@ymd/core/groups/fields/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuRow } from '@/components/ui/Menu';
import { Sheet } from '@/components/ui/Sheet';
import { type Choices, choicesFor } from './choices';

const TOPICS = ['student', 'attendance', 'care'] as const;

interface Props {
  open: boolean;
  choices: Choices;
  onPick: (field: RuleField) => void;
  onClose: () => void;
}

/** What a new rule can be about. A field is off while there is no record for it to name. */
export function FieldSheet({ open, choices, onPick, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const row = (field: RuleField): ReactElement => {
    const { label, hint, value } = FIELDS[field];
    const empty = open && value.kind === 'record' && choicesFor(value, choices).length === 0;
    return (
      <MenuRow
        key={field}
        label={label}
        detail={empty ? t('groups.editor.nothingToChoose') : hint}
        disabled={empty}
        onPress={() => onPick(field)}
      />
    );
  };
  return (
    <Sheet open={open} onClose={onClose} title={t('groups.editor.addRule')}>
      {TOPICS.map((topic) => (
        <MenuGroup key={topic} title={t(`groups.editor.topics.${topic}`)}>
          {RULE_FIELDS.filter((field) => FIELDS[field].topic === topic).map(row)}
        </MenuGroup>
      ))}
    </Sheet>
  );
}
