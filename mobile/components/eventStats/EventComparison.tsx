import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { EventStats } from '@ymd/core/contract/trends';
import { percentChange } from '@ymd/core/trends/comparison';
import { EventRow } from '@/components/trends/EventRow';
import { Verdict } from '@/components/trends/Verdict';
import { Card } from '@/components/ui/Card';
import { MenuGroup } from '@/components/ui/Menu';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { directionOf, formatFigure } from '@/lib/figures';

const TALLEST = 64;

interface Props {
  students: number;
  previous: NonNullable<EventStats['previous']>;
}

/** This headcount beside the earlier ones of its series. Nine bars are too narrow to tap, so the card lists them. */
export function EventComparison({ students, previous: { events, average } }: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const percent = percentChange(students, average) ?? 0;
  const direction = directionOf(percent);
  const base = t('trends.event.base', { count: events.length, average: formatFigure(average) });
  const sentence = t(`trends.event.${direction}`, { percent: Math.abs(percent), base });
  const headcounts = [...events.map((event) => event.students), students];
  const most = Math.max(...headcounts);
  const close = (): void => setOpen(false);
  return (
    <>
      <Card aria-label={`${sentence} ${t('trends.event.earlier')}`} onPress={() => setOpen(true)}>
        <Verdict sentence={sentence} direction={direction} />
        <View className="flex-row items-end justify-center gap-1.5">
          {headcounts.map((headcount, index) => {
            const own = index === events.length;
            return (
              <View key={index} className="max-w-14 flex-1 gap-1">
                <Text
                  variant="tiny"
                  tone={own ? 'strong' : 'muted'}
                  maxFontSizeMultiplier={1}
                  className="text-center"
                >
                  {headcount}
                </Text>
                <View
                  className={`rounded-t-md ${own ? 'bg-link' : 'bg-outline opacity-40'}`}
                  style={{ height: (TALLEST * headcount) / most }}
                />
              </View>
            );
          })}
        </View>
        <Text weight="semibold" tone="link" className="text-center">
          {t('trends.event.earlier')}
        </Text>
      </Card>
      <Sheet open={open} onClose={close} title={t('trends.event.comparison')}>
        <MenuGroup>
          {[...events].reverse().map((event) => (
            <EventRow key={event.id} event={event} figure="students" onLeave={close} />
          ))}
        </MenuGroup>
      </Sheet>
    </>
  );
}
