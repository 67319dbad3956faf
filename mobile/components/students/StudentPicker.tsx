import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { NothingMatches } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { QueryState } from '@/components/ui/QueryState';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useStudentFinder } from '@/hooks/useStudentFinder';
import { FinderControls } from './FinderControls';
import { FoundCount } from './FoundCount';
import { StudentRow } from './StudentRow';

interface Choice {
  selected: readonly string[];
  /** Called on every tap. Chosen students who are not on show, archived ones included, are kept. */
  onChange: (studentIds: string[]) => void;
}

function Choices({ selected, onChange }: Choice): ReactElement {
  const { t } = useTranslation();
  const finder = useStudentFinder();
  const { found, filters, source } = finder;
  const chosen = useMemo(() => new Set(selected), [selected]);
  const allChosen = found.every(({ id }) => chosen.has(id));

  const set = (students: readonly { id: string }[], on: boolean): void => {
    const next = new Set(chosen);
    for (const { id } of students) next[on ? 'add' : 'delete'](id);
    onChange([...next]);
  };

  return (
    <>
      <View className="gap-1 px-4">
        <FinderControls finder={finder}>
          <Chip
            label={t('students.mine')}
            selected={filters.mine}
            onPress={() => finder.change({ mine: !filters.mine })}
          />
        </FinderControls>
      </View>
      <List
        data={found}
        keyExtractor={({ id }) => id}
        header={
          <FoundCount
            count={found.length}
            action={{
              label: t(allChosen ? 'students.picker.none' : 'students.picker.all'),
              onPress: () => set(found, !allChosen),
            }}
          />
        }
        renderItem={({ item, last }) => (
          <StudentRow
            student={item}
            last={last}
            checked={chosen.has(item.id)}
            onPress={() => set([item], !chosen.has(item.id))}
          />
        )}
        empty={<QueryState query={source}>{() => <NothingMatches onClear={finder.clear} />}</QueryState>}
      />
    </>
  );
}

/** A sheet for choosing active students, with search, filters and select-all. */
export function StudentPicker(
  props: Choice & Pick<SheetProps, 'open' | 'onClose'> & { title?: string },
): ReactElement {
  const { t } = useTranslation();
  const { open, onClose, title = t('students.picker.title'), ...choice } = props;
  const count = choice.selected.length;
  return (
    <Sheet
      tall
      open={open}
      onClose={onClose}
      title={title}
      footer={
        <View className="flex-row flex-wrap items-center gap-3">
          <Text aria-live="polite" weight="semibold" className="grow pl-1">
            {t('students.picker.chosen', { count })}
          </Text>
          <Button label={t('common.done')} onPress={onClose} className="grow" />
        </View>
      }
    >
      <Choices {...choice} />
    </Sheet>
  );
}
