import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '@/components/ui/Button';
import { MenuRow } from '@/components/ui/Menu';
import { Sheet } from '@/components/ui/Sheet';
import { ParentFields } from './ParentFields';
import { type ParentDraft, useParentForm } from './parentValues';

interface Props {
  familyName: () => string;
  onAdd: (parent: ParentDraft) => void;
}

/** A row that opens a parent's fields in a sheet. Closing the sheet keeps what was typed for the next time. */
export function NewParentRow({ familyName, onAdd }: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const form = useParentForm();

  const begin = (): void => {
    if (form.getValues('lastName') === '') form.setValue('lastName', familyName());
    setOpen(true);
  };
  const add = form.handleSubmit((parent) => {
    onAdd(parent);
    setOpen(false);
    form.reset();
  });

  return (
    <>
      <MenuRow icon={Plus} label={t('parents.addNew')} onPress={begin} />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('parents.new')}
        footer={<Button label={t('parents.add')} onPress={add} />}
      >
        <ParentFields control={form.control} />
      </Sheet>
    </>
  );
}
