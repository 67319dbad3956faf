import FolderArchive from 'lucide-react-native/icons/folder-archive';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useFullExport } from '@/hooks/useImports';
import { StepBar } from './StepBar';

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useFullExport();
  return (
    <Screen
      title={t('imports.export.title')}
      bottomBar={
        <StepBar error={error}>
          <Button
            icon={Share}
            label={t('imports.export.action')}
            loading={isPending}
            onPress={() => mutate()}
            className="grow"
          />
        </StepBar>
      }
    >
      <Notice tone="warning" message={t('imports.export.warning')} />
      <EmptyState
        icon={FolderArchive}
        title={t('imports.export.heading')}
        message={t('imports.export.message')}
      />
    </Screen>
  );
}
