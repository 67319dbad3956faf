import type { ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SwitchField } from '@/components/ui/form/SwitchField';
import { TextField } from '@/components/ui/form/TextField';
import { MenuGroup } from '@/components/ui/Menu';

type Reachable = { phone: string | null; email: string | null; doNotText: boolean };

/** The same three fields for a student and for a parent. */
export function ContactFields<Values extends Reachable, Output>(props: {
  control: Control<Values, unknown, Output>;
}): ReactElement {
  const { t } = useTranslation();
  const field = (name: keyof Reachable) => ({
    ...props,
    name: name as FieldPath<Values>,
    label: t(`students.fields.${name}`),
  });
  return (
    <MenuGroup title={t('students.form.contact')}>
      <TextField {...field('phone')} kind="phone" />
      <TextField {...field('email')} kind="email" autoComplete="off" optional />
      <SwitchField {...field('doNotText')} hint={t('students.fields.doNotTextHint')} />
    </MenuGroup>
  );
}
