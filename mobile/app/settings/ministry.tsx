import { zodResolver } from '@hookform/resolvers/zod';
import { ministryFields } from '@ymd/core/contract/accounts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RegionField, TimeZoneField } from '@/components/auth/PlaceFields';
import { Allowed } from '@/components/ui/Allowed';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { TextField } from '@/components/ui/form/TextField';
import { MenuGroup } from '@/components/ui/Menu';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useMinistry } from '@/hooks/useMe';
import { goBack } from '@/lib/navigation';

export default function MinistryScreen(): ReactElement {
  const { t } = useTranslation();
  const { name, timeZone, region } = useMinistry();
  const update = useApiMutation('ministry.update');
  const form = useForm({ resolver: zodResolver(ministryFields), defaultValues: { name, timeZone, region } });
  const { control } = form;
  const title = t('accounts.settings.ministry');
  return (
    <Allowed needs="admin" title={title}>
      <FormScreen form={form} title={title} onSave={(body) => update.mutateAsync({ body }).then(goBack)}>
        <MenuGroup footer={t('accounts.settings.detailsHint')}>
          <TextField control={control} name="name" kind="name" label={t('accounts.fields.ministryName')} />
          <TimeZoneField control={control} name="timeZone" />
          <RegionField control={control} name="region" />
        </MenuGroup>
      </FormScreen>
    </Allowed>
  );
}
