import type { ImportResult, Problem } from '@ymd/core/contract/imports';
import { problemsCsv } from '@ymd/core/imports/templates';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { formatDay } from '@/lib/dates';
import { LongGroup } from './LongGroup';
import { shareCsv } from './shareCsv';
import { createdPhrases } from './words';

const NAMES_SHOWN = 12;
const someOf = (names: string[]): string =>
  names.slice(0, NAMES_SHOWN).join(', ') + (names.length > NAMES_SHOWN ? '…' : '');

/** What an import adds, before or after it is confirmed. */
export function Additions({ result }: { result: ImportResult }): ReactElement {
  const { t } = useTranslation();
  const { created, matchedStudents, filled, linked, newSchools, newSeries, span } = result;
  const lines = [
    span && t('imports.review.span', { from: formatDay(span.from), to: formatDay(span.to) }),
    newSchools.length > 0 && t('imports.review.schools', { names: someOf(newSchools) }),
    newSeries.length > 0 && t('imports.review.series', { names: someOf(newSeries) }),
    linked > 0 && t('imports.review.linked', { count: linked }),
    matchedStudents > 0 && t('imports.review.matched', { count: matchedStudents }),
    filled > 0 && t('imports.review.filled', { count: filled }),
  ];
  return (
    <>
      <Card>
        <View className="gap-1">
          <Text variant="label">
            {t(result.id === null ? 'imports.review.willAdd' : 'imports.review.added')}
          </Text>
          <Text variant="heading" role="heading">
            {createdPhrases(created).join(', ') || t('imports.review.nothingNew')}
          </Text>
          {lines.map((line) => line && <Text key={line}>{line}</Text>)}
        </View>
      </Card>
      {result.notes.map((note) => (
        <Notice key={note} message={note} />
      ))}
    </>
  );
}

/** Every row that does not go in as written. */
export function Problems({ result }: { result: ImportResult }): ReactElement {
  const { t } = useTranslation();
  const { problems, passedOver } = result;
  const row = ({ row: number, column, message }: Problem, index: number): ReactElement => (
    <View key={index} className="px-4 py-2.5">
      <Text variant="meta" weight="semibold">
        {column
          ? t('imports.review.rowAndColumn', { row: number, column })
          : t('imports.review.row', { row: number })}
      </Text>
      <Text tone="strong">{message}</Text>
    </View>
  );
  return (
    <>
      <LongGroup title={t('imports.review.problems')} items={problems}>
        {row}
      </LongGroup>
      <LongGroup title={t('imports.review.passedOver')} items={passedOver} first={3}>
        {row}
      </LongGroup>
      {problems.length + passedOver.length > 0 && (
        <Button
          variant="secondary"
          icon={Download}
          label={t('imports.review.saveProblems')}
          onPress={() => shareCsv(t('imports.review.problemsFile'), problemsCsv(result))}
        />
      )}
    </>
  );
}
