import { type ReactElement, useRef } from 'react';
import { type FieldPath, type FieldValues, useFormState, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { t as say } from '@/lib/i18n';
import { goBack } from '@/lib/navigation';
import { confirmDelete, confirmDiscard, toast } from '@/stores/overlays';
import { Button } from '../Button';
import { Screen, type ScreenProps } from '../Screen';
import { BAR_TEXT_SCALE } from '../TopBar';

export interface Deletion {
  label: string;
  title: string;
  message?: string;
  remove: () => unknown;
  leave?: () => void;
}

interface Props<Values extends FieldValues, Output> extends Omit<ScreenProps, 'actions'> {
  form: UseFormReturn<Values, unknown, Output>;
  /** Gets the validated values, and leaves the screen itself. Return false to stay. What it throws is shown. */
  onSave: (values: Output) => unknown;
  saveLabel?: string;
  /** Whether something outside the form's fields has changed. */
  changed?: boolean;
  /** Adds a last button that asks, removes the record and leaves: by default, back. */
  onDelete?: Deletion;
}

export function savedAndBack(): void {
  toast(say('common.saved'));
  goBack();
}

/** Back, title and Save stay above the keyboard. Leaving with unsaved changes asks first. */
export function FormScreen<Values extends FieldValues, Output>(props: Props<Values, Output>): ReactElement {
  const { form, onSave, saveLabel, changed = false, onDelete, children, ...screen } = props;
  const { t } = useTranslation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const saving = useRef(false);
  const finished = useRef(false);

  useLeaveGuard(isDirty || changed, () => finished.current || confirmDiscard());

  const finish = async (work: () => unknown): Promise<void> => {
    finished.current = true;
    try {
      if ((await work()) === false) finished.current = false;
    } catch (error) {
      finished.current = false;
      const { message, field } = error as Error & { field?: FieldPath<Values> };
      if (field && form.getValues(field) !== undefined)
        form.setError(field, { message }, { shouldFocus: true });
      else toast(message, { tone: 'error' });
    }
  };

  const askToDelete = async ({ title, message, remove, leave = goBack }: Deletion): Promise<void> => {
    if (!(await confirmDelete(title, message))) return;
    await finish(async () => {
      await remove();
      leave();
    });
  };

  const submit = async (): Promise<void> => {
    // A second tap can arrive before the button is drawn as busy.
    if (saving.current) return;
    saving.current = true;
    await form.handleSubmit(
      (values) => finish(() => onSave(values)),
      () => toast(t('common.checkForm'), { tone: 'error' }),
    )();
    saving.current = false;
  };

  return (
    <Screen
      {...screen}
      actions={
        <Button
          small
          maxTextScale={BAR_TEXT_SCALE}
          variant="gold"
          label={saveLabel ?? t('common.save')}
          loading={isSubmitting}
          onPress={submit}
          className="px-4"
        />
      }
    >
      {children}
      {onDelete && (
        <Button
          variant="destructive"
          label={onDelete.label}
          onPress={() => askToDelete(onDelete)}
          className="mt-2"
        />
      )}
    </Screen>
  );
}
