import type { Run } from '@ymd/core/texting/run';
import Check from 'lucide-react-native/icons/check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { takeBackLastStep } from '@/hooks/useTextRuns';
import { fewNames } from '@/lib/fewNames';

/** What became of the text before this one. Only a phone that saw it go leaves no way back. */
export function LastStep({ run }: { run: Run }): ReactElement | null {
  const { t } = useTranslation();
  const step = run.steps.at(-1);
  const text = run.texts[run.steps.length - 1];
  if (!step || !text) return null;
  const skipped = step.outcome === 'skipped';
  const tone = skipped ? 'body' : 'success';
  return (
    <View
      className={`flex-row flex-wrap items-center justify-end rounded-xl pl-3 ${skipped ? 'bg-fill' : 'bg-success-tint'}`}
    >
      <View aria-live="polite" className="min-h-11 grow basis-40 flex-row items-center gap-2 py-2">
        <Icon as={skipped ? SkipForward : Check} size={18} tone={tone} />
        <Text tone={tone} className="flex-1">
          {t(`texting.run.${step.outcome}`, { names: fewNames(text.names) })}
        </Text>
      </View>
      {step.outcome !== 'sent' && (
        <Button
          small
          variant="link"
          label={t(skipped ? 'texting.run.goBack' : 'texting.run.notSent')}
          disabled={run.attempt !== null}
          onPress={() => takeBackLastStep(run.id)}
        />
      )}
    </View>
  );
}
