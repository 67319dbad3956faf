import type { Student } from '@ymd/core/contract/roster';
import { displayPhone } from '@ymd/core/people/phones';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { FactRow } from '@/components/ui/FactRow';
import { useMinistry } from '@/hooks/useMe';

/** The phone and email of a student or a parent, where they are known. */
export function ContactFacts({
  person,
}: {
  person: Pick<Student, 'phone' | 'email' | 'doNotText'>;
}): ReactElement {
  const { t } = useTranslation();
  const { region } = useMinistry();
  const { phone, email, doNotText } = person;
  return (
    <>
      {phone !== null && (
        <FactRow
          icon={Phone}
          tint="green"
          label={t('students.fields.phone')}
          value={displayPhone(phone, region)}
          trailing={doNotText && <Badge tint="red" label={t('students.fields.doNotText')} />}
        />
      )}
      {email !== null && <FactRow icon={Mail} label={t('students.fields.email')} value={email} />}
    </>
  );
}
