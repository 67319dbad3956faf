import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useSeries } from '@/hooks/useSeries';

interface Props {
  /** A series' id, or undefined for all events. */
  value: string | undefined;
  onChange: (seriesId: string | undefined) => void;
}

/** Narrows figures to one series. A ministry without series is not offered it. */
export function SeriesChip({ value, onChange }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const series = useSeries().items.map(({ id, name }) => ({ value: id, label: name }));
  if (series.length === 0) return null;

  const all = { value: undefined, label: t('trends.allEvents') };
  return (
    <>
      <Chip
        dropdown
        selected={value !== undefined}
        label={(series.find((option) => option.value === value) ?? all).label}
        onPress={() => setOpen(true)}
      />
      <OptionSheet<string | undefined>
        open={open}
        onClose={() => setOpen(false)}
        title={t('trends.whichEvents')}
        options={[all, ...series]}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
