import type { Audience } from '@ymd/core/contract/care';
import type { Student } from '@ymd/core/contract/roster';
import type { Skipped } from '@ymd/core/contract/texting';
import { byId } from '@ymd/core/memo';
import { contactedInPastWeek } from '@ymd/core/texting/contactLog';
import {
  type Addressing,
  type Directory,
  findEmails,
  findLines,
  type Line,
  studentsNamed,
} from '@ymd/core/texting/recipients';
import { bundleLines } from '@ymd/core/texting/texts';
import { useMemo, useState } from 'react';
import { useContacts } from './useContacts';
import { useMinistry } from './useMe';
import { useToday } from './useToday';

/** Students on the list whom one switch leaves out. */
export interface LeaveOut {
  students: readonly Student[];
  on: boolean;
  set: (on: boolean) => void;
}

export interface Recipients {
  to: Addressing;
  setAudience: (audience: Audience) => void;
  lines: Line[];
  skipped: Skipped[];
  phones: string[];
  emails: string[];
  contacted: LeaveOut;
  archived: LeaveOut;
  /** The lines before any was unticked, a bundle for each text, with a box to leave it out. */
  choices: { bundle: Line[]; on: boolean; toggle: () => void }[];
}

/** Who a text to a list would reach. It is worked out on the phone, so it needs no signal. */
export function useRecipients(directory: Directory, start: Addressing): Recipients {
  const [{ audience, parentId }, setChoice] = useState<Omit<Addressing, 'studentIds'>>(start);
  const [withoutContacted, setWithoutContacted] = useState(false);
  const [withoutArchived, setWithoutArchived] = useState(true);
  const [unticked, setUnticked] = useState<ReadonlySet<string>>(new Set());
  const contacts = useContacts().items;
  const { timeZone } = useMinistry();
  const today = useToday();

  return useMemo(() => {
    const listed = studentsNamed(directory, start.studentIds);
    // A past week's names can include students who have left. A list of only those was picked on purpose.
    const archived = listed.some(({ active }) => active) ? listed.filter(({ active }) => !active) : [];
    const without = (students: readonly Student[], others: readonly Student[]): Student[] =>
      students.filter(({ id }) => !byId(others).has(id));
    const current = withoutArchived ? without(listed, archived) : listed;
    const contacted = contactedInPastWeek(contacts, current, { today, timeZone });
    const chosen = withoutContacted ? without(current, contacted) : current;

    const to = { studentIds: chosen.map(({ id }) => id), audience, parentId };
    const { lines: offered, skipped } = findLines(directory, to);
    const isTicked = ({ person }: Line): boolean => !unticked.has(person.id);
    const lines = offered.filter(isTicked);
    const choices = bundleLines(offered, 'individual').map((bundle) => {
      const on = bundle.some(isTicked);
      const after = (): Set<string> => {
        const ids = new Set(unticked);
        for (const { person } of bundle) ids[on ? 'add' : 'delete'](person.id);
        return ids;
      };
      return { bundle, on, toggle: () => setUnticked(after()) };
    });
    const untickedEmails = new Set(
      offered.filter((line) => !isTicked(line)).map(({ person }) => person.email),
    );
    return {
      to,
      setAudience: (next) => setChoice({ audience: next }),
      lines,
      skipped,
      choices,
      emails: findEmails(directory, to).filter((email) => !untickedEmails.has(email)),
      phones: [...new Set(lines.map(({ phone }) => phone))],
      contacted: { students: contacted, on: withoutContacted, set: setWithoutContacted },
      archived: { students: archived, on: withoutArchived, set: setWithoutArchived },
    };
  }, [
    directory,
    start.studentIds,
    audience,
    parentId,
    contacts,
    today,
    timeZone,
    withoutArchived,
    withoutContacted,
    unticked,
  ]);
}
