import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { startersBeside, useTemplates } from '@/hooks/useTemplates';
import { toast } from '@/stores/overlays';
import { MessageField } from './MessageField';
import { TemplateSheet } from './TemplateSheet';

interface Props {
  body: string;
  onChange: (body: string) => void;
  error?: string;
}

/** The composer's message. Templates are one tap away, in a row that stays put so that typing moves nothing. */
export function MessageSection({ body, onChange, error }: Props): ReactElement {
  const { t } = useTranslation();
  const saved = useTemplates().items;
  const [open, setOpen] = useState(false);
  const [picks, setPicks] = useState(0);
  const starters = startersBeside(saved);
  const isOwnWork = body.trim() !== '' && ![...saved, ...starters].some((one) => one.body === body.trim());

  const replace = (words: string): void => {
    onChange(words);
    setPicks((count) => count + 1);
  };
  const pick = (words: string): void => {
    replace(words);
    const action = { label: t('common.undo'), onPress: () => replace(body) };
    if (isOwnWork) toast(t('texting.templates.replaced'), { tone: 'info', action });
  };

  return (
    <Section
      title={t('texting.message.label')}
      action={{ label: t('texting.templates.open'), onPress: () => setOpen(true) }}
    >
      <View className="-my-2">
        <ChipRow>
          {(saved.length > 0 ? saved : starters).map(({ id, name, body: words }) => (
            <Chip
              key={id}
              label={name}
              aria-label={t('texting.templates.use', { name })}
              selected={words === body}
              onPress={() => pick(words)}
            />
          ))}
        </ChipRow>
      </View>
      {/* A template replaces the text, so the field starts again with its cursor at the end. */}
      <MessageField key={picks} value={body} onChange={onChange} error={error} />
      <TemplateSheet
        open={open}
        onClose={() => setOpen(false)}
        ownWork={isOwnWork ? body : undefined}
        onPick={pick}
      />
    </Section>
  );
}
