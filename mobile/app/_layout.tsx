import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { AppFrame } from '@/components/ui/AppFrame';
import { UiProviders } from '@/components/ui/UiProviders';

export default function RootLayout(): ReactElement {
  return (
    <UiProviders>
      <AppFrame>
        <Stack screenOptions={{ headerShown: false }} />
      </AppFrame>
    </UiProviders>
  );
}
