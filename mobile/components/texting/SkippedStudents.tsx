import type { Student } from '@ymd/core/contract/roster';
import { calledName, displayName } from '@ymd/core/people/names';
import {
  type Addressing,
  type Directory,
  findLines,
  isParent,
  peopleFor,
  type Person,
  studentsNamed,
  whoRefused,
} from '@ymd/core/texting/recipients';
import { router } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { StudentAvatar } from '@/components/photos/StudentAvatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { List } from '@/components/ui/List';
import { PersonRow } from '@/components/ui/PersonRow';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useCan } from '@/hooks/useMe';
import type { Recipients } from '@/hooks/useRecipients';
import { fewNames } from '@/lib/fewNames';
import { t } from '@/lib/i18n';
import { openComposer } from '@/lib/nameLinks';

const SHOWN = 4;

/** Why a student is skipped, and the record on which that can be put right. */
function explain(
  directory: Directory,
  student: Student,
  to: Addressing,
): { why: string; fix: string; on: Person } {
  const people = peopleFor(directory, student, to);
  const [refuser] = people.flatMap((person) => whoRefused(directory, person) ?? []);
  const [first] = people;
  if (refuser) {
    const why = t(`texting.skipped.${refuser === student ? 'doNotText' : 'doNotTextOn'}`, {
      name: displayName(refuser),
    });
    return { why, fix: t('texting.skipped.review'), on: refuser };
  }
  if (!first) return { why: t('texting.skipped.noParent'), fix: t('texting.skipped.addParent'), on: student };
  const why = t(`texting.skipped.${isParent(first) ? 'noParentPhone' : 'noPhone'}`, {
    name: displayName(first),
  });
  return { why, fix: t('texting.skipped.addPhone'), on: first };
}

interface Props {
  title: string;
  directory: Directory;
  recipients: Recipients;
}

export function SkippedStudents({
  title,
  directory,
  recipients: { to, skipped },
}: Props): ReactElement | null {
  const mayEdit = useCan('editStudents');
  const [listing, setListing] = useState(false);
  const { students, viaParents } = useMemo(() => {
    const studentIds = skipped.map(({ studentId }) => studentId);
    const lines =
      to.audience === 'students' ? findLines(directory, { studentIds, audience: 'parents' }).lines : [];
    return {
      students: studentsNamed(directory, studentIds),
      viaParents: [...new Set(lines.map(({ student }) => student))],
    };
  }, [directory, skipped, to.audience]);
  if (students.length === 0) return null;

  const row = (student: Student, last: boolean): ReactElement => {
    const { why, fix, on } = explain(directory, student, to);
    const name = displayName(student);
    const edit = (): void => {
      setListing(false);
      router.push(isParent(on) ? `/parents/${on.id}` : `/students/${on.id}/edit`);
    };
    return (
      <PersonRow
        key={student.id}
        name={name}
        avatar={<StudentAvatar student={student} />}
        detail={why}
        note={mayEdit ? fix : undefined}
        onPress={mayEdit ? edit : undefined}
        last={last}
      />
    );
  };

  const heading = t('texting.skipped.count', { count: students.length });
  const seeAll = { label: t('common.seeAll'), onPress: () => setListing(true) };
  return (
    <Section title={heading} action={students.length > SHOWN ? seeAll : undefined}>
      <Card flush>{students.slice(0, SHOWN).map((one, at, shown) => row(one, at === shown.length - 1))}</Card>
      {!mayEdit && (
        <Text variant="meta" className="px-1">
          {t('texting.skipped.askAdmin')}
        </Text>
      )}
      {viaParents.length > 0 && (
        <Button
          small
          variant="secondary"
          label={t('texting.skipped.textParents', { names: fewNames(viaParents.map(calledName)) })}
          onPress={() =>
            openComposer({ title, studentIds: viaParents.map(({ id }) => id) }, { audience: 'parents' })
          }
        />
      )}
      <Sheet tall open={listing} onClose={() => setListing(false)} title={heading}>
        <List data={students} renderItem={({ item, last }) => row(item, last)} />
      </Sheet>
    </Section>
  );
}
