import { audience } from '@ymd/core/contract/care';
import { calledName, displayName } from '@ymd/core/people/names';
import { displayPhone } from '@ymd/core/people/phones';
import { listNames } from '@ymd/core/texting/mergeFields';
import { isParent } from '@ymd/core/texting/recipients';
import Archive from 'lucide-react-native/icons/archive';
import History from 'lucide-react-native/icons/history';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { MenuGroup, MenuRow } from '@/components/ui/Menu';
import { PersonRow } from '@/components/ui/PersonRow';
import { Segmented } from '@/components/ui/Segmented';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useLastContact } from '@/hooks/useLastContact';
import { useMinistry } from '@/hooks/useMe';
import type { Recipients } from '@/hooks/useRecipients';
import { fewNames } from '@/lib/fewNames';

function RecipientRow({
  bundle,
  on,
  toggle,
  last,
}: Recipients['choices'][number] & { last: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { region } = useMinistry();
  const line = bundle.find(({ person }) => isParent(person)) ?? bundle[0];
  const lastContact = useLastContact(line?.student.id);
  if (!line) return null;
  const names = listNames([...new Set(bundle.map(({ student }) => student))].map(calledName));
  const details = [
    displayPhone(line.phone, region),
    isParent(line.person) && t('texting.compose.parentOf', { names }),
  ];
  return (
    <PersonRow
      name={displayName(line.person)}
      detail={details.filter(Boolean).join(' · ')}
      note={lastContact}
      checked={on}
      onPress={toggle}
      last={last}
    />
  );
}

/** Who the text is for, how many numbers that makes, and the switches that leave some out. */
export function RecipientsCard({ recipients }: { recipients: Recipients }): ReactElement {
  const { t } = useTranslation();
  const { to, setAudience, lines, skipped, phones, choices } = recipients;
  const [listing, setListing] = useState(false);
  const names = useMemo(() => [...new Set(lines.map(({ person }) => person))].map(displayName), [lines]);
  const numbers = t('texting.compose.numbers', { count: phones.length });
  const skips = t('texting.skipped.count', { count: skipped.length });
  const switches = [
    { kind: 'contacted', icon: History, tint: 'gold' },
    { kind: 'archived', icon: Archive, tint: 'grey' },
  ] as const;

  return (
    <>
      <Segmented
        label={t('texting.compose.audience')}
        options={audience.options.map((value) => ({ value, label: t(`texting.compose.audiences.${value}`) }))}
        value={to.audience}
        onChange={setAudience}
      />
      <MenuGroup>
        <MenuRow
          icon={Users}
          label={skipped.length > 0 ? t('texting.compose.reach', { numbers, skipped: skips }) : numbers}
          detail={fewNames(names)}
          onPress={choices.length > 0 ? () => setListing(true) : undefined}
        />
        {switches.map(({ kind, ...look }) => {
          const { students, on, set } = recipients[kind];
          return (
            students.length > 0 && (
              <SwitchRow
                key={kind}
                {...look}
                label={t(`texting.compose.${kind}`, { count: students.length })}
                detail={fewNames(students.map(displayName))}
                value={on}
                onChange={set}
              />
            )
          );
        })}
      </MenuGroup>
      <Sheet
        tall
        open={listing}
        onClose={() => setListing(false)}
        title={numbers}
        footer={<Button label={t('common.done')} onPress={() => setListing(false)} />}
      >
        <List data={choices} renderItem={({ item, last }) => <RecipientRow {...item} last={last} />} />
      </Sheet>
    </>
  );
}
