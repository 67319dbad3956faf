import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { Text } from './Text';

interface Props {
  title: string;
  action?: { label: string; onPress: () => unknown };
  children?: ReactNode;
}

export function Section({ title, action, children }: Props): ReactElement {
  return (
    <View className="mt-2 gap-3">
      <View className="flex-row flex-wrap items-center gap-y-3 pl-1">
        <Text variant="label" role="heading" className="shrink grow">
          {title}
        </Text>
        {action && <Button small variant="link" className="-my-3 -mr-2" {...action} />}
      </View>
      {children}
    </View>
  );
}
