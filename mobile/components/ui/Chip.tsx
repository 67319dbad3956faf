import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, type IconType } from './Icon';
import { Text } from './Text';
import { pressedState, Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  selected?: boolean;
  icon?: IconType;
  /** Shows an arrow, for a chip that opens a sheet. */
  dropdown?: boolean;
}

export function Chip({ label, selected, icon, dropdown, ...rest }: Props): ReactElement {
  const tone = selected ? 'on-primary' : 'strong';
  const box = selected ? 'border-primary bg-primary' : 'border-line bg-card';
  return (
    <Touchable className="min-h-11 max-w-full justify-center" {...pressedState(selected)} {...rest}>
      <View className={`flex-row items-center gap-1.5 rounded-3xl border px-3.5 py-1.5 ${box}`}>
        {icon && <Icon as={icon} size={16} tone={tone} />}
        <Text weight="medium" tone={tone} className="shrink">
          {label}
        </Text>
        {dropdown && <Icon as={ChevronDown} size={16} tone={tone} />}
      </View>
    </Touchable>
  );
}

/** Scrolls sideways out to the edges of the page's gutter, or wraps. */
export function ChipRow({ wrap, children }: { wrap?: boolean; children: ReactNode }): ReactElement {
  if (wrap) return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
