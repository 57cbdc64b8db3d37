import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import { Confirm } from './Confirm';

/** Asks before an edited form is left. A form that has saved leaves by `popToTop`, unasked. */
export function LeaveGuard({ edited }: { edited: boolean }): ReactNode {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(edited, ({ data: { action } }) =>
    action.type === 'POP_TO_TOP' ? navigation.dispatch(action) : setLeaving(action),
  );
  return (
    leaving && (
      <Confirm
        title={t('discard.title')}
        action={t('discard.confirm')}
        onConfirm={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(null)}
      />
    )
  );
}
