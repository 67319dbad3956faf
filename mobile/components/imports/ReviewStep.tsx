import type { ImportResult } from '@ymd/core/contract/imports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { MenuRow } from '@/components/ui/Menu';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { Draft, ImportFlow } from '@/hooks/useImportFlow';
import { LongGroup } from './LongGroup';
import { Additions, Problems } from './Outcome';
import { ReviewChoices } from './ReviewChoices';
import { StepBar } from './StepBar';
import { createdPhrases } from './words';

export function ReviewStep({
  flow,
  draft,
  result,
}: {
  flow: ImportFlow;
  draft: Draft;
  result: ImportResult;
}): ReactElement {
  const { t } = useTranslation();
  const { progress } = flow;
  const stage = t(progress === 1 ? 'imports.review.saving' : 'imports.review.sending');
  const changesNothing = createdPhrases(result.created).length + result.filled + result.linked === 0;
  return (
    <Screen
      title={t('imports.review.title')}
      subtitle={draft.document.name}
      onBack={flow.stepBack}
      bottomBar={
        <StepBar error={flow.error}>
          {progress !== null && (
            <View className="w-full gap-1.5">
              <Text variant="meta" aria-live="polite">
                {stage}
              </Text>
              <ProgressBar label={stage} value={progress} total={1} />
            </View>
          )}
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
