import { router } from 'expo-router';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Allowed } from '@/components/ui/Allowed';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { MenuGroup, MenuRow } from '@/components/ui/Menu';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useTemplates } from '@/hooks/useTemplates';

export default function TemplatesScreen(): ReactElement {
  const { t } = useTranslation();
  const templates = useTemplates();
  const title = t('texting.templates.title');
  const add = { label: t('texting.templates.add'), onPress: () => router.push('/templates/new') };
  return (
    <Allowed needs="sendTexts" title={title}>
      <Screen
        title={title}
        actions={<IconButton icon={Plus} variant="gold" {...add} />}
        onRefresh={templates.refetch}
      >
        <QueryState query={templates}>
          {(items) =>
            items.length === 0 ? (
              <EmptyState
                icon={MessageSquareText}
                title={t('texting.templates.empty')}
                message={t('texting.templates.emptyHint')}
                action={add}
              />
            ) : (
              <MenuGroup>
                {items.map(({ id, name, body }) => (
                  <MenuRow
                    key={id}
                    label={name}
                    detail={body}
                    onPress={() => router.push(`/templates/${id}`)}
                  />
                ))}
              </MenuGroup>
            )
          }
        </QueryState>
      </Screen>
    </Allowed>
  );
}
