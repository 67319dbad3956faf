import { message } from '@ymd/core/texting/mergeFields';
import { type Addressing, type Directory, type Line } from '@ymd/core/texting/recipients';
import { bundleLines, type Text as OneText, type TextMode, writeText } from '@ymd/core/texting/texts';
import { router } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { BAR_TEXT_SCALE } from '@/components/ui/TopBar';
import { useCanSendTexts } from '@/hooks/useCanSendTexts';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useMe } from '@/hooks/useMe';
import { useRecipients } from '@/hooks/useRecipients';
import { openCurrentText } from '@/hooks/useTextRuns';
import { confirmDiscard } from '@/stores/overlays';
import { addRun, draftFor, forgetRun, keepDraft, savedRun } from '@/stores/textRuns';
import { CopyButton } from './CopyButton';
import { MessageSection } from './MessageSection';
import { ModeChoice } from './ModeChoice';
import { RecipientsCard } from './RecipientsCard';
import { SkippedStudents } from './SkippedStudents';
import { TextPreview } from './TextPreview';
import { UnfinishedTexts } from './UnfinishedTexts';

/** Several texts go to their own screen. A single one opens at once, and cancelling it stays here. */
async function startTexting(title: string, texts: OneText[]): Promise<boolean> {
  const id = addRun(title, texts);
  if (id === undefined) return false;
  if (texts.length === 1) await openCurrentText(id);
  const started = texts.length > 1 || savedRun(id)?.steps.length === 1;
  if (started) router.replace(`/texts/${id}`);
  else forgetRun(id);
  return started;
}

interface Props {
  title: string;
  directory: Directory;
  to: Addressing;
}

export function Composer({ title, directory, to }: Props): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const hasSms = useCanSendTexts();
  const recipients = useRecipients(directory, to);
  const { lines, phones, emails } = recipients;
  // One by one is the default: a group text shows minors' numbers to everyone in it.
  const [chosenMode, setMode] = useState<TextMode>('individual');
  const [body, setBody] = useState(() => draftFor(title));
  const starting = useRef(false);

  const mode = phones.length > 1 ? chosenMode : 'individual';
  const bundles = useMemo(() => bundleLines(lines, mode), [lines, mode]);
  const problem = message.safeParse(body).error?.issues[0]?.message;
  const write = (bundle: Line[]): OneText => writeText(bundle, body.trim(), me, mode);

  const changeBody = (words: string): void => {
    setBody(words);
    keepDraft(title, words);
  };

  // The draft outlasts a closed app. Leaving on purpose asks, and then drops it.
  useLeaveGuard(body.trim() !== '', async () => {
    if (starting.current) return true;
    const leaving = await confirmDiscard();
    if (leaving) keepDraft(title, '');
    return leaving;
  });

  const start = async (): Promise<void> => {
    // A second tap can arrive before the next screen does.
    if (starting.current) return;
    starting.current = true;
    starting.current = await startTexting(title, bundles.map(write));
  };

  const action = bundles.length > 1 ? 'start' : mode === 'group' ? 'openGroup' : 'open';
  const bar = (
    <BottomBar>
      {hasSms ? (
        <Button
          icon={Send}
          label={t(`texting.compose.${bundles.length === 0 ? 'nobody' : action}`, { count: bundles.length })}
          disabled={bundles.length === 0 || problem !== undefined}
          maxTextScale={BAR_TEXT_SCALE}
          onPress={start}
          className="grow"
        />
      ) : (
        <CopyButton main kind="numbers" values={phones} />
      )}
    </BottomBar>
  );
  const skipped = <SkippedStudents title={title} directory={directory} recipients={recipients} />;

  return (
    <Screen title={t('texting.compose.title')} subtitle={title} bottomBar={bar}>
      {!hasSms && (
        <Notice tone="warning" message={t('texting.cannotText')}>
          <Text tone="accent" className="-mt-2 pl-7">
            {t('texting.cannotTextHint')}
          </Text>
        </Notice>
      )}
      <UnfinishedTexts title={title} />
      <RecipientsCard recipients={recipients} />
      {phones.length === 0 && skipped}
      {phones.length > 1 && <ModeChoice mode={mode} onChange={setMode} numbers={phones.length} />}
      <MessageSection body={body} onChange={changeBody} error={problem} />
      <TextPreview bundles={bundles} write={write} />
      {phones.length > 0 && skipped}
      <View className="flex-row flex-wrap gap-2">
        {hasSms && <CopyButton kind="numbers" values={phones} />}
        <CopyButton kind="emails" values={emails} />
      </View>
      <Text variant="meta" className="px-1 text-center">
        {t('texting.compose.ownNumber')}
      </Text>
    </Screen>
  );
}
