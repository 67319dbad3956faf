import { IMPORT_KINDS, type ImportKind } from '@ymd/core/imports/fields';
import { templateCsv, TEMPLATES } from '@ymd/core/imports/templates';
import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { MenuGroup, MenuRow } from '@/components/ui/Menu';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import type { ImportFlow } from '@/hooks/useImportFlow';
import { currentDay } from '@/hooks/useToday';
import { PastImports } from './PastImports';
import { shareCsv } from './shareCsv';

interface Props {
  kind: ImportKind;
  onKind: (kind: ImportKind) => void;
  flow: ImportFlow;
}

export function FileStep({ kind, onKind, flow }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('imports.title')}>
      <Segmented
        label={t('imports.kindLabel')}
        options={IMPORT_KINDS.map((value) => ({ value, label: t(`imports.kinds.${value}`) }))}
        value={kind}
        onChange={(next) => flow.busy || onKind(next)}
      />
      <Card title={t(`imports.intro.${kind}.title`)}>
        <Text>{t(`imports.intro.${kind}.message`)}</Text>
        {flow.error && <Notice tone="error" message={flow.error.message} />}
        <Button icon={FileUp} label={t('imports.chooseFile')} loading={flow.busy} onPress={flow.pickFile} />
        <Text variant="meta">{t('imports.formats')}</Text>
      </Card>
      <MenuGroup title={t('imports.templates.title')}>
        {TEMPLATES[kind].map((name) => (
          <MenuRow
            key={name}
            label={t(`imports.templates.${name}`)}
            trailing={<Icon as={Download} size={18} tone="link" />}
            onPress={() => shareCsv(t(`imports.templates.${name}`), templateCsv(name, currentDay()))}
          />
        ))}
      </MenuGroup>
      <PastImports />
    </Screen>
  );
}
