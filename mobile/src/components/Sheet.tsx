import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

interface SheetProps extends SheetPanelProps {
  visible: boolean;
}

/**
 * Every menu and confirmation. It leaves at once, with no animation, because iOS cannot present
 * one modal while another is leaving. For the same reason, a sheet over a sheet goes inside it.
 */
export function Sheet({ visible, ...panel }: SheetProps): ReactElement | null {
  if (!visible) return null;
  return (
    <Modal
      aria-label={panel.title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => panel.onClose()}
    >
      <SheetPanel {...panel} />
    </Modal>
  );
}
