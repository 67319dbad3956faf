import type { ReactElement } from 'react';
import { TemplateForm } from '@/components/texting/TemplateForm';
import { WithRecord } from '@/components/ui/WithRecord';
import { findIn } from '@/hooks/useList';
import { useCan } from '@/hooks/useMe';
import { useRouteId } from '@/hooks/useRouteId';
import { useTemplates } from '@/hooks/useTemplates';

/** `/templates/new` adds one. */
export default function TemplateScreen(): ReactElement {
  const id = useRouteId();
  const allowed = useCan('sendTexts');
  const found = findIn(useTemplates(), id);
  if (allowed && id === 'new') return <TemplateForm />;
  return (
    <WithRecord query={found} allowed={allowed}>
      {(template) => <TemplateForm template={template} />}
    </WithRecord>
  );
}
