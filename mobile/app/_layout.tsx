import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { SignedInServices } from '@/components/auth/SignedInServices';
import { UnlockGate } from '@/components/auth/UnlockGate';
import { AccountProvider, WithAccount } from '@/components/sync/AccountProvider';
import { ScreenGuard } from '@/components/sync/ScreenGuard';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { AppFrame } from '@/components/ui/AppFrame';
import { UiProviders } from '@/components/ui/UiProviders';
import { startCrashReports } from '@/services/device/crashReports';
import { deleteExports } from '@/services/device/files';

startCrashReports();
deleteExports();

export default function RootLayout(): ReactElement {
  return (
    <UnlockGate>
      <AccountProvider>
        <UiProviders>
          <AppFrame
            banner={
              <WithAccount>
                <SyncBanner />
              </WithAccount>
            }
          >
            <Stack
              screenOptions={{ headerShown: false }}
              screenLayout={({ route, children }) => <ScreenGuard name={route.name}>{children}</ScreenGuard>}
            />
          </AppFrame>
          <WithAccount>
            <SignedInServices />
          </WithAccount>
        </UiProviders>
      </AccountProvider>
    </UnlockGate>
  );
}
