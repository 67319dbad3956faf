import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseOrRefuse, Refusal } from '@ymd/core/contract/refusal';
import { dateRange } from '@ymd/core/contract/trends';
import { isoRange, rangeOf } from '@ymd/core/trends/ranges';
import { Button } from '@/components/ui/Button';
import { DateTimeInput } from '@/components/ui/form/DateTimeInput';
import { FieldRow } from '@/components/ui/form/FieldRow';
import { MenuGroup } from '@/components/ui/Menu';
import { Sheet } from '@/components/ui/Sheet';
import { useToday } from '@/hooks/useToday';
import type { Dates } from '@/lib/ranges';

interface Props {
  open: boolean;
  onClose: () => void;
  /** Shown until the person changes a date. */
  start: Dates;
  onChoose: (dates: Dates) => void;
}

/** Two dates, judged by the same function as on the server. */
export function DatesSheet({ open, onClose, start, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [typed, setTyped] = useState<Partial<Dates>>();
  const [problem, setProblem] = useState<Refusal>();
  const dates = typed ?? start;

  const submit = (): void => {
    try {
      onChoose(isoRange(rangeOf(parseOrRefuse(dateRange, dates), today)));
      onClose();
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      setProblem(error);
    }
  };

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t('trends.range.chooseDates')}
      footer={<Button label={t('trends.range.show')} onPress={submit} />}
    >
      <MenuGroup>
        {(['from', 'to'] as const).map((end) => (
          <FieldRow
            key={end}
            label={t(`trends.range.${end}`)}
            error={problem?.field === end ? problem.message : undefined}
          >
            <DateTimeInput
              mode="date"
              label={t(`trends.range.${end}`)}
              value={dates[end] ?? null}
              onChange={(date) => {
                setTyped({ ...dates, [end]: date ?? undefined });
                setProblem(undefined);
              }}
            />
          </FieldRow>
        ))}
      </MenuGroup>
    </Sheet>
  );
}
