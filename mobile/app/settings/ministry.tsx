import { zodResolver } from '@hookform/resolvers/zod';
import { ministryFields } from '@ymd/core/contract/accounts';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RegionField, TimeZoneField } from '@/components/auth/PlaceFields';
import { Allowed } from '@/components/ui/Allowed';
import { FormScreen, savedAndBack } from '@/components/ui/form/FormScreen';
import { TextField } from '@/components/ui/form/TextField';
import { MenuGroup } from '@/components/ui/Menu';
import { changedFields } from '@/hooks/recordWrites';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useMinistry } from '@/hooks/useMe';

export default function MinistryScreen(): ReactElement {
  const { t } = useTranslation();
  const [opened] = useState(useMinistry());
  const { name, timeZone, region } = opened;
  const update = useApiMutation('ministry.update');
  const form = useForm({ resolver: zodResolver(ministryFields), defaultValues: { name, timeZone, region } });
  const { control } = form;
  const title = t('accounts.settings.ministry');
  return (
    <Allowed needs="admin" title={title}>
      <FormScreen
        form={form}
        title={title}
        onSave={(values) => update.mutateAsync({ body: changedFields(opened, values) }).then(savedAndBack)}
      >
        <MenuGroup footer={t('accounts.settings.detailsHint')}>
          <TextField control={control} name="name" kind="name" label={t('accounts.fields.ministryName')} />
          <TimeZoneField control={control} name="timeZone" />
          <RegionField control={control} name="region" />
        </MenuGroup>
      </FormScreen>
    </Allowed>
  );
}
