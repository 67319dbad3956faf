import { zodResolver } from '@hookform/resolvers/zod';
import { profileFields } from '@ymd/core/contract/accounts';
import { phoneIn } from '@ymd/core/contract/values';
import { displayPhone } from '@ymd/core/people/phones';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen, savedAndBack } from '@/components/ui/form/FormScreen';
import { TextField } from '@/components/ui/form/TextField';
import { MenuGroup } from '@/components/ui/Menu';
import { changedFields } from '@/hooks/recordWrites';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useMe, useMinistry } from '@/hooks/useMe';

export default function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const [opened] = useState(useMe());
  const { firstName, lastName, phone } = opened;
  const { region } = useMinistry();
  const update = useApiMutation('auth.updateMe');
  const form = useForm({
    resolver: zodResolver(profileFields.extend({ phone: phoneIn(region) })),
    defaultValues: { firstName, lastName, phone: phone && displayPhone(phone, region) },
  });
  const { control } = form;
  return (
    <FormScreen
      form={form}
      title={t('accounts.profile.edit')}
      onSave={(values) => update.mutateAsync({ body: changedFields(opened, values) }).then(savedAndBack)}
    >
      <MenuGroup footer={t('accounts.profile.emailHint')}>
        <TextField control={control} name="firstName" kind="name" label={t('accounts.fields.firstName')} />
        <TextField control={control} name="lastName" kind="name" label={t('accounts.fields.lastName')} />
        <TextField control={control} name="phone" kind="phone" label={t('accounts.fields.phone')} />
      </MenuGroup>
    </FormScreen>
  );
}
