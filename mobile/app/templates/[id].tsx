import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TemplateForm } from '@/components/texting/TemplateForm';
import { NotAllowed } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { findIn } from '@/hooks/useList';
import { useCan } from '@/hooks/useMe';
import { useTemplates } from '@/hooks/useTemplates';

/** `/templates/new` adds one. */
export default function TemplateScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const allowed = useCan('sendTexts');
  const found = findIn(useTemplates(), id);
  if (allowed && (id === 'new' || found.data)) return <TemplateForm template={found.data} />;
  return (
    <Screen title={t('texting.templates.edit')}>
      {allowed ? <QueryState query={found}>{() => null}</QueryState> : <NotAllowed />}
    </Screen>
  );
}
