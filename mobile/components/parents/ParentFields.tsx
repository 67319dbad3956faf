import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactFields } from '@/components/students/ContactFields';
import { TextField } from '@/components/ui/form/TextField';
import { MenuGroup } from '@/components/ui/Menu';
import type { ParentForm } from './parentValues';

export function ParentFields({ control }: Pick<ParentForm, 'control'>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <MenuGroup>
        {(['firstName', 'lastName'] as const).map((name) => (
          <TextField
            key={name}
            control={control}
            name={name}
            kind="name"
            label={t(`students.fields.${name}`)}
          />
        ))}
        <TextField
          control={control}
          name="relation"
          label={t('parents.relation')}
          placeholder={t('parents.relationPlaceholder')}
        />
      </MenuGroup>
      <ContactFields control={control} />
    </>
  );
}
