import { zodResolver } from '@hookform/resolvers/zod';
import { PERMISSIONS } from '@ymd/core/contract/access';
import { role, type Staff, staffFields } from '@ymd/core/contract/accounts';
import { phoneIn } from '@ymd/core/contract/values';
import { displayPhone } from '@ymd/core/people/phones';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { type Deletion, FormScreen } from '@/components/ui/form/FormScreen';
import { SelectField } from '@/components/ui/form/SelectField';
import { SwitchField } from '@/components/ui/form/SwitchField';
import { TextField } from '@/components/ui/form/TextField';
import { MenuGroup } from '@/components/ui/Menu';
import { useMinistry } from '@/hooks/useMe';

export type StaffValues = z.output<typeof staffFields>;

const NEWCOMER: StaffValues = {
  firstName: '',
  lastName: '',
  email: '',
  phone: null,
  role: 'staff',
  permissions: {
    editStudents: false,
    viewMoments: false,
    manageGroups: false,
    manageEvents: false,
    sendTexts: false,
  },
  active: true,
};

interface Props {
  /** Without one, the form is an invite. */
  staff?: Staff;
  onSave: (values: StaffValues) => Promise<unknown>;
  onDelete?: Deletion;
}

export function StaffForm({ staff, onSave, onDelete }: Props): ReactElement {
  const { t } = useTranslation();
  const { region } = useMinistry();
  const form = useForm({
    resolver: zodResolver(staffFields.extend({ phone: phoneIn(region) })),
    defaultValues: staff ? { ...staff, phone: staff.phone && displayPhone(staff.phone, region) } : NEWCOMER,
  });
  const { control } = form;
  const isAdmin = useWatch({ control, name: 'role' }) === 'admin';
  const roles = role.options.map((value) => ({
    value,
    label: t(`accounts.staff.roles.${value}`),
    detail: t(`accounts.staff.roleHints.${value}`),
  }));
  return (
    <FormScreen
      form={form}
      title={t(staff ? 'accounts.staff.edit' : 'accounts.staff.invite')}
      saveLabel={staff ? undefined : t('accounts.staff.inviteSubmit')}
      onSave={onSave}
      onDelete={onDelete}
    >
      <MenuGroup>
        <TextField control={control} name="firstName" kind="name" label={t('accounts.fields.firstName')} />
        <TextField control={control} name="lastName" kind="name" label={t('accounts.fields.lastName')} />
        <TextField control={control} name="email" kind="email" label={t('accounts.fields.email')} />
        <TextField control={control} name="phone" kind="phone" label={t('accounts.fields.phone')} />
      </MenuGroup>
      <MenuGroup
        title={t('accounts.staff.permissions')}
        footer={t(isAdmin ? 'accounts.staff.roleHints.admin' : 'accounts.staff.everyone')}
      >
        <SelectField control={control} name="role" label={t('accounts.staff.role')} options={roles} />
        {!isAdmin &&
          PERMISSIONS.map((name) => (
            <SwitchField
              key={name}
              control={control}
              name={`permissions.${name}`}
              label={t(`accounts.permissions.${name}`)}
              hint={t(`accounts.permissionHints.${name}`)}
            />
          ))}
      </MenuGroup>
      {staff && (
        <MenuGroup footer={t('accounts.staff.activeHint')}>
          <SwitchField control={control} name="active" label={t('accounts.staff.active')} />
        </MenuGroup>
      )}
    </FormScreen>
  );
}
