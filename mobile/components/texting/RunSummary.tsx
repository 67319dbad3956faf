import { type Run, setStopped, tally } from '@ymd/core/texting/run';
import { router } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/Icon';
import { MenuGroup, MenuRow } from '@/components/ui/Menu';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { BAR_TEXT_SCALE } from '@/components/ui/TopBar';
import { fewNames } from '@/lib/fewNames';
import { openNames } from '@/lib/nameLinks';
import { goBack } from '@/lib/navigation';
import { holdList } from '@/stores/selections';
import { changeRun } from '@/stores/textRuns';
import { LastStep } from './LastStep';

const studentsOf = (texts: Run['texts']): string[] => [...new Set(texts.flatMap((text) => text.studentIds))];

/** The end of a run, whether it was finished or stopped. */
export function RunSummary({ run }: { run: Run }): ReactElement {
  const { t } = useTranslation();
  const parts = tally(run);
  const { title } = run;
  const reached = { title, studentIds: studentsOf(parts.texted) };
  const rows = [
    { texts: parts.texted, tint: 'green', label: t('texting.run.texts', { count: parts.texted.length }) },
    {
      texts: parts.skipped,
      tint: 'grey',
      label: t('texting.skipped.count', { count: parts.skipped.length }),
    },
    { texts: parts.left, tint: 'gold', label: t('texting.run.left', { count: parts.left.length }) },
  ] as const;

  const bar = (
    <BottomBar>
      {parts.left.length > 0 && (
        <Button
          variant="secondary"
          label={t('texting.run.resume')}
          onPress={() => changeRun(run.id, (saved) => setStopped(saved, false))}
          maxTextScale={BAR_TEXT_SCALE}
          className="grow"
        />
      )}
      <Button label={t('common.done')} onPress={goBack} maxTextScale={BAR_TEXT_SCALE} className="grow" />
    </BottomBar>
  );

  return (
    <Screen title={title} bottomBar={bar}>
      <View className="items-center gap-3 py-6">
        <IconTile icon={CheckCheck} tint={parts.texted.length > 0 ? 'green' : 'grey'} size={72} />
        <Text variant="heading" role="heading" className="text-center">
          {t('texting.run.texted', { count: reached.studentIds.length })}
        </Text>
      </View>
      <LastStep run={run} />
      <MenuGroup>
        {rows.map(
          ({ texts, tint, label }) =>
            run.texts.length > 1 &&
            texts.length > 0 && (
              <MenuRow
                key={tint}
                icon={Users}
                tint={tint}
                label={label}
                detail={fewNames(texts.flatMap((text) => text.names))}
                onPress={() => openNames({ title: `${title}: ${label}`, studentIds: studentsOf(texts) })}
              />
            ),
        )}
      </MenuGroup>
      <MenuGroup>
        {reached.studentIds.length > 0 && (
          <MenuRow
            icon={NotebookPen}
            tint="violet"
            label={t('moments.add')}
            onPress={() => router.push({ pathname: '/moments/new', params: { list: holdList(reached) } })}
          />
        )}
      </MenuGroup>
    </Screen>
  );
}
