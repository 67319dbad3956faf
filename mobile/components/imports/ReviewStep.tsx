import type { ImportResult } from '@ymd/core/contract/imports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { MenuRow } from '@/components/ui/Menu';
import { Screen } from '@/components/ui/Screen';
import { ImportProgress } from './ImportProgress';
import { LongGroup } from './LongGroup';
import { Additions, Problems } from './Outcome';
import { ReviewChoices } from './ReviewChoices';
import { StepBar } from './StepBar';
import type { StepProps } from './stepProps';
import { createdPhrases } from './words';

export function ReviewStep({ flow, draft, result }: StepProps & { result: ImportResult }): ReactElement {
  const { t } = useTranslation();
  const changesNothing = createdPhrases(result.created).length + result.filled + result.linked === 0;
  return (
    <Screen
      title={t('imports.review.title')}
      subtitle={draft.document.name}
      onBack={flow.stepBack}
      bottomBar={
        <StepBar error={flow.error}>
          {flow.progress !== null && <ImportProgress sent={flow.progress} />}
          <Button
            label={t('imports.review.confirm')}
            loading={flow.busy}
            disabled={changesNothing}
            onPress={flow.confirm}
            className="grow"
          />
        </StepBar>
      }
    >
      <Additions result={result} />
      <ReviewChoices flow={flow} choices={draft.choices} result={result} />
      <Problems result={result} />
      <LongGroup title={t('imports.review.newStudents')} items={result.added}>
        {({ row, name }) => <MenuRow key={row} label={name} value={t('imports.review.row', { row })} />}
      </LongGroup>
    </Screen>
  );
}
