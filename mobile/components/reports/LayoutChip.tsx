import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { OptionSheet } from '@/components/ui/OptionSheet';
import type { Layouts } from '@/hooks/useLayouts';

export function LayoutChip({
  layouts: { choices, chosen, edited, choose },
}: {
  layouts: Layouts;
}): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const name = edited ? t('reports.layouts.edited', { name: chosen.name }) : chosen.name;
  return (
    <>
      <Chip
        dropdown
        selected
        label={name}
        aria-label={t('reports.layouts.choose', { name })}
        onPress={() => setOpen(true)}
      />
      <OptionSheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('reports.layouts.title')}
        options={choices.map(({ id, name: label, hint }) => ({ value: id, label, detail: hint }))}
        value={edited ? undefined : chosen.id}
        onChange={(id) => choose(id)}
      />
    </>
  );
}
