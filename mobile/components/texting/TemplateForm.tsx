import { zodResolver } from '@hookform/resolvers/zod';
import { type Template, templateFields } from '@ymd/core/contract/care';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { TextField } from '@/components/ui/form/TextField';
import { MenuGroup } from '@/components/ui/Menu';
import { Section } from '@/components/ui/Section';
import { changedFields } from '@/hooks/recordWrites';
import { templateWrites } from '@/hooks/useTemplates';
import { goBack } from '@/lib/navigation';
import { toast } from '@/stores/overlays';
import { MessageField } from './MessageField';

export function TemplateForm({ template }: { template?: Template }): ReactElement {
  const { t } = useTranslation();
  const [before] = useState({ name: template?.name ?? '', body: template?.body ?? '' });
  const form = useForm({ resolver: zodResolver(templateFields), defaultValues: before });
  const { field, fieldState } = useController({ control: form.control, name: 'body' });

  const save = (values: typeof before): void => {
    if (template) templateWrites.update(template.id, changedFields(before, values));
    else templateWrites.create(values);
    toast(t('texting.templates.savedToast'));
    goBack();
  };

  const onDelete = template && {
    label: t('texting.templates.delete'),
    title: t('texting.templates.deleteTitle', { name: template.name }),
    message: t('texting.templates.deleteHint'),
    remove: () => templateWrites.remove(template.id),
  };

  return (
    <FormScreen
      form={form}
      title={t(`texting.templates.${template ? 'edit' : 'add'}`)}
      onSave={save}
      onDelete={onDelete}
    >
      <MenuGroup>
        <TextField control={form.control} name="name" label={t('texting.templates.name')} />
      </MenuGroup>
      <Section title={t('texting.message.label')}>
        <MessageField value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
      </Section>
    </FormScreen>
  );
}
