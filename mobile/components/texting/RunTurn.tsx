import { displayPhone } from '@ymd/core/people/phones';
import { calledName } from '@ymd/core/people/names';
import { fieldsIn, listNames } from '@ymd/core/texting/mergeFields';
import { type Directory, studentsNamed } from '@ymd/core/texting/recipients';
import { reword, type Run, setStopped, skip } from '@ymd/core/texting/run';
import { mayStillSend, type Text as OneText } from '@ymd/core/texting/texts';
import Send from 'lucide-react-native/icons/send';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StudentAvatar } from '@/components/photos/StudentAvatar';
import { Avatar } from '@/components/ui/Avatar';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/form/FieldRow';
import { Input } from '@/components/ui/Input';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { BAR_TEXT_SCALE } from '@/components/ui/TopBar';
import { useLastContact } from '@/hooks/useLastContact';
import { useMinistry } from '@/hooks/useMe';
import { openCurrentText } from '@/hooks/useTextRuns';
import { useCramped } from '@/hooks/useTextScale';
import { fewNames } from '@/lib/fewNames';
import { changeRun } from '@/stores/textRuns';
import { CopyButton } from './CopyButton';
import { LastStep } from './LastStep';

interface Props {
  run: Run;
  text: OneText;
  directory: Directory;
}

function Recipient({ text, directory }: Omit<Props, 'run'>): ReactElement {
  const { t } = useTranslation();
  const { region } = useMinistry();
  const cramped = useCramped();
  const students = studentsNamed(directory, text.studentIds);
  const [student] = students;
  const name = fewNames(text.names);
  const toParent = text.audience !== 'students';
  const lastContact = useLastContact(text.phones.length === 1 ? student?.id : undefined);
  return (
    <View className="flex-row items-center gap-3">
      {!cramped &&
        (student && text.names.length === 1 && !toParent ? (
          <StudentAvatar student={student} size={56} />
        ) : (
          <Avatar name={name} size={56} />
        ))}
      <View className="flex-1">
        <Text variant="cardTitle" role="heading">
          {name}
        </Text>
        {text.phones.length === 1 && <Text tone="muted">{displayPhone(text.phones.join(), region)}</Text>}
        {text.phones.length === 1 && toParent && (
          <Text variant="meta">
            {t('texting.compose.parentOf', { names: listNames(students.map(calledName)) })}
          </Text>
        )}
        {lastContact && <Text variant="meta">{lastContact}</Text>}
      </View>
    </View>
  );
}

/** One text of a run. Messages opens only on a tap: a loop could not be stopped from inside another app. */
export function RunTurn({ run, text, directory }: Props): ReactElement {
  const { t } = useTranslation();
  const at = run.steps.length;
  const total = run.texts.length;
  const [edit, setEdit] = useState<{ at: number; body: string }>();
  const body = edit?.at === at ? edit.body : text.body;
  const unfilled = fieldsIn(body).find((field) => !text.body.includes(field));
  const allowed = mayStillSend(directory, text);
  const busy = run.attempt !== null;
  const name = fewNames(text.names);

  const keepWording = (): void => {
    if (body !== text.body && !unfilled) changeRun(run.id, (saved) => reword(saved, body));
  };
  const send = (): Promise<void> => {
    keepWording();
    return openCurrentText(run.id);
  };

  const side = {
    variant: 'secondary',
    small: true,
    disabled: busy,
    maxTextScale: BAR_TEXT_SCALE,
    className: 'grow',
  } as const;
  const bar = (
    <BottomBar>
      <Button
        {...side}
        label={t('texting.run.stop')}
        onPress={() => changeRun(run.id, (saved) => setStopped(saved, true))}
      />
      <Button {...side} label={t('texting.run.skip')} onPress={() => changeRun(run.id, skip)} />
      <Button
        icon={Send}
        label={t(at === 0 ? 'texting.run.first' : 'texting.run.next', { name })}
        disabled={!allowed || unfilled !== undefined}
        loading={busy}
        maxTextScale={BAR_TEXT_SCALE}
        onPress={send}
        className="w-full"
      />
    </BottomBar>
  );

  return (
    <Screen title={t('texting.run.position', { at: at + 1, total })} subtitle={run.title} bottomBar={bar}>
      <ProgressBar label={t('texting.run.progress')} value={at} total={total} />
      <LastStep run={run} />
      <Card>
        <Recipient text={text} directory={directory} />
        <Input
          multiline
          label={t('texting.run.message', { name })}
          value={body}
          onChangeText={(words) => setEdit({ at, body: words })}
          onBlur={keepWording}
          className="min-h-36"
        />
        <FieldError message={unfilled && t('texting.run.unfilled', { field: unfilled })} />
        <Text variant="meta">{t('texting.run.rewordHint')}</Text>
      </Card>
      {allowed ? (
        text.phones.length > 1 && <CopyButton kind="numbers" values={text.phones} />
      ) : (
        <Notice tone="warning" message={t('texting.run.outdated')} />
      )}
      {at + 1 < total && (
        <Text variant="meta" className="px-1">
          {t('texting.run.upNext', {
            names: fewNames(run.texts.slice(at + 1).flatMap(({ names }) => names)),
          })}
        </Text>
      )}
    </Screen>
  );
}
