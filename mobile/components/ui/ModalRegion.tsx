import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** The content of a sheet or dialog, to which a screen reader keeps while it is open. */
export function ModalRegion(props: ViewProps): ReactElement {
  return <View role="dialog" aria-modal {...props} />;
}
