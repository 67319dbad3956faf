import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { MenuRow } from '@/components/ui/Menu';
import { Sheet } from '@/components/ui/Sheet';
import { confirmDiscard } from '@/stores/overlays';
import { ParentFields } from './ParentFields';
import { type ParentDraft, useParentForm } from './parentValues';

interface Props {
  familyName: () => string;
  onAdd: (parent: ParentDraft) => void;
}

/** A row that opens a parent's fields in a sheet. Closing the sheet with something typed asks first. */
export function NewParentRow({ familyName, onAdd }: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const form = useParentForm();
  const { isDirty } = useFormState({ control: form.control });

  const begin = (): void => {
    form.reset({ ...form.formState.defaultValues, lastName: familyName() });
    setOpen(true);
  };
  const close = async (): Promise<void> => {
    setOpen(false);
    if (isDirty && !(await confirmDiscard())) setOpen(true);
  };
  const add = form.handleSubmit((parent) => {
    onAdd(parent);
    setOpen(false);
  });

  return (
    <>
      <MenuRow icon={Plus} label={t('parents.addNew')} onPress={begin} />
      <Sheet
        open={open}
        onClose={close}
        title={t('parents.new')}
        footer={<Button label={t('parents.add')} onPress={add} />}
      >
        <ParentFields control={form.control} />
      </Sheet>
    </>
  );
}
