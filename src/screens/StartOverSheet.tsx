import type { ReactElement } from 'react';
import { AppText } from '../components/common/AppText';
import { TypedConfirmationSheet } from '../components/sheets/TypedConfirmationSheet';
import { useAppDispatch } from '../hooks/storeHooks';
import { startOver } from '../store/startupThunks';

export function StartOverSheet(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <TypedConfirmationSheet
      title="Start over?"
      confirmLabel="Start with no routes"
      onConfirm={() => dispatch(startOver())}
    >
      <AppText color="onSurfaceMuted">
        Ridgebook will open with no routes or walks. The file it can't read
        stays on this phone, but the app won't use it again. If you have an
        export, you can restore it in Settings.
      </AppText>
    </TypedConfirmationSheet>
  );
}
