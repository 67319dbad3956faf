import { may, PERMISSIONS } from '@ymd/core/contract/access';
import type { Staff } from '@ymd/core/contract/accounts';
import { displayName } from '@ymd/core/people/names';
import { displayPhone } from '@ymd/core/people/phones';
import { router } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StaffConnections } from '@/components/connections/StaffConnections';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FactRow } from '@/components/ui/FactRow';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useCan, useMinistry } from '@/hooks/useMe';
import { toastFailure } from '@/stores/overlays';
import { ShareLink } from './ShareLink';

export function StaffDetail({ staff }: { staff: Staff }): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useCan('admin');
  const { region } = useMinistry();
  const link = useApiMutation('staff.link');
  const name = displayName(staff);
  const held = PERMISSIONS.filter((permission) => may(staff, permission));
  return (
    <DetailScreen
      title={name}
      subtitle={staff.active ? t(`accounts.staff.roles.${staff.role}`) : t('accounts.staff.deactivated')}
      leading={<Avatar name={name} size={64} />}
      actions={
        isAdmin && (
          <IconButton
            icon={Pencil}
            label={t('common.edit')}
            onPress={() => router.push(`/staff/${staff.id}/edit`)}
          />
        )
      }
    >
      <Card title={t('accounts.staff.contact')}>
        <FactRow icon={Mail} label={t('accounts.fields.email')} value={staff.email} />
        {staff.phone !== null && (
          <FactRow
            icon={Phone}
            tint="green"
            label={t('accounts.fields.phone')}
            value={displayPhone(staff.phone, region)}
          />
        )}
        {isAdmin && staff.active && (
          <Button
            variant="secondary"
            icon={Link}
            label={t('accounts.invite.newLink')}
            loading={link.isPending}
            onPress={() => link.mutateAsync({ params: { id: staff.id } }).catch(toastFailure)}
          />
        )}
      </Card>
      <Card title={t('accounts.staff.permissions')}>
        {held.length > 0 && (
          <View className="flex-row flex-wrap gap-2">
            {held.map((permission) => (
              <Badge key={permission} tint="blue" label={t(`accounts.permissions.${permission}`)} />
            ))}
          </View>
        )}
        <Text variant="meta">{t('accounts.staff.everyone')}</Text>
      </Card>
      <StaffConnections staffId={staff.id} />
      <Sheet
        open={link.isSuccess}
        onClose={link.reset}
        title={t('accounts.invite.title', { name: staff.firstName })}
      >
        {link.data && <ShareLink made={link.data} />}
      </Sheet>
    </DetailScreen>
  );
}
