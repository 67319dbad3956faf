import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { MenuGroup } from '@/components/ui/Menu';

interface Props<Item> {
  title: string;
  footer?: string;
  /** A row above the items. */
  lead?: ReactNode;
  items: readonly Item[];
  /** How many show at first. */
  first?: number;
  children: (item: Item, index: number) => ReactElement;
}

const MORE_AT_A_TIME = 50;

/** A counted group of rows that opens a page at a time, since a file can have thousands. */
export function LongGroup<Item>({
  title,
  footer,
  lead,
  items,
  first = 5,
  children,
}: Props<Item>): ReactElement | null {
  const { t } = useTranslation();
  const [shown, setShown] = useState(first);
  if (items.length === 0) return null;
  return (
    <MenuGroup title={t('imports.review.titled', { title, count: items.length })} footer={footer}>
      {lead}
      {items.slice(0, shown).map(children)}
      {items.length > shown && (
        <Button
          small
          variant="link"
          label={t('imports.review.more', { count: items.length - shown })}
          onPress={() => setShown(shown + MORE_AT_A_TIME)}
        />
      )}
    </MenuGroup>
  );
}
