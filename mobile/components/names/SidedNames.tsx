import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Segmented } from '@/components/ui/Segmented';
import type { NameList } from '@/stores/selections';
import { NamesScreen } from './NamesScreen';

/** A list of names and, where it has one, its other side: those who paid, and those who have not. */
export function SidedNames({ list }: { list: NameList }): ReactElement {
  const { t } = useTranslation();
  const [title, setTitle] = useState(list.title);
  const { sides } = list;
  return (
    <NamesScreen
      list={sides?.find((side) => side.title === title) ?? list}
      header={
        sides && (
          <Segmented
            label={t('names.which')}
            options={sides.map((side) => ({
              value: side.title,
              label: t('names.side', { label: side.label, count: side.studentIds.length }),
            }))}
            value={title}
            onChange={setTitle}
          />
        )
      }
    />
  );
}
