import { GROUP_TEXT_COMFORT, type TextMode } from '@ymd/core/texting/texts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Segmented } from '@/components/ui/Segmented';

const MODES = ['individual', 'group'] as const;

interface Props {
  mode: TextMode;
  onChange: (mode: TextMode) => void;
  numbers: number;
}

export function ModeChoice({ mode, onChange, numbers }: Props): ReactElement {
  const { t } = useTranslation();
  const large = numbers > GROUP_TEXT_COMFORT;
  return (
    <>
      <Segmented
        label={t('texting.compose.mode')}
        options={MODES.map((value) => ({ value, label: t(`texting.compose.modes.${value}`) }))}
        value={mode}
        onChange={onChange}
      />
      {mode === 'group' && (
        <Notice
          tone={large ? 'warning' : 'info'}
          message={
            large
              ? t('texting.compose.groupLarge', { limit: GROUP_TEXT_COMFORT })
              : t('texting.compose.groupShares')
          }
        >
          <Button
            small
            variant="link"
            label={t('texting.compose.sendIndividually')}
            onPress={() => onChange('individual')}
            className="-my-2 ml-4 self-start"
          />
        </Notice>
      )}
    </>
  );
}
