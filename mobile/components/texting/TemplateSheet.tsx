import { templateFields } from '@ymd/core/contract/care';
import { router } from 'expo-router';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuRow } from '@/components/ui/Menu';
import { Sheet } from '@/components/ui/Sheet';
import { startersBeside, templateWrites, useTemplates, type Wording } from '@/hooks/useTemplates';
import { attempt } from '@/stores/attempt';
import { prompt, toast } from '@/stores/overlays';

interface Props {
  open: boolean;
  onClose: () => void;
  /** The message so far, unless it is blank or a template already. */
  ownWork?: string;
  onPick: (body: string) => void;
}

export function TemplateSheet({ open, onClose, ownWork: body, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const saved = useTemplates().items;
  const starters = startersBeside(saved);

  const closing = (action: () => unknown) => (): void => {
    onClose();
    action();
  };

  const saveAs = async (): Promise<void> => {
    const name = await prompt({
      title: t('texting.templates.add'),
      label: t('texting.templates.name'),
      confirmLabel: t('common.save'),
      validate: (answer) => templateFields.safeParse({ name: answer, body }).error?.issues[0]?.message,
    });
    if (name === null) return;
    if (attempt(() => templateWrites.create(templateFields.parse({ name, body }))))
      toast(t('texting.templates.savedToast'));
  };

  const rows = (templates: readonly Wording[]): ReactElement[] =>
    templates.map(({ id, name, body: words }) => (
      <MenuRow key={id} label={name} detail={words} onPress={closing(() => onPick(words))} />
    ));

  return (
    <Sheet open={open} onClose={onClose} title={t('texting.templates.open')}>
      <MenuGroup>
        {body !== undefined && (
          <MenuRow icon={BookmarkPlus} label={t('texting.templates.saveAs')} onPress={closing(saveAs)} />
        )}
      </MenuGroup>
      <MenuGroup title={t('texting.templates.saved')}>{rows(saved)}</MenuGroup>
      <MenuGroup title={t('texting.templates.readyMade')}>{rows(starters)}</MenuGroup>
      <MenuGroup>
        <MenuRow
          icon={Pencil}
          tint="grey"
          label={t('texting.templates.manage')}
          onPress={closing(() => router.push('/templates'))}
        />
      </MenuGroup>
    </Sheet>
  );
}
