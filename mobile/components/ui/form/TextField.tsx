import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, useRef, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, type TextInput, type TextInputProps, View } from 'react-native';
import { useCramped } from '@/hooks/useTextScale';
import { IconButton } from '../IconButton';
import { Input } from '../Input';
import { type FieldProps, FieldRow } from './FieldRow';

const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'off' },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel', autoComplete: 'off' },
  password: { autoCapitalize: 'none', autoCorrect: false },
  long: { multiline: true },
  /** Holds a whole number, or null while blank. */
  number: { inputMode: 'numeric', maxLength: 6, selectTextOnFocus: true },
} satisfies Record<string, TextInputProps>;

interface Props<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, Omit<TextInputProps, 'className'> {
  kind?: keyof typeof KINDS;
  stacked?: boolean;
  /** Says so while blank. Phone numbers and long texts are, unless told otherwise. */
  optional?: boolean;
}

function wholeNumber(text: string): number | null {
  const digits = text.replace(/\D/g, '');
  return digits === '' ? null : Number(digits);
}

export function TextField<Values extends FieldValues, Output>(props: Props<Values, Output>): ReactElement {
  const { control, name, label, hint, kind = 'text', ...rest } = props;
  const { stacked = kind === 'long', optional = kind === 'phone' || kind === 'long', ...input } = rest;
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const cramped = useCramped();
  const box = useRef<TextInput>(null);
  const [shown, setShown] = useState(false);
  const secret = kind === 'password';
  return (
    // The whole row takes the tap, while screen readers and keyboards meet only the input.
    <Pressable accessible={false} tabIndex={-1} onPress={() => box.current?.focus()}>
      <FieldRow label={label} hint={hint} error={error?.message} stacked={stacked}>
        <View className="flex-row items-center">
          <Input
            bare
            ref={(field) => {
              box.current = field;
              ref(field);
            }}
            label={label}
            aria-invalid={error !== undefined}
            // An empty field has no box, so this is what shows that it takes text.
            placeholder={kind === 'number' ? '0' : t(optional ? 'common.optional' : 'common.required')}
            value={String(value ?? '')}
            onChangeText={(text) => onChange(kind === 'number' ? wholeNumber(text) : text)}
            onBlur={onBlur}
            secureTextEntry={secret && !shown}
            className={`min-w-0 flex-1 ${stacked || cramped ? '' : 'text-right'}`}
            {...KINDS[kind]}
            {...input}
          />
          {secret && (
            <IconButton
              icon={shown ? EyeOff : Eye}
              variant="plain"
              label={t(shown ? 'common.hideTyped' : 'common.showTyped')}
              onPress={() => setShown(!shown)}
              className="-mr-3"
            />
          )}
        </View>
      </FieldRow>
    </Pressable>
  );
}
