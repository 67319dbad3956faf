import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { MenuGroup, MenuRow } from '@/components/ui/Menu';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useUndoImport } from '@/hooks/useImports';
import { useMinistry } from '@/hooks/useMe';
import { formatDayAndTime } from '@/lib/dates';
import { createdPhrases } from './words';

export function PastImports(): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useMinistry();
  const { undo, undoing, error } = useUndoImport();
  return (
    <QueryState query={useApiQuery('imports.list')} compact>
      {({ items }) => (
        <>
          {error && <Notice tone="error" message={error.message} />}
          <MenuGroup title={t('imports.past.title')}>
            {items.map(({ id, kind, createdAt, created }) => {
              const when = formatDayAndTime(createdAt, timeZone, 'medium');
              return (
                <MenuRow
                  key={id}
                  label={createdPhrases(created).join(', ') || t('imports.past.nothing')}
                  detail={`${t(`imports.kinds.${kind}`)} · ${when}`}
                  trailing={
                    <Button
                      small
                      variant="secondary"
                      label={t('common.undo')}
                      aria-label={t('imports.past.undo', { kind: t(`imports.kinds.${kind}`), when })}
                      loading={undoing === id}
                      disabled={undoing !== undefined}
                      onPress={() => undo(id)}
                    />
                  }
                />
              );
            })}
          </MenuGroup>
        </>
      )}
    </QueryState>
  );
}
