import type { Explanation, Verdict } from '@ymd/core/contract/groups';
import type { Student } from '@ymd/core/contract/roster';
import { displayName } from '@ymd/core/people/names';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useApiQuery } from '@/hooks/useApiQuery';

const outcome = (passed: boolean) =>
  passed ? ({ icon: Check, tint: 'green' } as const) : ({ icon: X, tint: 'red' } as const);

interface VerdictProps {
  verdict: Verdict;
  nested: Explanation['nested'];
}

/** Closed at first: groups that share sub-groups would otherwise unfold into a very long page. */
function NestedVerdict({ verdict, nested }: VerdictProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <View className="gap-2 border-l-2 border-line pl-2">
      <Button
        small
        variant="link"
        icon={open ? ChevronUp : ChevronDown}
        aria-expanded={open}
        label={t(verdict.member ? 'groups.check.whyIn' : 'groups.check.whyOut', { name: verdict.name })}
        onPress={() => setOpen(!open)}
        className="self-start"
      />
      {open && <RuleResults verdict={verdict} nested={nested} />}
    </View>
  );
}

function RuleResults({ verdict: { type, match, rules }, nested }: VerdictProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      {type === 'managed' && <Text>{t('groups.detail.emptyHint.managed')}</Text>}
      {rules.length > 1 && <Text variant="label">{t(`groups.check.${match}`)}</Text>}
      {rules.map(({ passed, sentence, detail, groupIds }, index) => (
        <View key={index} className="gap-1">
          <View className="flex-row gap-3">
            <IconTile {...outcome(passed)} size={29} />
            <View className="flex-1">
              <Text tone="strong" weight="medium">
                {sentence}
              </Text>
              <Text variant="meta">
                {t(passed ? 'groups.check.passed' : 'groups.check.failed', { detail })}
              </Text>
            </View>
          </View>
          {nested
            .filter(({ groupId }) => groupIds.includes(groupId))
            .map((inner) => (
              <NestedVerdict key={inner.groupId} verdict={inner} nested={nested} />
            ))}
        </View>
      ))}
    </View>
  );
}

function Explained({ id, studentId }: { id: string; studentId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryState compact query={useApiQuery('groups.explain', { params: { id, studentId } })}>
      {({ archived, nested, ...verdict }) => (
        <>
          <Badge
            {...outcome(verdict.member)}
            label={t(verdict.member ? 'groups.check.isIn' : 'groups.check.isOut', { name: verdict.name })}
            className="self-start"
          />
          {archived && <Notice message={t('groups.check.archived')} />}
          <Card>
            <RuleResults verdict={verdict} nested={nested} />
          </Card>
        </>
      )}
    </QueryState>
  );
}

interface Props {
  groupId: string;
  student: Student | null;
  onClose: () => void;
}

/** Each rule as passed or failed, with the student's own values. */
export function VerdictSheet({ groupId, student, onClose }: Props): ReactElement {
  // The last student stays drawn while the sheet slides away.
  const [last, setLast] = useState(student);
  if (student && student !== last) setLast(student);
  return (
    <Sheet open={student !== null} onClose={onClose} title={last ? displayName(last) : ''}>
      {last && <Explained key={last.id} id={groupId} studentId={last.id} />}
    </Sheet>
  );
}
