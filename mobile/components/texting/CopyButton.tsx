import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { toast } from '@/stores/overlays';

interface Props {
  kind: 'numbers' | 'emails';
  values: readonly string[];
  /** The screen's main action, on a device without SMS. */
  main?: boolean;
}

/** Copies a list with commas, as the "To" field of a messaging or mail app takes it. */
export function CopyButton({ kind, values, main }: Props): ReactElement {
  const { t } = useTranslation();
  const copy = async (): Promise<void> => {
    if (await setStringAsync(values.join(', ')))
      toast(t(`texting.copy.${kind}Done`, { count: values.length }));
    else toast(t('texting.copy.failed'), { tone: 'error' });
  };
  return (
    <Button
      small={!main}
      variant={main ? 'primary' : 'secondary'}
      icon={kind === 'numbers' ? Copy : Mail}
      label={t(`texting.copy.${kind}`)}
      disabled={values.length === 0}
      onPress={copy}
      className="grow"
    />
  );
}
