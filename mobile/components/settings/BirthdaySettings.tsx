import { openSettings } from 'expo-linking';
import Cake from 'lucide-react-native/icons/cake';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { DateTimeInput } from '@/components/ui/form/DateTimeInput';
import { FieldRow } from '@/components/ui/form/FieldRow';
import { MenuGroup } from '@/components/ui/Menu';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { askToNotify, useBirthdaySetting, usePushPermission } from '@/hooks/useBirthdayNotifications';

export function BirthdaySettings(): ReactElement {
  const { t } = useTranslation();
  const [{ on, time }, change] = useBirthdaySetting();
  const permission = usePushPermission();
  useEffect(() => void (on && askToNotify()), [on]);
  const label = t('birthdays.settings.time');
  return (
    <>
      <MenuGroup title={t('birthdays.settings.title')} footer={t('birthdays.settings.hint')}>
        <SwitchRow
          icon={Cake}
          tint="pink"
          label={t('birthdays.settings.on')}
          value={on}
          onChange={(next) => change({ on: next, time })}
        />
        {on && (
          <FieldRow label={label}>
            <DateTimeInput
              mode="time"
              label={label}
              value={time}
              onChange={(next) => next && change({ on, time: next })}
            />
          </FieldRow>
        )}
      </MenuGroup>
      {on && permission === 'unsupported' && <Notice message={t('birthdays.settings.unsupported')} />}
      {on && permission === 'denied' && (
        <Notice tone="warning" message={t('birthdays.settings.denied')}>
          <Button
            small
            variant="secondary"
            label={t('birthdays.settings.openSettings')}
            onPress={() => openSettings()}
          />
        </Notice>
      )}
    </>
  );
}
