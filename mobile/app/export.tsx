import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportScreen } from '@/components/imports/ExportScreen';
import { Allowed } from '@/components/ui/Allowed';

export default function Export(): ReactElement {
  const { t } = useTranslation();
  return (
    <Allowed needs="admin" title={t('imports.export.title')}>
      <ExportScreen />
    </Allowed>
  );
}
