import type { ColumnRead } from '@ymd/core/contract/imports';
import { DATE_COLUMN, FIELDS_OF, type Reading } from '@ymd/core/imports/fields';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { ColumnRow } from './ColumnRow';
import { FileChoices } from './FileChoices';
import { LongGroup } from './LongGroup';
import { StepBar } from './StepBar';
import type { StepProps } from './stepProps';
import { headerOf, readingLabel } from './words';

const COLUMNS_SHOWN = 16;

export function ColumnsStep({ kind, flow, draft }: StepProps): ReactElement {
  const { t } = useTranslation();
  const [editing, setEditing] = useState<{ column?: ColumnRead; open: boolean }>({ open: false });
  const { columns, rows } = draft.read;
  const readings: Reading[] =
    kind === 'attendance' ? [DATE_COLUMN, ...FIELDS_OF[kind]] : [...FIELDS_OF[kind]];
  const row = (column: ColumnRead): ReactElement => (
    <ColumnRow key={column.position} column={column} onPress={() => setEditing({ column, open: true })} />
  );
  return (
    <Screen
      title={t('imports.columns.title')}
      subtitle={draft.document.name}
      onBack={flow.stepBack}
      bottomBar={
        <StepBar error={flow.error}>
          <Button
            label={t('imports.columns.next')}
            loading={flow.busy}
            onPress={flow.preview}
            className="grow"
          />
        </StepBar>
      }
    >
      <Text>{t('imports.columns.hint', { count: rows })}</Text>
      <FileChoices {...{ kind, flow, draft }} />
      <LongGroup
        title={t('imports.columns.read')}
        items={columns.filter(({ field }) => field)}
        first={COLUMNS_SHOWN}
      >
        {row}
      </LongGroup>
      <LongGroup
        title={t('imports.columns.unread')}
        items={columns.filter(({ field }) => !field)}
        first={COLUMNS_SHOWN}
      >
        {row}
      </LongGroup>
      <OptionSheet<Reading | null>
        open={editing.open}
        onClose={() => setEditing({ ...editing, open: false })}
        title={t('imports.columns.readAs', { header: editing.column ? headerOf(editing.column) : '' })}
        options={[
          { value: null, label: t('imports.columns.skip') },
          ...readings.map((value) => ({ value, label: readingLabel(value) })),
        ]}
        value={editing.column?.field}
        onChange={(field) => editing.column && flow.readColumnAs(editing.column.position, field)}
      />
    </Screen>
  );
}
