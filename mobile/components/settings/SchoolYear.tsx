import { isoDay } from '@ymd/core/calendar/days';
import { dayOf } from '@ymd/core/calendar/zones';
import { Refusal } from '@ymd/core/contract/refusal';
import { LAST_GRADE } from '@ymd/core/people/grades';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MenuGroup, MenuRow } from '@/components/ui/Menu';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Text } from '@/components/ui/Text';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useMinistry } from '@/hooks/useMe';
import { useActiveStudents } from '@/hooks/useStudents';
import { formatDay } from '@/lib/dates';
import { openNames } from '@/lib/nameLinks';
import { confirm, toast, toastFailure } from '@/stores/overlays';

type Fate = 'promoted' | 'archived' | 'blank';

const fateOf = (grade: number | null): Fate =>
  grade === null ? 'blank' : grade === LAST_GRADE ? 'archived' : 'promoted';

export function NextSchoolYear(): ReactElement {
  const { t } = useTranslation();
  const preview = useApiQuery('promotions.create', { query: { dryRun: 'true' } });
  const promote = useApiMutation('promotions.create');
  const students = useActiveStudents().items;
  const row = (fate: Fate, count?: number): ReactElement => {
    const title = t(`accounts.schoolYear.${fate}`);
    const studentIds = students.filter(({ grade }) => fateOf(grade) === fate).map(({ id }) => id);
    return (
      <MenuRow
        key={fate}
        label={title}
        value={t('common.students', { count: count ?? studentIds.length })}
        onPress={studentIds.length > 0 ? () => openNames({ title, studentIds }) : undefined}
      />
    );
  };
  const start = async (): Promise<void> => {
    if (
      !(await confirm({
        title: t('accounts.schoolYear.confirmTitle'),
        confirmLabel: t('accounts.schoolYear.start'),
      }))
    )
      return;
    await promote.mutateAsync({});
    toast(t('accounts.schoolYear.started'));
  };
  if (preview.error instanceof Refusal && preview.error.status === 409)
    return <Notice message={t('accounts.schoolYear.tooSoon')} />;
  return (
    <QueryState query={preview}>
      {({ promoted, archived }) => (
        <>
          <MenuGroup title={t('accounts.schoolYear.preview')} footer={t('accounts.schoolYear.past')}>
            {row('promoted', promoted)}
            {row('archived', archived)}
            {students.length > 0 && row('blank')}
          </MenuGroup>
          <Button
            label={t('accounts.schoolYear.start')}
            disabled={promoted + archived === 0}
            loading={promote.isPending}
            onPress={() => start().catch(toastFailure)}
          />
        </>
      )}
    </QueryState>
  );
}

export function LastSchoolYear(): ReactElement | null {
  const { t } = useTranslation();
  const { timeZone } = useMinistry();
  const last = useApiQuery('promotions.list').data?.items[0];
  const remove = useApiMutation('promotions.remove');
  if (!last) return null;
  const undo = async (): Promise<void> => {
    const question = {
      title: t('accounts.schoolYear.undoTitle'),
      message: t('accounts.schoolYear.undoMessage'),
    };
    if (!(await confirm({ ...question, confirmLabel: t('common.undo'), destructive: true }))) return;
    await remove.mutateAsync({ params: { id: last.id } });
    toast(t('accounts.schoolYear.undone'));
  };
  return (
    <Card title={t('accounts.schoolYear.last', { date: formatDay(isoDay(dayOf(last.createdAt, timeZone))) })}>
      <Text>{t('accounts.schoolYear.outcome', { promoted: last.promoted, archived: last.archived })}</Text>
      <Button
        variant="destructive"
        label={t('common.undo')}
        loading={remove.isPending}
        onPress={() => undo().catch(toastFailure)}
      />
    </Card>
  );
}
