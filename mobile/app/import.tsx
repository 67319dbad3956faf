import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportScreen } from '@/components/imports/ImportScreen';
import { Allowed } from '@/components/ui/Allowed';

export default function Import(): ReactElement {
  const { t } = useTranslation();
  return (
    <Allowed needs="admin" title={t('imports.title')}>
      <ImportScreen />
    </Allowed>
  );
}
