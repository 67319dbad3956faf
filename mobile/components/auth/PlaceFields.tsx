import { type ReactElement, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/ui/form/SelectField';
import { REGIONS, timeZonesFrom } from '@/lib/places';

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  stacked?: boolean;
}

export function TimeZoneField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  const current = useWatch({ control: props.control, name: props.name });
  const [options] = useState(() => timeZonesFrom(current));
  return <SelectField {...props} label={t('accounts.fields.timeZone')} options={options} />;
}

export function RegionField<Values extends FieldValues, Output>(props: Props<Values, Output>): ReactElement {
  const { t } = useTranslation();
  return <SelectField {...props} label={t('accounts.fields.region')} options={REGIONS} />;
}
