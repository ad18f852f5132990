import { msg } from '@erp/domain/core/text';
import { locationLabel } from '@erp/domain/inventory/stock';
import type { FieldValues } from 'react-hook-form';
import { useIsOnline } from '../../../data/use-client';
import type { Binding } from '../../../kit/fields';
import { idOf } from '../../../kit/list-screen';
import { PickField } from '../../../kit/pick-field';
import type { Label } from '../../../ui/language';
import { locationSource } from '../labels';

export const toLocationLabel = msg('Chuyển đến', 'Move to');

/** With a `keyOf` the chosen row is found in the list, which is what a device keeps for working offline. */
const offlineSource = { ...locationSource, keyOf: idOf };

export function LocationField<Values extends FieldValues>(props: Binding<Values> & { placeholder?: Label }) {
  return <PickField label={locationLabel} source={useIsOnline() ? locationSource : offlineSource} {...props} />;
}
