import { zodResolver } from '@hookform/resolvers/zod';
import { type Parent, parentFields } from '@ymd/core/contract/roster';
import { phoneIn } from '@ymd/core/contract/values';
import { displayPhone } from '@ymd/core/people/phones';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useMinistry } from '@/hooks/useMe';

export type ParentDraft = z.output<typeof parentFields>;
export type ParentForm = UseFormReturn<z.input<typeof parentFields>, unknown, ParentDraft>;

export function useParentForm(parent: Partial<Parent> = {}): ParentForm {
  const { region } = useMinistry();
  return useForm({
    resolver: zodResolver(parentFields.extend({ phone: phoneIn(region) })),
    defaultValues: {
      firstName: parent.firstName ?? '',
      lastName: parent.lastName ?? '',
      relation: parent.relation ?? '',
      phone: parent.phone ? displayPhone(parent.phone, region) : '',
      email: parent.email ?? '',
      doNotText: parent.doNotText ?? false,
    },
  });
}

/** "Mother · (202) 555-0123" */
export function describeParent({ relation, phone, email }: ParentDraft, region: string): string {
  return [relation, phone ? displayPhone(phone, region) : email].filter(Boolean).join(' · ');
}
