import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDismissKey } from '@/hooks/useDismissKey';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import type { OpenDialog } from '@/stores/overlays';
import { Button } from './Button';
import { FieldScroll } from './FieldScroll';
import { FieldError } from './form/FieldRow';
import { Input } from './Input';
import { ModalRegion } from './ModalRegion';
import { Text } from './Text';

/** Drawn in the app's own window: iOS cannot open a composer or share sheet while a native modal closes. */
export function Dialog({ question, answer }: Omit<OpenDialog, 'id'>): ReactElement {
  const { t } = useTranslation();
  const field = 'label' in question ? question : undefined;
  const [text, setText] = useState(field?.initialValue ?? '');
  const [error, setError] = useState<string>();
  const { top, bottom } = useSafeAreaInsets();
  const keyboard = useKeyboardHeight();
  useDismissKey(true, () => answer(null));
  useEffect(() => {
    if (!field) Keyboard.dismiss();
  }, [field]);

  const blank = field !== undefined && text.trim() === '';
  const submit = (): void => {
    const problem = field?.validate?.(text.trim());
    setError(problem);
    if (!problem && !blank) answer(text.trim());
  };

  return (
    <View
      className="absolute inset-0 items-center justify-center bg-scrim px-5"
      style={{ paddingTop: top + 12, paddingBottom: Math.max(bottom, keyboard) + 12 }}
    >
      <ModalRegion
        aria-label={question.title}
        className="max-h-full w-full max-w-sm rounded-3xl border border-line bg-card"
      >
        <FieldScroll>
          <View className="gap-3 px-5 pb-1 pt-5">
            <Text variant="heading" role="heading">
              {question.title}
            </Text>
            {question.message ? <Text>{question.message}</Text> : null}
            {field && (
              <View className="gap-1">
                <Text variant="meta">{field.label}</Text>
                <Input
                  autoFocus
                  selectTextOnFocus
                  label={field.label}
                  value={text}
                  maxLength={field.maxLength ?? 100}
                  onChangeText={setText}
                  onSubmitEditing={submit}
                />
                <FieldError message={error} />
              </View>
            )}
          </View>
        </FieldScroll>
        <View className="flex-row flex-wrap gap-2 p-5 pt-4">
          <Button
            variant="secondary"
            label={question.cancelLabel ?? t('common.cancel')}
            onPress={() => answer(null)}
            className="grow"
          />
          <Button
            variant={question.destructive ? 'destructive' : 'primary'}
            label={question.confirmLabel}
            disabled={blank}
            onPress={submit}
            className="grow"
          />
        </View>
      </ModalRegion>
    </View>
  );
}
