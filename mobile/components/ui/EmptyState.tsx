import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCramped } from '@/hooks/useTextScale';
import { Button } from './Button';
import { Icon, type IconType } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconType;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => unknown };
  /** Smaller, for the inside of a card. */
  compact?: boolean;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, compact, children }: Props): ReactElement {
  const cramped = useCramped();
  const circle = compact ? 'h-14 w-14' : 'mb-2 h-[100px] w-[100px]';
  return (
    <View className={`items-center gap-2 ${cramped ? '' : 'px-4'} ${compact ? 'py-2' : 'py-10'}`}>
      <View className={`items-center justify-center rounded-full bg-fill ${circle}`}>
        <Icon as={icon} size={compact ? 26 : 48} strokeWidth={1.5} />
      </View>
      <Text variant={compact ? 'row' : 'cardTitle'} weight="bold" className="text-center">
        {title}
      </Text>
      {message ? <Text className="max-w-xs text-center">{message}</Text> : null}
      {action && <Button small={compact} className="mt-2 min-w-40" {...action} />}
      {children}
    </View>
  );
}

export function NothingMatches({ onClear }: { onClear: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('common.nothingMatches')}
      message={t('common.nothingMatchesHint')}
      action={{ label: t('common.clearFilters'), onPress: onClear }}
    />
  );
}

interface ErrorProps {
  message?: string;
  onRetry: () => unknown;
  compact?: boolean;
}

export function ErrorState({ message, onRetry, compact }: ErrorProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      compact={compact}
      icon={CloudOff}
      title={t('common.loadFailed')}
      message={message ?? t('common.loadFailedHint')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

export function NotAllowed(): ReactElement {
  const { t } = useTranslation();
  return <EmptyState icon={Lock} title={t('common.notAllowed')} message={t('common.notAllowedHint')} />;
}

export function NotFound(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon={FileQuestionMark} title={t('common.notFound')} message={t('common.notFoundHint')} />
  );
}
